import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { CITIES, createRequest } from '../../../test/factories/calendar';
import { renderSignedInApp } from '../../../test/renderApp';
import type { NotificationRequest } from '../../domain/notifications/notificationRequest';
import { createPreferences } from '../../domain/notifications/preferences';
import { savePreferences } from '../../services/account/preferences';
import { storedNotificationPreferences } from '../../services/notifications/storedNotificationPreferences';
import { storedPlace } from '../../services/places/storedPlace';
import { getRecordStore } from '../../services/storage/recordStore';

function waitForFirstRequest(services: FakeServices, expected: Partial<NotificationRequest>) {
  return waitFor(async () =>
    expect((await services.notifier.pending())[0]).toMatchObject(expected),
  );
}

async function launchWithCandleReminders() {
  const services = createFakeServices();
  services.permissions.statuses.notifications = 'granted';
  await renderSignedInApp({
    services,
    arrange: ({ store }) =>
      store.setValue(storedNotificationPreferences, createPreferences({ candles: 30 })),
  });
  await waitForFirstRequest(services, { id: 'candles-2027-02-05' });
  return services;
}

describe('synchronization', () => {
  test('restores the alarms once at launch', async () => {
    const { notifier } = await launchWithCandleReminders();

    await waitFor(() => expect(notifier.restoreCount).toBe(1));
  });

  test('runs on foreground', async () => {
    const services = await launchWithCandleReminders();

    services.clock.setNow('2027-02-08T09:00Z');
    act(() => services.lifecycle.enterForeground());

    await waitForFirstRequest(services, { id: 'candles-2027-02-12' });
  });

  test('runs when the Place changes', async () => {
    const services = await launchWithCandleReminders();

    await act(() => getRecordStore(services).setValue(storedPlace, CITIES.london));

    await waitForFirstRequest(services, { body: expect.stringContaining('London') });
  });

  test('runs when the language changes', async () => {
    const services = await launchWithCandleReminders();

    await act(() => savePreferences(getRecordStore(services), { language: 'fr' }));

    await waitForFirstRequest(services, { title: expect.stringContaining('Allumage') });
  });
});

describe('a tap', () => {
  const request = createRequest({ id: 'candles-2027-02-05', fireAt: 0, targetDate: '2027-02-05' });

  test('opens its day', async () => {
    const { notifier } = await renderSignedInApp();

    act(() => notifier.tap(request));

    expect(await screen.findByRole('heading', { name: 'Friday, 5 February' })).toBeOnTheScreen();
  });

  test('opens its day from a cold start', async () => {
    const services = createFakeServices();
    services.notifier.tap(request);

    await renderSignedInApp({ services });

    expect(await screen.findByRole('heading', { name: 'Friday, 5 February' })).toBeOnTheScreen();
  });

  test('on the renewal reminder opens Reminders', async () => {
    const { notifier } = await renderSignedInApp();

    act(() => notifier.tap({ ...request, kind: 'renewal', targetDate: null }));

    expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });
});
