import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationRequest } from '../domain/notifications/notificationRequest';
import type { Notifier } from '../services/notifications/notifier';

function toNotification(request: NotificationRequest): Notification {
  return {
    id: request.id,
    title: request.title,
    body: request.body,
    // A JSON string comes back unchanged from both platforms' storage.
    data: { request: JSON.stringify(request) },
    android: {
      channelId: request.channelId,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: request.body },
      importance: getImportance(request),
      // Android 7 has no channels, and notifee's default there is to play the system sound.
      defaults: [request.isSilent ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL],
      ...getSound(request),
    },
    ios: {
      interruptionLevel: request.isTimeSensitive ? 'timeSensitive' : 'active',
      ...getSound(request),
    },
  };
}

/** notifee plays no sound unless one is named, and rejects `sound: undefined`. */
function getSound(request: NotificationRequest): { sound?: string } {
  return request.isSilent ? {} : { sound: 'default' };
}

function getImportance(request: NotificationRequest): AndroidImportance {
  return request.isSilent ? AndroidImportance.LOW : AndroidImportance.HIGH;
}

/** Returns undefined for a notification that this adapter did not schedule. */
function readRequest(notification: Notification | undefined): NotificationRequest | undefined {
  const json = notification?.data?.request;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}

async function canUseExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleRequest(request: NotificationRequest): Promise<void> {
  // Creating a channel that exists only updates its name. On iOS the call does nothing.
  await notifee.createChannel({
    id: request.channelId,
    name: request.channelName,
    importance: getImportance(request),
    vibration: !request.isSilent,
    ...getSound(request),
  });
  await notifee.createTriggerNotification(toNotification(request), {
    type: TriggerType.TIMESTAMP,
    timestamp: request.fireAt,
    // Without the permission, notifee drops an exact alarm and reports no error.
    alarmManager: {
      type: request.isExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

async function listPendingRequests(): Promise<NotificationRequest[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.flatMap(({ notification }) => readRequest(notification) ?? []);
}

/** A force stop on Android removes the app's alarms, while notifee's database still lists them. */
async function restoreAlarms(): Promise<void> {
  const requests = Platform.OS === 'android' ? await listPendingRequests() : [];
  const errors: unknown[] = [];
  for (const request of requests) {
    if (request.fireAt > Date.now()) {
      await scheduleRequest(request).catch(error => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Call it once, from the entry point: notifee keeps a single background event handler. */
export function createNativeNotifier(): Notifier {
  let tapListener: ((request: NotificationRequest) => void) | undefined;
  let unreportedTap: NotificationRequest | undefined;
  let lastTappedId: string | undefined;
  let handleBackgroundDelivery: (() => Promise<void>) | undefined;

  function reportTap(notification: Notification | undefined): void {
    const request = readRequest(notification);
    lastTappedId = notification?.id;
    if (request && tapListener) {
      tapListener(request);
    } else if (request) {
      unreportedTap = request;
    }
  }

  /** Android also keeps a tap that it has already reported as an event, however long ago. */
  async function reportInitialTap(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial && initial.notification.id !== lastTappedId) {
      reportTap(initial.notification);
    }
  }

  notifee.onForegroundEvent(({ type, detail }) => {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  });
  notifee.onBackgroundEvent(async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    } else if (type === EventType.DELIVERED && readRequest(detail.notification)) {
      await handleBackgroundDelivery?.();
    }
  });

  return {
    schedule: scheduleRequest,
    cancel: id => notifee.cancelTriggerNotification(id),
    pending: listPendingRequests,
    cancelAll: () => notifee.cancelAllNotifications(),
    canUseExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    restoreAlarms,

    subscribeToTaps(listener) {
      tapListener = listener;
      if (unreportedTap) {
        listener(unreportedTap);
        unreportedTap = undefined;
      }
      // iOS reports the tap that launched the app as an event; Android keeps it for this call.
      if (Platform.OS === 'android') {
        void reportInitialTap();
      }
      return () => {
        tapListener = undefined;
      };
    },

    setBackgroundDeliveryHandler(handler) {
      handleBackgroundDelivery = handler;
    },
  };
}
