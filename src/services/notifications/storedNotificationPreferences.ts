import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationPreferences,
} from '../../domain/notifications/preferences';
import { defineValue } from '../storage/definitions';

export const storedNotificationPreferences = defineValue<NotificationPreferences>({
  name: 'notificationPreferences',
  defaultValue: DEFAULT_NOTIFICATION_PREFERENCES,
});
