import { act, screen } from '@testing-library/react-native';

import { BISCUITS_BARCODE, buildCertification, buildProduct } from '../../../test/factories/kosher';
import { openScanner, scanBarcode, typeBarcode } from '../../../test/scanHelpers';
import { pressButton } from '../../../test/userActions';
import type { Certification } from '../../domain/kosher/product';

const UNKNOWN_MESSAGE = 'Not in our lists — check the packaging symbol';

const findAuthorityRow = (authority: string) => screen.findByTestId(`authority-${authority}`);

async function scanProductWith(...certifications: Certification[]) {
  const services = await openScanner({ products: [buildProduct({ certifications })] });
  await scanBarcode(services, BISCUITS_BARCODE);
}

async function scanWithDamagedDataset() {
  const services = await openScanner();
  await screen.findByText('1 product, available offline');
  services.openStorage('kosher').entries.delete('kosher/shard/0/products');
  await scanBarcode(services, BISCUITS_BARCODE);
  await screen.findByText(/Part of the lists is missing/);
  return services;
}

test('shows a note with the status of its authority', async () => {
  await scanProductWith(buildCertification({ note: 'Dairy equipment' }));

  expect(await findAuthorityRow('ou')).toHaveTextContent('OUCertifiedDairy equipment');
});

test('a certified result reminds the user to check the package', async () => {
  await scanProductWith(buildCertification());

  expect(await screen.findByText(/Still check the package/)).toBeOnTheScreen();
});

test('shows each category when the authorities disagree on it', async () => {
  await scanProductWith(
    buildCertification({ category: 'dairy' }),
    buildCertification({ authority: 'consistory', category: 'pareve' }),
  );

  expect(await findAuthorityRow('ou')).toHaveTextContent(/Dairy/);
  expect(await findAuthorityRow('consistory')).toHaveTextContent(/Pareve/);
});

test('warns when the authorities disagree on the status', async () => {
  await scanProductWith(
    buildCertification(),
    buildCertification({ authority: 'consistory', status: 'not_kosher' }),
  );

  expect(await screen.findByText('The authorities disagree')).toBeOnTheScreen();
});

test('shows the category of a disputed product with the authority that certifies it', async () => {
  await scanProductWith(
    buildCertification({ category: 'dairy' }),
    buildCertification({ authority: 'consistory', status: 'not_kosher', category: 'dairy' }),
  );

  expect(await findAuthorityRow('ou')).toHaveTextContent(/Dairy/);
  expect(await findAuthorityRow('consistory')).not.toHaveTextContent(/Dairy/);
});

test('an unknown code is never called not kosher', async () => {
  await scanBarcode(await openScanner({ products: [] }), BISCUITS_BARCODE);

  expect(await screen.findByText(UNKNOWN_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Not kosher')).toBeNull();
});

test('shows both products of eight typed digits that are EAN-8 and UPC-E', async () => {
  const products = [
    buildProduct({ id: '00000001234565', name: 'Tea' }),
    buildProduct({ id: '00012345000065', name: 'Jam' }),
  ];
  await openScanner({ products, camera: 'denied' });

  await typeBarcode('01234565');

  expect(await screen.findByText('Tea')).toBeOnTheScreen();
  expect(screen.getByText('Jam')).toBeOnTheScreen();
});

test('gives the range of dates when the lists have different ones', async () => {
  const services = await openScanner({
    arrange: ({ http }) => {
      http.kosher.lists = [
        { authority: 'consistory', importedOn: '2027-02-01' },
        { authority: 'ou', importedOn: '2026-06-15' },
      ];
    },
  });

  await scanBarcode(services, BISCUITS_BARCODE);

  expect(await screen.findByText(/15 June 2026 to 1 February 2027\./)).toBeOnTheScreen();
});

test('without a dataset the result waits for the download', async () => {
  const services = await openScanner({ arrange: ({ network }) => network.setOnline(false) });
  await scanBarcode(services, BISCUITS_BARCODE);
  expect(await screen.findByText('No kosher lists on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByText(UNKNOWN_MESSAGE)).toBeNull();

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Oat & honey biscuits')).toBeOnTheScreen();
});

test('Retry downloads a damaged dataset again', async () => {
  const services = await scanWithDamagedDataset();
  services.clock.setNow('2027-02-04T08:42:00Z');

  await pressButton('Retry');

  expect(await screen.findByText('Oat & honey biscuits')).toBeOnTheScreen();
});

test('says why a damaged dataset could not be downloaded again', async () => {
  const { http } = await scanWithDamagedDataset();
  http.refuse('GET /kosher/dataset', { status: 429, message: 'Too many requests.' });

  await pressButton('Retry');

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
});

test('a failed save keeps the Save button and says why', async () => {
  const services = await openScanner();
  await scanBarcode(services, BISCUITS_BARCODE);
  services.openStorage('records').isWritable = false;

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
