import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { RecorderOptions } from '../services/recorder/audio';

const CHANNEL_ID = 'recorder';

/**
 * Android gives an app in the background silence, unless it runs a microphone foreground service.
 * iOS needs only the audio background mode. Resolves to the function that stops the service.
 */
export async function startMicrophoneService(
  notification: RecorderOptions['notification'],
): Promise<() => Promise<void>> {
  if (!notification || Platform.OS !== 'android') {
    return async () => undefined;
  }
  let endTask!: () => void;
  const task = new Promise<void>(resolve => (endTask = resolve));
  notifee.registerForegroundService(() => task);

  await notifee.createChannel({
    id: CHANNEL_ID,
    name: notification.channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title: notification.title,
    body: notification.body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
    },
  });
  return async () => {
    await notifee.stopForegroundService();
    endTask();
  };
}
