import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { renderSignedInApp } from '../../../test/renderApp';
import { enterText, pressButton, pressAsyncButton } from '../../../test/userActions';
import { storedPlace } from '../../services/places/storedPlace';
import { getRecordStore, RECORD_STORAGE_NAME } from '../../services/storage/recordStore';

const JERUSALEM = { lat: 31.776, lon: 35.213 };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

const renderStep = () => renderSignedInApp({ services, place: null });
const readPlace = () => getRecordStore(services).readValue(storedPlace);
const typeQuery = (text: string) => enterText('Search for a city', text);

async function confirmDevicePlace() {
  await pressButton('Use this location');
  await screen.findByRole('tab', { name: 'Calendar' });
}

describe('city search', () => {
  test('stores the chosen city', async () => {
    await renderStep();

    await typeQuery('mons');
    await pressButton(/Monsey/);

    await screen.findByRole('tab', { name: 'Calendar' });
    expect(await readPlace()).toEqual({
      name: 'Monsey',
      region: 'New York',
      labels: expect.objectContaining({ he: { name: 'מונסי', region: 'ניו יורק' } }),
      countryCode: 'US',
      lat: 41.111,
      lon: -74.068,
      timezone: 'America/New_York',
      isIsrael: false,
      source: 'search',
    });
  });

  test('says so when no city matches', async () => {
    await renderStep();

    await typeQuery('Atlantis');

    expect(await screen.findByText('No city found')).toBeOnTheScreen();
  });

  test('can be retried after a server error', async () => {
    await renderStep();
    services.http.refuse('GET /places/search', { status: 500, times: 2 });

    await typeQuery('mons');
    await pressButton('Retry');

    expect(await screen.findByText('Monsey')).toBeOnTheScreen();
  });

  test('runs a query typed offline once the connection returns', async () => {
    await renderStep();
    act(() => services.network.setOnline(false));
    await typeQuery('mons');
    expect(screen.getByText(/City search needs a connection/)).toBeOnTheScreen();

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Monsey')).toBeOnTheScreen();
  });

  test('reports a failed save and keeps the results', async () => {
    await renderStep();
    services.openStorage(RECORD_STORAGE_NAME).isWritable = false;

    await typeQuery('mons');
    await pressButton(/Monsey/);

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Monsey')).toBeOnTheScreen();
  });
});

describe('device location', () => {
  test("stores the device's coordinates under the nearest city's name, offline too", async () => {
    services.geolocation.coordinates = JERUSALEM;
    services.deviceSettings.timezone = 'Asia/Jerusalem';
    await renderStep();
    act(() => services.network.setOnline(false));

    await pressAsyncButton('Use my location');
    await confirmDevicePlace();

    expect(await readPlace()).toEqual({
      ...JERUSALEM,
      name: 'Jerusalem',
      region: null,
      labels: expect.objectContaining({ he: { name: 'ירושלים', region: null } }),
      countryCode: 'IL',
      timezone: 'Asia/Jerusalem',
      isIsrael: true,
      source: 'device',
    });
  });

  test("lets the user choose the city's timezone when the device's disagrees", async () => {
    services.geolocation.coordinates = JERUSALEM;
    await renderStep();

    await pressAsyncButton('Use my location');
    fireEvent.press(await screen.findByRole('radio', { name: /10:41 now · Asia\/Jerusalem/ }));
    await confirmDevicePlace();

    expect((await readPlace())?.timezone).toBe('Asia/Jerusalem');
  });

  test('stores nothing when the user rejects the proposal', async () => {
    await renderStep();

    await pressAsyncButton('Use my location');
    await pressButton('Search for a city instead');

    await waitFor(() => expect(screen.queryByText('Is this where you are?')).toBeNull());
    expect(await readPlace()).toBeNull();
  });

  test('offers Settings when the permission is denied', async () => {
    services.permissions.promptAnswer = 'denied';
    await renderStep();

    await pressAsyncButton('Use my location');
    await pressButton('Open Settings');

    expect(services.permissions.openSettingsCallCount).toBe(1);
  });

  test('explains when the device finds no position', async () => {
    services.geolocation.coordinates = null;
    await renderStep();

    await pressAsyncButton('Use my location');

    expect(await screen.findByText('We couldn’t find your position')).toBeOnTheScreen();
  });
});
