import { useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getReminderScheduler } from '../../services/notifications/reminderScheduler';
import { useNow } from '../useNow';

/** What the phone has pending. `upcoming` is undefined until the first synchronization ends. */
export function useScheduledReminders() {
  const scheduler = getReminderScheduler(useServices());
  const { pending, ...state } = useSyncExternalStore(
    scheduler.state.subscribe,
    scheduler.state.getValue,
  );
  const now = useNow();
  return {
    ...state,
    upcoming: pending?.filter(request => request.fireAt > now && request.kind !== 'test'),
    synchronize: scheduler.synchronize,
    sendTest: () => scheduler.sendTest(),
  };
}
