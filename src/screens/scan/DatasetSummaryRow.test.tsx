import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../test/createFakeServices';
import { openScanner } from '../../../test/scanHelpers';
import { pressButton } from '../../../test/userActions';

const ROUTE = 'GET /kosher/dataset';
const ONE_PRODUCT = '1 product, available offline';

async function openDownloadedScanner() {
  const services = await openScanner();
  await screen.findByText(ONE_PRODUCT);
  return services;
}

async function returnToApp({ clock, lifecycle }: FakeServices, isoInstant: string) {
  clock.setNow(isoInstant);
  await act(async () => lifecycle.enterForeground());
}

test('does not check for changes twice in one day', async () => {
  const services = await openDownloadedScanner();

  await returnToApp(services, '2027-02-04T20:00:00Z');

  expect(services.http.getRequests(ROUTE)).toHaveLength(1);
});

test('applies a delta on the next day', async () => {
  const services = await openDownloadedScanner();
  services.http.kosher.publish([]);

  await returnToApp(services, '2027-02-05T09:00:00Z');

  expect(await screen.findByText('0 products, available offline')).toBeOnTheScreen();
  expect(services.http.getRequests(ROUTE).at(-1)?.query).toEqual({ since: '1' });
});

test('warns about lists that have not been updated for over 30 days', async () => {
  const services = await openDownloadedScanner();
  act(() => services.network.setOnline(false));

  await returnToApp(services, '2027-03-10T09:00:00Z');

  expect(screen.getByText('These lists may be out of date')).toBeOnTheScreen();
});

test('lists that have just been checked are not called out of date', async () => {
  const { clock, http } = await openDownloadedScanner();
  http.kosher.publish([]);
  clock.setNow(new Date(clock.getNow() + 20_000).toISOString());

  await pressButton('Check for updates');

  await screen.findByText('0 products, available offline');
  expect(screen.queryByText('These lists may be out of date')).toBeNull();
});

test('keeps the stored lists when an update fails', async () => {
  const { http } = await openDownloadedScanner();
  http.refuse(ROUTE, { status: 503 });

  await pressButton('Check for updates');

  expect(await screen.findByText(/The update failed/)).toBeOnTheScreen();
  expect(screen.getByText(ONE_PRODUCT)).toBeOnTheScreen();
});

test('Retry repeats a failed first download', async () => {
  await openScanner({ arrange: ({ http }) => http.refuse(ROUTE, { status: 503, times: 1 }) });

  await pressButton('Retry');

  expect(await screen.findByText(ONE_PRODUCT)).toBeOnTheScreen();
});
