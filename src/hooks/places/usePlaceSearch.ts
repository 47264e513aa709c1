import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '../../contexts/LanguageContext';
import type { Schemas } from '../../services/api/apiClient';
import { queryKeys } from '../../services/query/queryKeys';
import { useApi } from '../useApi';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_DELAY_MS = 150;

/** Searches as the user types. The previous results stay visible until the next ones arrive. */
export function usePlaceSearch(query: string): UseQueryResult<Schemas['PlaceResult'][]> {
  const api = useApi();
  const language = useLanguage();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  return useQuery({
    queryKey: queryKeys.places.search(language, debouncedQuery),
    queryFn: async ({ signal }) => {
      const params = { query: { q: debouncedQuery } };
      return (await api.get('/places/search', { params, signal })).items;
    },
    placeholderData: keepPreviousData,
  });
}
