import notifee, { AlarmType, AndroidDefaults, EventType } from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { createRequest } from '../../test/factories/calendar';
import type { NotificationRequest } from '../domain/notifications/notificationRequest';
import { createNativeNotifier } from './nativeNotifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const library = jest.mocked(notifee);
const request = createRequest({ id: 'mincha-2027-02-04', fireAt: Date.now() + 3_600_000 });

/** Returns what notifee passes to the platforms, after its own validation. */
async function schedule(changes: Partial<NotificationRequest> = {}) {
  await createNativeNotifier().schedule({ ...request, ...changes });
  const [notification, trigger] = library.createTriggerNotification.mock.lastCall!;
  return {
    channel: validateAndroidChannel(library.createChannel.mock.lastCall![0]),
    android: validateAndroidNotification(notification.android),
    notification: validateNotification(notification),
    trigger: validateTrigger(trigger),
  };
}

afterEach(() => jest.restoreAllMocks());

test('a request becomes a one-shot exact alarm that fires while idle', async () => {
  expect((await schedule()).trigger).toMatchObject({
    timestamp: request.fireAt,
    repeatFrequency: -1,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('a request that is not exact uses an inexact alarm', async () => {
  expect((await schedule({ isExact: false })).trigger).toMatchObject({
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('an ordinary request sounds on both platforms', async () => {
  const { channel, notification } = await schedule();

  expect([channel.sound, notification.ios?.sound]).toEqual(['default', 'default']);
});

test('a silent request has no sound or vibration', async () => {
  const { channel, android, notification } = await schedule({ isSilent: true });

  expect(channel.vibration).toBe(false);
  expect([channel.sound, android.sound, notification.ios?.sound]).toEqual(Array(3).fill(undefined));
});

test('a silent request does not use the default sound of Android 7', async () => {
  const { android } = await schedule({ isSilent: true });

  expect(android.defaults).toEqual([AndroidDefaults.LIGHTS]);
});

test('a time-sensitive request passes an iOS Focus', async () => {
  const { notification } = await schedule({ isTimeSensitive: true });

  expect(notification.ios?.interruptionLevel).toBe('timeSensitive');
});

test('a pending request comes back whole', async () => {
  const { notification, trigger } = await schedule();
  library.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(await createNativeNotifier().pending()).toEqual([request]);
});

test('Android alarms are registered again after a force stop', async () => {
  const { notification, trigger } = await schedule();
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);
  library.createTriggerNotification.mockClear();

  await createNativeNotifier().restoreAlarms();

  expect(library.createTriggerNotification.mock.calls).toMatchObject([[{ id: request.id }, {}]]);
});

test('a failed registration is reported and does not stop the others', async () => {
  const triggers = [await schedule({ id: 'first' }), await schedule({ id: 'second' })];
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getTriggerNotifications.mockResolvedValue(triggers);
  library.createTriggerNotification.mockClear().mockRejectedValueOnce(new Error('Refused'));

  await expect(createNativeNotifier().restoreAlarms()).rejects.toThrow('Refused');

  expect(library.createTriggerNotification.mock.lastCall![0].id).toBe('second');
});

test('a tap event that precedes the subscription is reported to it', async () => {
  const { notification } = await schedule();
  const notifier = createNativeNotifier();
  const listener = jest.fn();

  library.onForegroundEvent.mock.lastCall![0]({ type: EventType.PRESS, detail: { notification } });
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[request]]);
});

test('the notification that launched the Android app is reported as a tap', async () => {
  const { notification } = await schedule();
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });

  const tapped = await new Promise(resolve => createNativeNotifier().subscribeToTaps(resolve));

  expect(tapped).toEqual(request);
});

test('a tap that Android reported as an event is not reported to a later subscriber', async () => {
  const { notification } = await schedule();
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifier = createNativeNotifier();
  library.onForegroundEvent.mock.lastCall![0]({ type: EventType.PRESS, detail: { notification } });
  library.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
  notifier.subscribeToTaps(jest.fn());
  const laterListener = jest.fn();

  notifier.subscribeToTaps(laterListener);
  await new Promise(setImmediate);

  expect(laterListener).not.toHaveBeenCalled();
});

test("only the delivery of this adapter's notifications runs the background handler", async () => {
  const { notification } = await schedule();
  const handler = jest.fn();
  createNativeNotifier().setBackgroundDeliveryHandler(handler);
  const emitEvent = library.onBackgroundEvent.mock.lastCall![0];

  await emitEvent({ type: EventType.DELIVERED, detail: { notification: { id: 'recording' } } });
  await emitEvent({ type: EventType.DELIVERED, detail: { notification } });

  expect(handler).toHaveBeenCalledTimes(1);
});
