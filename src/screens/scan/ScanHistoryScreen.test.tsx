import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProduct, buildScan } from '../../../test/factories/kosher';
import { openScanner } from '../../../test/scanHelpers';
import { pressAsyncButton, pressButton } from '../../../test/userActions';

const TEA = buildProduct({ id: 'n1', name: 'Tea' });
const JAM = buildProduct({ id: 'n2', name: 'Jam' });
const SCANS = [buildScan(TEA), buildScan(JAM, { scannedAt: '2027-02-03T10:00:00.000Z' })];

const getNames = () => screen.queryAllByText(/^(Tea|Jam)$/).map(text => text.props.children);

async function openHistory(products = [TEA, JAM], scans = SCANS) {
  await openScanner({ products, scans });
  await pressAsyncButton('Scan history');
}

async function openOutdatedHistory() {
  const { network, clock } = await openScanner({ products: [TEA], scans: [buildScan(TEA)] });
  await screen.findByText('1 product, available offline');
  act(() => network.setOnline(false));
  clock.setNow('2027-04-01T08:00:00Z');
  await pressAsyncButton('Scan history');
}

async function openHistoryWithoutDataset() {
  await openScanner({
    scans: [buildScan(TEA)],
    arrange: ({ network }) => network.setOnline(false),
  });
  await pressAsyncButton('Scan history');
}

test('lists the newest scan first', async () => {
  await openHistory();

  await waitFor(() => expect(getNames()).toEqual(['Jam', 'Tea']));
});

test('a withdrawn certification is shown as changed and no longer as certified', async () => {
  await openHistory([JAM], [buildScan(TEA)]);

  expect(await screen.findByText('Changed')).toBeOnTheScreen();
  expect(screen.queryByText('Certified')).toBeNull();
});

test('a reopened scan shows its earlier status next to the current one', async () => {
  await openHistory([JAM], [buildScan(TEA)]);

  await pressButton(/^Tea/);

  expect(await screen.findByText('Earlier status, on 2 February 2027')).toBeOnTheScreen();
  expect(screen.getByText(/OU.*Certified/)).toBeOnTheScreen();
  expect(screen.getByText(/Not in our lists/)).toBeOnTheScreen();
});

test('a withdrawn product is not explained as a missing barcode', async () => {
  await openHistory([JAM], [buildScan(TEA)]);

  await pressButton(/^Tea/);

  expect(await screen.findByText(/It was removed from the lists/)).toBeOnTheScreen();
  expect(screen.queryByText(/listed by name only/)).toBeNull();
});

test('a reassigned barcode is shown under the name that its status belongs to', async () => {
  await openHistory([{ ...TEA, name: 'Jam' }], [buildScan(TEA)]);

  await waitFor(() => expect(getNames()).toEqual(['Jam']));
});

test('warns when the lists are more than 30 days old', async () => {
  await openOutdatedHistory();

  expect(await screen.findByText('These lists may be out of date')).toBeOnTheScreen();
});

test('qualifies a certification from lists that are more than 30 days old', async () => {
  await openOutdatedHistory();

  expect(await screen.findByText('Certified, may have changed')).toBeOnTheScreen();
});

test('says that a scan cannot be checked without the lists', async () => {
  await openHistoryWithoutDataset();

  expect(await screen.findByText('Can’t be checked now')).toBeOnTheScreen();
  expect(screen.getByText('No kosher lists on this phone yet')).toBeOnTheScreen();
});

test('gives no status to digits that two products share', async () => {
  const scan = buildScan(TEA, { productIds: [TEA.id, JAM.id], products: [TEA, JAM] });

  await openHistory([TEA, JAM], [scan]);

  expect(await screen.findByText('Two products share these digits')).toBeOnTheScreen();
  expect(screen.queryByText('Certified')).toBeNull();
});

test('deletes one scan', async () => {
  await openHistory();

  await pressAsyncButton('Delete Tea');

  await waitFor(() => expect(getNames()).toEqual(['Jam']));
});

test('Undo restores a deleted scan', async () => {
  await openHistory();
  await pressAsyncButton('Delete Tea');

  await pressAsyncButton('Undo');

  await waitFor(() => expect(getNames()).toEqual(['Jam', 'Tea']));
});

test('deletes all scans after confirmation', async () => {
  await openHistory();

  await pressButton('Clear history');
  await pressAsyncButton('Delete all');

  expect(await screen.findByText('No saved scans')).toBeOnTheScreen();
});
