import { useMutation } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import { useLanguage } from '../../contexts/LanguageContext';
import type { Deck } from '../../domain/learning/deck';
import { storedDeckProgress, storedGeneratedDecks } from '../../services/learning/storedDecks';
import { useCollection } from '../storage/useStoredCollection';
import { useApi } from '../useApi';

/** Covers the server's two attempts of 55 seconds. */
const GENERATION_TIMEOUT_MS = 120_000;

/** Resolves to a deck that is not saved yet. */
export function useGenerateDeck() {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: async (topic: string): Promise<Deck> => {
      const { title, cards } = await api.post('/decks/generate', {
        body: { topic },
        timeoutMs: GENERATION_TIMEOUT_MS,
      });
      return {
        id: uuid.v4(),
        title,
        source: 'generated',
        icon: 'generated',
        isModelWritten: true,
        language,
        cards: cards.map((card, index) => ({ ...card, id: String(index), hebrew: null })),
      };
    },
  });
}

export function useSaveDeck() {
  const decks = useCollection(storedGeneratedDecks);
  return useMutation({ mutationFn: (deck: Deck) => decks.put(deck) });
}

/** Removes a deck's progress, and with `shouldDeleteDeck` the generated deck too. */
export function useClearDeck() {
  const decks = useCollection(storedGeneratedDecks);
  const progress = useCollection(storedDeckProgress);
  return useMutation({
    mutationFn: async (request: { deckId: string; shouldDeleteDeck: boolean }) => {
      const records = (await progress.getAll()).filter(({ deckId }) => deckId === request.deckId);
      await progress.removeMany(records.map(record => record.id));
      if (request.shouldDeleteDeck) {
        await decks.remove(request.deckId);
      }
    },
  });
}
