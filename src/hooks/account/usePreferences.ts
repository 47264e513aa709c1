import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { Movement } from '../../domain/movement';
import {
  resolvePreferences,
  savePreferences,
  storedPreferences,
  type Preferences,
} from '../../services/account/preferences';
import { queryKeys } from '../../services/query/queryKeys';
import { useStoredValue } from '../storage/useStoredValue';
import { useDescribeError } from '../useDescribeError';

/** Available offline and before sign-in. */
export function usePreferences(): Preferences {
  const { deviceSettings } = useServices();
  const [stored] = useStoredValue(storedPreferences);
  return useMemo(() => resolvePreferences(stored, deviceSettings), [stored, deviceSettings]);
}

/** Undefined until the user has chosen, so that onboarding preselects no movement. */
export function useChosenMovement(): Movement | undefined {
  const [stored] = useStoredValue(storedPreferences);
  return stored.unsynced.movement ?? stored.movement;
}

/** A change applies at once. The profile query sends it to the server at the next opportunity. */
export function useSavePreferences(): (changes: Partial<Preferences>) => void {
  const { store, queryClient } = useSession();
  const showToast = useToast();
  const describeError = useDescribeError();
  const profileQuery = { queryKey: queryKeys.account.profile };

  return useMutation({
    mutationFn: (changes: Partial<Preferences>) => savePreferences(store, changes),
    onSuccess: async () => {
      // Invalidation alone would reuse a first fetch that is still in flight.
      await queryClient.cancelQueries(profileQuery);
      void queryClient.invalidateQueries(profileQuery);
    },
    onError: error => showToast({ message: describeError(error), isError: true }),
  }).mutate;
}
