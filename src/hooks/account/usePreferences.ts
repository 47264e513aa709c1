import { useCallback, useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import {
  resolvePreferences,
  savePreferences,
  storedPreferences,
  type Preferences,
} from '../../services/account/preferences';
import { queryKeys } from '../../services/query/queryKeys';
import { useStoredValue } from '../storage/useStoredValue';

/** Available offline and before sign-in. */
export function usePreferences(): Preferences {
  const { deviceSettings } = useServices();
  const [stored] = useStoredValue(storedPreferences);
  return useMemo(() => resolvePreferences(stored, deviceSettings), [stored, deviceSettings]);
}

/** A change applies at once. The profile query sends it to the server at the next opportunity. */
export function useSavePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { store, queryClient } = useSession();
  return useCallback(
    async changes => {
      await savePreferences(store, changes);
      // Invalidation alone would reuse a first fetch that is still in flight.
      await queryClient.cancelQueries({ queryKey: queryKeys.account.profile });
      void queryClient.invalidateQueries({ queryKey: queryKeys.account.profile });
    },
    [store, queryClient],
  );
}
