import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { syncProfile } from '../../services/account/preferences';
import { queryKeys } from '../../services/query/queryKeys';

/** The server's profile. Each fetch also sends the preferences that were changed on the phone. */
export function useProfile() {
  const { api, store } = useSession();
  return useQuery({
    queryKey: queryKeys.account.profile,
    queryFn: ({ signal }) => syncProfile(api, store, signal),
    meta: { isCachedOffline: true },
  });
}

export function useSetMemoryEnabled() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (memoryEnabled: boolean) => api.patch('/profile', { body: { memoryEnabled } }),
    onSuccess: profile => queryClient.setQueryData(queryKeys.account.profile, profile),
  });
}
