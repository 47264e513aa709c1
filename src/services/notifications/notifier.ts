import type {
  NotificationQueue,
  NotificationRequest,
} from '../../domain/notifications/notificationRequest';

/** Local notifications. */
export interface Notifier extends NotificationQueue {
  /** Always true on iOS. Android 14 denies exact alarms until the user allows them. */
  canUseExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Registers the pending requests again where the system may have dropped their alarms. */
  restoreAlarms(): Promise<void>;
  /** Cancels every pending request and removes the delivered ones from the notification list. */
  cancelAll(): Promise<void>;
  /**
   * Reports taps, including the one that launched the app before `listener` was added.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (request: NotificationRequest) => void): () => void;
  /** Sets the task that runs when Android delivers a notification in the background. */
  setBackgroundDeliveryHandler(handler: () => Promise<void>): void;
}
