import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { storedCustoms } from '../../services/calendar/storedCustoms';
import { getReminderScheduler } from '../../services/notifications/reminderScheduler';
import { storedNotificationPreferences } from '../../services/notifications/storedNotificationPreferences';
import { usePreferences } from '../account/usePreferences';
import { usePlace } from '../places/usePlace';
import { useStoredValue } from '../storage/useStoredValue';
import { useNow } from '../useNow';

/** Lets the frame render before the plan is computed, and merges repeated taps on a stepper. */
const SYNC_DELAY_MS = 200;

/** Synchronizes on launch, on foreground and whenever an input of the plan or its text changes. */
export function useReminderSynchronization(): void {
  const services = useServices();
  const scheduler = getReminderScheduler(services);
  const place = usePlace();
  const [customs] = useStoredValue(storedCustoms);
  const [preferences] = useStoredValue(storedNotificationPreferences);
  const { language, movement } = usePreferences();
  // The device's timezone has no change event, so it is read again every minute.
  useNow();
  const deviceTimezone = services.deviceSettings.getTimezone();

  useEffect(() => {
    const timer = setTimeout(scheduler.synchronize, SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scheduler, place, customs, preferences, language, movement, deviceTimezone]);

  // A permission that was changed in Settings takes effect here.
  useEffect(
    () => services.lifecycle.subscribeToForeground(scheduler.synchronize),
    [services, scheduler],
  );
}
