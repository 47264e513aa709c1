import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/stack/environment';
import { expect, test } from '../support/fixtures';
import { scanBarcode } from '../support/scanner';
import { STACK_ENVIRONMENT } from '../support/stack';

const BISCUITS = 'Oat & honey biscuits';
const DATASET_READY = /products, available offline/;

test('acceptance check 5: a denied camera shows an explanation, manual entry and Settings', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ camera: 'denied' });

  await phone.openTab('Scan');

  await expect(phone.findText(/Shamash uses it only to read barcodes/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toBeEditable();
  await expect(phone.findButton('Open Settings')).toBeVisible();
});

test('acceptance check 6: a wrong check digit is rejected without a lookup', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ camera: 'granted' });
  await phone.openTab('Scan');
  await phone.pressButton('Type a barcode');

  await page.getByRole('textbox', { name: 'Barcode' }).fill('2000000000016');
  await phone.pressButton('Check product');

  await expect(phone.findText('Invalid barcode')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Product check' })).toHaveCount(0);
});

test('acceptance check 7: a product that the OU certifies is shown and saved', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ camera: 'granted' });
  await phone.openTab('Scan');

  await scanBarcode(page, '2000000000015');

  await expect(phone.findText(BISCUITS)).toBeVisible();
  await expect(page.getByTestId('authority-ou')).toHaveText('OUCertified');
  await expect(page.getByTestId('authority-consistory')).toHaveText('ConsistoryNot listed');
  await expect(page.getByTestId('authority-rabbinic_list')).toHaveText('Rabbinic listNot listed');

  await phone.pressButton('Save');
  await expect(phone.findButton('Saved')).toBeVisible();
  await phone.restartApp();
  await phone.openTab('Scan');
  await phone.pressButton('Scan history');

  await expect(phone.findText(BISCUITS)).toBeVisible();
});

test('the scanner and the search work offline after a restart', async ({ phone, page }) => {
  await phone.launchSignedIn({ camera: 'granted' });
  await phone.openTab('Scan');
  await expect(phone.findText(DATASET_READY)).toBeVisible();
  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();
  await phone.openTab('Scan');

  await scanBarcode(page, '2999999999991');
  await expect(phone.findText('Not in our lists — check the packaging symbol')).toBeVisible();
  await phone.pressButton('Search by name');
  await page.getByRole('textbox', { name: 'Product or brand' }).fill('creme marron');
  await phone.pressButton(/Crème de marrons/);

  await expect(page.getByTestId('authority-consistory')).toContainText('Autorisé par liste');
});

test('the worker publishes an imported list, which reaches the phone as a delta', async ({
  phone,
  page,
}, testInfo) => {
  await phone.launchSignedIn({ camera: 'granted' });
  await phone.openTab('Scan');
  await expect(phone.findText(DATASET_READY)).toBeVisible();
  const listPath = testInfo.outputPath('rabbinic_list.csv');
  const sampleRows = readFileSync('dev/sampleData/kosher/rabbinic_list.csv', 'utf8');
  writeFileSync(listPath, `${sampleRows}2000000000107,Fig jam,Sample Orchard,parve,certified,\n`);

  execFileSync(
    PYTHON_PATH,
    ['-m', 'shamash', 'import-kosher-list', listPath, '--authority=rabbinic_list'],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...STACK_ENVIRONMENT } },
  );
  await expect(async () => {
    const response = page.waitForResponse(/kosher\/dataset/);
    await phone.pressButton('Check for updates');
    expect(await (await response).json()).toMatchObject({ isFull: false, changeCount: 1 });
  }).toPass();
  await scanBarcode(page, '2000000000107');

  await expect(page.getByTestId('authority-rabbinic_list')).toHaveText('Rabbinic listCertified');
});
