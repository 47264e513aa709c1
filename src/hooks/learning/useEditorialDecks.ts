import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { BUNDLED_DECKS } from '../../domain/learning/bundledDecks';
import { localizeDeck, selectLatestRevisions, type Deck } from '../../domain/learning/deck';
import {
  downloadPublishedDecks,
  PUBLISHED_DECK_STORAGE_NAME,
  readPublishedDecks,
} from '../../services/learning/publishedDecks';
import { queryKeys } from '../../services/query/queryKeys';
import { useApi } from '../useApi';

const DOWNLOAD_INTERVAL_MS = 60 * 60 * 1000;

/** The bundled decks, with the editors' updates and additions that the phone has downloaded. */
export function useEditorialDecks(): Deck[] {
  const api = useApi();
  const language = useLanguage();
  const { openStorage } = useServices();
  const storage = useMemo(() => openStorage(PUBLISHED_DECK_STORAGE_NAME), [openStorage]);

  const { data: publishedDecks, refetch } = useQuery({
    queryKey: queryKeys.decks.stored,
    queryFn: () => readPublishedDecks(storage),
    networkMode: 'always',
    staleTime: Infinity,
  });
  // A failed download is not shown: the decks on the phone stay usable and it is repeated later.
  useQuery({
    queryKey: queryKeys.decks.download,
    queryFn: async () => {
      await downloadPublishedDecks(api, storage);
      await refetch();
      return null;
    },
    staleTime: DOWNLOAD_INTERVAL_MS,
  });

  return useMemo(
    () =>
      selectLatestRevisions([...BUNDLED_DECKS, ...(publishedDecks ?? [])]).map(deck =>
        localizeDeck(deck, language),
      ),
    [publishedDecks, language],
  );
}
