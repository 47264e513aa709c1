import { act, screen } from '@testing-library/react-native';

import { buildCertification, buildProduct } from '../../../test/factories/kosher';
import { openScanner } from '../../../test/scanHelpers';
import { enterText, pressButton } from '../../../test/userActions';

const PRODUCTS = [
  buildProduct({ id: 'n1', name: 'Rye crackers' }),
  buildProduct({
    id: 'n2',
    name: 'Jam',
    certifications: [buildCertification({ note: 'US only' })],
  }),
];

async function searchOffline(query: string, now?: string) {
  const { network, clock } = await openScanner({ products: PRODUCTS });
  await screen.findByText('2 products, available offline');
  act(() => network.setOnline(false));
  if (now) {
    clock.setNow(now);
  }
  await pressButton('Search by name');
  await enterText('Product or brand', query);
}

test('opens a product that has no barcode', async () => {
  await searchOffline('bakery rye');

  await pressButton(/Rye crackers/);

  expect(await screen.findByText(/Listed by name only/)).toBeOnTheScreen();
});

test('points to a note that may restrict the certification', async () => {
  await searchOffline('jam');

  expect(await screen.findByText('Certified, see note')).toBeOnTheScreen();
});

test('warns above the results when the lists are more than 30 days old', async () => {
  await searchOffline('jam', '2027-04-01T08:00:00Z');
  await screen.findByText('Jam');

  expect(screen.getByText('These lists may be out of date')).toBeOnTheScreen();
});

test('says that no match is not a ruling', async () => {
  await searchOffline('sardines');

  expect(await screen.findByText(/does not mean it isn’t kosher/)).toBeOnTheScreen();
});
