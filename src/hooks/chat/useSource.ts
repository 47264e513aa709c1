import { useQuery } from '@tanstack/react-query';

import { useLanguage } from '../../contexts/LanguageContext';
import { queryKeys } from '../../services/query/queryKeys';
import { useApi } from '../useApi';

export function useSource(sourceId: string) {
  const api = useApi();
  const language = useLanguage();
  return useQuery({
    queryKey: queryKeys.chat.source(sourceId, language),
    queryFn: ({ signal }) =>
      api.get('/library/sources/{source_id}', {
        params: { path: { source_id: sourceId }, query: { language } },
        signal,
      }),
    meta: { isCachedOffline: true },
  });
}
