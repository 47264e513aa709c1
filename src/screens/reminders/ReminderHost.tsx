import { useNotificationTaps } from '../../hooks/reminders/useNotificationTaps';
import { useReminderSynchronization } from '../../hooks/reminders/useReminderSynchronization';
import { LightingCustomSheet } from '../calendar/LightingCustomSheet';

/** The calendar's work that runs whichever tab is open. Its minute timer re-renders nothing else. */
export function ReminderHost() {
  useReminderSynchronization();
  useNotificationTaps();
  return <LightingCustomSheet />;
}
