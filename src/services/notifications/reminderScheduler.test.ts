import { createFakeServices } from '../../../test/createFakeServices';
import { ALL_KINDS_AT_DEFAULTS, LABELLED_LONDON } from '../../../test/factories/calendar';
import { seedAccount, type AccountSeed } from '../../../test/seedAccount';
import { createPreferences } from '../../domain/notifications/preferences';
import { getReminderScheduler, registerBackgroundSynchronization } from './reminderScheduler';
import { storedNotificationPreferences } from './storedNotificationPreferences';

async function createScheduler(seed?: AccountSeed) {
  const services = createFakeServices();
  services.permissions.statuses.notifications = 'granted';
  const session = await seedAccount(services, seed);
  const preferences = createPreferences(ALL_KINDS_AT_DEFAULTS);
  await session.store.setValue(storedNotificationPreferences, preferences);
  return {
    services,
    session,
    notifier: services.notifier,
    scheduler: getReminderScheduler(services),
  };
}

async function createSynchronizedScheduler() {
  const context = await createScheduler();
  await context.scheduler.synchronize();
  context.notifier.calls = [];
  return context;
}

test("the text names the Place in the app's language", async () => {
  const { scheduler, notifier } = await createScheduler({ place: LABELLED_LONDON, language: 'fr' });

  await scheduler.synchronize();

  expect((await notifier.pending())[0]?.body).toContain('Londres');
});

test('concurrent runs schedule each notification once', async () => {
  const { scheduler, notifier } = await createScheduler();

  await Promise.all([scheduler.synchronize(), scheduler.synchronize(), scheduler.synchronize()]);

  expect(notifier.calls).toHaveLength(64);
});

test('a change of device timezone reschedules everything', async () => {
  const { scheduler, notifier, services } = await createSynchronizedScheduler();

  services.deviceSettings.timezone = 'Asia/Jerusalem';
  await scheduler.synchronize();

  expect(notifier.calls.filter(call => call.method === 'schedule')).toHaveLength(64);
});

test('alarms are inexact without the exact-alarm permission', async () => {
  const { scheduler, notifier } = await createSynchronizedScheduler();

  notifier.hasExactAlarmPermission = false;
  await scheduler.synchronize();

  expect((await notifier.pending()).map(request => request.isExact)).toEqual(Array(64).fill(false));
});

test('nothing stays pending once notifications are denied', async () => {
  const { scheduler, notifier, services } = await createSynchronizedScheduler();

  services.permissions.statuses.notifications = 'denied';
  await scheduler.synchronize();

  expect(await notifier.pending()).toEqual([]);
});

test('the test notification fits within the limit', async () => {
  const { scheduler, notifier } = await createSynchronizedScheduler();

  expect(await scheduler.sendTest()).toBe(true);
  expect(notifier.peakPendingCount).toBe(64);
});

test('a failed restoration of the alarms is repeated until it succeeds', async () => {
  const { scheduler, notifier } = await createScheduler();
  const restoreAlarms = jest.spyOn(notifier, 'restoreAlarms').mockRejectedValueOnce(new Error());

  await scheduler.synchronize();
  expect(scheduler.state.getValue().hasFailed).toBe(true);
  await scheduler.synchronize();
  await scheduler.synchronize();

  expect(restoreAlarms).toHaveBeenCalledTimes(2);
});

test('a background delivery extends the plan in a process without screens', async () => {
  const { notifier, services } = await createSynchronizedScheduler();
  registerBackgroundSynchronization({ ...services });

  services.clock.setNow('2027-02-04T13:19+01:00');
  await notifier.deliverInBackground('mincha-2027-02-04');

  expect(await notifier.pending()).toHaveLength(64);
});

test('an unreadable keychain leaves the pending notifications as they are', async () => {
  const { notifier, services } = await createSynchronizedScheduler();
  services.keychain.isReadable = false;

  await getReminderScheduler({ ...services }).synchronize();

  expect(notifier.calls).toEqual([]);
});

test.each(['signOut', 'deleteAccount'] as const)('%s cancels every notification', async method => {
  const { scheduler, notifier, session } = await createScheduler();

  await Promise.all([scheduler.synchronize(), session[method]()]);

  expect(await notifier.pending()).toEqual([]);
});
