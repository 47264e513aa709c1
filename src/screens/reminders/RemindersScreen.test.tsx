import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { renderSignedInApp } from '../../../test/renderApp';
import { openTab, pressAsyncButton } from '../../../test/userActions';

async function openReminders(services = createFakeServices()) {
  await renderSignedInApp({ services });
  await openTab('More');
  await pressAsyncButton(/^Reminders/);
  await screen.findByText('No reminders yet');
  return services;
}

async function pressControl(role: 'button' | 'switch' | 'radio', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function listPendingIds({ notifier }: FakeServices) {
  return (await notifier.pending()).map(request => request.id);
}

test('acceptance check 10: Mincha is pending on each weekday and not on Shabbat', async () => {
  const services = await openReminders();

  await pressControl('switch', 'Mincha');

  expect(await screen.findByText('Next alert: today at 13:19')).toBeOnTheScreen();
  expect(screen.getByText('10 minutes before it begins')).toBeOnTheScreen();
  expect((await listPendingIds(services)).slice(0, 6)).toEqual(
    ['04', '05', '07', '08', '09', '10'].map(day => `mincha-2027-02-${day}`),
  );
});

test("the summary gives the event's time besides the alert's", async () => {
  await openReminders();

  await pressControl('switch', 'Candle lighting');

  expect(await screen.findByText('Next alert: tomorrow at 17:06')).toBeOnTheScreen();
  expect(screen.getByText(/^Candle lighting at 17:36/)).toBeOnTheScreen();
});

test('permission is requested by the first toggle, not by opening the screen', async () => {
  const { permissions } = await openReminders();
  expect(permissions.statuses.notifications).toBe('undetermined');

  await pressControl('switch', 'Candle lighting');

  expect(permissions.statuses.notifications).toBe('granted');
});

test('a denied permission is explained, with a link to Settings', async () => {
  const { permissions } = await openReminders();
  permissions.promptAnswer = 'denied';

  await pressControl('switch', 'Mincha');
  await pressControl('button', 'Open Settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(permissions.openSettingsCallCount).toBe(1);
});

test('More does not count a reminder that the permission blocks', async () => {
  const { permissions } = await openReminders();
  permissions.promptAnswer = 'denied';
  await pressControl('switch', 'Mincha');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Nothing is scheduled')).toBeOnTheScreen();
});

test('denied exact alarms are explained, with a link to their setting', async () => {
  const { notifier } = await openReminders();
  notifier.hasExactAlarmPermission = false;

  await pressControl('switch', 'Mincha');
  await pressControl('button', 'Open Settings');

  expect(screen.getByText('Reminders may arrive late')).toBeOnTheScreen();
  expect(notifier.exactAlarmSettingsOpenCount).toBe(1);
});

test('a scheduling failure is shown, and Retry repairs it', async () => {
  const { notifier } = await openReminders();
  notifier.shouldFail = () => true;
  await pressControl('switch', 'Mincha');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  notifier.shouldFail = () => false;
  fireEvent.press(retryButton);

  expect(await screen.findByText(/^Next alert/)).toBeOnTheScreen();
});

describe('another offset', () => {
  async function enterOffset(text: string) {
    await openReminders();
    await pressControl('switch', 'Mincha');
    await pressControl('radio', 'Other');
    fireEvent.changeText(screen.getByLabelText('Minutes before, from 0 to 120'), text);
    await pressControl('button', 'Save');
  }

  test('reschedules the reminders', async () => {
    await enterOffset('120');

    expect(await screen.findByText('Next alert: today at 11:29')).toBeOnTheScreen();
  });

  test.each(['121', '', '1.5'])('is refused when it is "%s"', async text => {
    await enterOffset(text);

    expect(screen.getByText('Enter a whole number from 0 to 120.')).toBeOnTheScreen();
  });
});

test('the lighting offset moves the candle-lighting reminder', async () => {
  const { notifier } = await openReminders();
  await pressControl('switch', 'Candle lighting');
  await screen.findByText(/^Next alert/);
  const [before] = await notifier.pending();

  await pressControl('button', 'Increase Light before sunset');

  await waitFor(async () =>
    expect((await notifier.pending())[0]!.fireAt).toBe(before!.fireAt - 60_000),
  );
});

test("it says that times follow the Place when the device's timezone differs", async () => {
  const services = createFakeServices();
  services.deviceSettings.timezone = 'America/New_York';

  await openReminders(services);

  expect(screen.getByText('Times are in Paris time')).toBeOnTheScreen();
});

test('the scheduled list shows what is pending', async () => {
  await openReminders();
  await pressControl('switch', 'Havdalah');

  await pressControl('button', /^Next alert/);

  expect(await screen.findAllByText(/^Havdalah at/)).toHaveLength(14);
  expect(screen.getByText('Keep your reminders coming')).toBeOnTheScreen();
});

test('a test reminder is scheduled while every kind is off', async () => {
  const services = await openReminders();

  await pressControl('button', 'Send a test reminder');

  expect(
    await screen.findByText('A test reminder will arrive in a few seconds.'),
  ).toBeOnTheScreen();
  expect(await listPendingIds(services)).toEqual(['test']);
});
