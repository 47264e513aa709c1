import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { CITIES } from '../../../test/factories/calendar';
import { renderSignedInApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function openAskTab(isoNow: string, place = CITIES.paris) {
  const services = createFakeServices();
  services.clock.setNow(isoNow);
  await renderSignedInApp({ services, place });
}

test('the Ask tab shows the next candle lighting', async () => {
  await openAskTab('2027-02-04T09:00+01:00');

  expect(await screen.findByText('Candle lighting tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('17:36')).toBeOnTheScreen();
});

test('it shows havdalah during Shabbat, and opens that day', async () => {
  await openAskTab('2027-02-05T20:00+01:00');

  await pressButton(/Havdalah tomorrow/);

  expect(await screen.findByRole('heading', { name: 'Saturday, 6 February' })).toBeOnTheScreen();
});

test('it suggests asking a rabbi where the sun does not set', async () => {
  await openAskTab('2027-06-17T09:00+02:00', CITIES.tromso);

  expect(await screen.findByText(/No time here. Ask your rabbi/)).toBeOnTheScreen();
});

test('it recalls the eruv tavshilin', async () => {
  await openAskTab('2027-04-21T09:00+02:00');

  expect(await screen.findByText(/Set aside an eruv tavshilin/)).toBeOnTheScreen();
});

test('the Hebrew date above it has advanced after nightfall', async () => {
  await openAskTab('2027-02-04T20:00+01:00');

  expect(await screen.findByText('Thursday · 28 Sh’vat 5787')).toBeOnTheScreen();
});
