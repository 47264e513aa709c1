import { useQuery } from '@tanstack/react-query';

import { storedAccount } from '../../services/account/storedAccount';
import { queryKeys } from '../../services/query/queryKeys';
import { useStoredValue } from '../storage/useStoredValue';
import { useApi } from '../useApi';
import { useProfile } from './useProfile';

/** `email` can be null for an account that has one: only the phone that verified it knows it. */
export function useAccount(): { email: string | null; isAnonymous: boolean } {
  const [{ email }] = useStoredValue(storedAccount);
  const { data: profile } = useProfile();
  return { email, isAnonymous: email === null && (profile?.isAnonymous ?? true) };
}

/** How many records of each kind the server holds. */
export function useRecordCounts() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account.summary,
    queryFn: async ({ signal }) => (await api.get('/account/summary', { signal })).recordCounts,
    staleTime: 0,
    meta: { isCachedOffline: true },
  });
}
