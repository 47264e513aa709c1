import type { Page } from '@playwright/test';

import type { DatasetPage } from '../../src/domain/kosher/dataset';
import { buildCertification, buildProduct } from '../../test/factories/kosher';
import type { Translate } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { scanBarcode } from '../support/scanner';
import { expect, test } from '../support/screenshotFixtures';

const DATASET_ROUTE = '**/kosher/dataset*';
const SAMPLE_SCANS = {
  certified: '2000000000015',
  notes: '2000000000022',
  'not-kosher': '2000000000039',
  disputed: '2000000000046',
  categories: '2000000000053',
  unknown: '2999999999991',
};

/** Overrides `fields` in each first page. A request for a later page stays pending. */
async function editDatasetPages(page: Page, fields: Partial<DatasetPage>): Promise<void> {
  await page.route(DATASET_ROUTE, async route => {
    if (route.request().url().includes('cursor=')) {
      return;
    }
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}

async function openScanner(phone: Phone, t: Translate): Promise<void> {
  await phone.launchSignedIn({ camera: 'granted' });
  await phone.openTab(t('common:tabs.scan'));
}

async function saveScan(phone: Phone, t: Translate, code: string): Promise<void> {
  await scanBarcode(phone.page, code);
  await phone.pressButton(t('common:actions.save'));
  await expect(phone.findButton(t('scan:result.saved'))).toBeVisible();
}

test('without the camera', async ({ phone, page, t, captureState }) => {
  await phone.launchSignedIn();
  await phone.openTab(t('common:tabs.scan'));
  await expect(phone.findButton(t('scan:camera.allow'))).toBeVisible();
  await captureState('scan-permission');

  await phone.updateDevice({ camera: 'denied' });
  await page.getByRole('textbox', { name: t('scan:entry.label') }).fill('2000000000016');
  await phone.pressButton(t('scan:entry.submit'));
  await captureState('scan-denied');

  await phone.updateDevice({ camera: 'unavailable' });
  await page.getByRole('textbox', { name: t('scan:entry.label') }).clear();
  await captureState('scan-no-camera');
});

test('viewfinder and results', async ({ phone, page, t, captureState }) => {
  await openScanner(phone, t);
  await expect(phone.findButton(t('scan:dataset.refresh'))).toBeVisible();
  await captureState('scan-viewfinder');

  for (const [name, code] of Object.entries(SAMPLE_SCANS)) {
    await scanBarcode(page, code);
    await expect(phone.findButton(t('common:actions.save'))).toBeVisible();
    await captureState(`scan-result-${name}`);
    await phone.pressButton(t('scan:result.scanAgain'));
  }

  await page.evaluate(() => window.preview.services.barcodeCamera.viewProps?.onError(new Error()));
  await captureState('scan-camera-error');
});

test('manual entry, search and symbols', async ({ phone, page, t, captureState }) => {
  await openScanner(phone, t);
  await phone.pressButton(t('scan:entry.title'));
  await captureState('scan-entry');

  await phone.pressButton(t('scan:search.title'));
  await captureState('scan-search-start');

  const searchField = page.getByRole('textbox', { name: t('scan:search.label') });
  await searchField.fill('choc');
  await expect(phone.findButton(/Chocolate chip/)).toBeVisible();
  await captureState('scan-search-results');

  await phone.pressButton(/Chocolate chip/);
  await captureState('scan-result-by-name');

  await phone.pressButton(t('common:actions.back'));
  await searchField.fill('sardines');
  await expect(phone.findText(t('scan:search.empty.title'))).toBeVisible();
  await captureState('scan-search-empty');

  await phone.pressButton(t('scan:symbols.title'));
  await captureState('scan-symbols');
  await phone.findText(t('scan:symbols.disclaimer')).scrollIntoViewIfNeeded();
  await captureState('scan-symbols-letters');
});

test('history', async ({ phone, page, t, captureState }) => {
  await openScanner(phone, t);
  await phone.pressButton(t('scan:history.title'));
  await captureState('scan-history-empty');

  await phone.pressButton(t('common:actions.back'));
  for (const code of Object.values(SAMPLE_SCANS)) {
    await saveScan(phone, t, code);
    await phone.pressButton(t('scan:result.scanAgain'));
  }
  await editDatasetPages(page, { removedIds: [`0${SAMPLE_SCANS.categories}`] });
  await phone.pressButton(t('scan:dataset.refresh'));
  await phone.pressButton(t('scan:history.title'));
  await expect(phone.findText(t('scan:history.changed'))).toBeVisible();
  await captureState('scan-history');

  await phone.findText(t('scan:history.changed')).click();
  await captureState('scan-history-changed');

  await phone.pressButton(t('common:actions.back'));
  await phone.pressButton(/^Oat & honey/);
  await captureState('scan-history-unchanged');

  await phone.pressButton(t('common:actions.back'));
  await phone.pressButton(t('scan:history.clear'));
  await captureState('scan-history-clear');
});

test('unreadable history', async ({ phone, t, captureState }) => {
  await openScanner(phone, t);
  await expect(phone.findButton(t('scan:dataset.refresh'))).toBeVisible();
  await phone.updateDevice({ storageStatus: 'slow' });
  await phone.pressButton(t('scan:history.title'));
  await captureState('scan-history-loading');

  await phone.updateDevice({ storageStatus: 'failing' });
  await expect(phone.findButton(t('common:actions.retry'))).toBeVisible();
  await captureState('scan-history-error');
});

test('search with too many matches', async ({ phone, page, t, captureState }) => {
  const products = Array.from({ length: 99 }, (_, index) =>
    buildProduct({ id: `n${index}`, name: `Green tea no. ${index + 1}` }),
  );
  await editDatasetPages(page, { products });
  await openScanner(phone, t);
  await phone.pressButton(t('scan:entry.title'));
  await phone.pressButton(t('scan:search.title'));
  await page.getByRole('textbox', { name: t('scan:search.label') }).fill('tea');
  await captureState('scan-search-truncated', phone.findText(t('scan:search.truncated')));
});

test('first download', async ({ phone, page, t, captureState }) => {
  await page.route(DATASET_ROUTE, route => route.fulfill({ status: 503 }));
  await openScanner(phone, t);
  await expect(phone.findText(t('scan:dataset.downloadFailed'))).toBeVisible();
  await captureState('scan-dataset-error');

  await phone.updateDevice({ isOnline: false });
  await scanBarcode(page, SAMPLE_SCANS.certified);
  await captureState('scan-dataset-offline');

  await editDatasetPages(page, { changeCount: 40, nextCursor: 'pending' });
  await phone.updateDevice({ isOnline: true });
  await phone.pressButton(t('scan:result.scanAgain'));
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await captureState('scan-dataset-downloading');
});

test('unpublished lists', async ({ phone, page, t, captureState }) => {
  await editDatasetPages(page, { version: 0, lists: [], products: [] });
  await openScanner(phone, t);
  await expect(phone.findText(t('scan:dataset.unpublished'))).toBeVisible();
  await captureState('scan-dataset-unpublished');

  await phone.pressButton(t('scan:entry.title'));
  await phone.pressButton(t('scan:search.title'));
  await captureState('scan-search-no-lists');
});

test('updates', async ({ phone, page, t, captureState }) => {
  await openScanner(phone, t);
  await expect(phone.findButton(t('scan:dataset.refresh'))).toBeVisible();
  await page.route(DATASET_ROUTE, route => route.fulfill({ status: 503 }));
  await phone.pressButton(t('scan:dataset.refresh'));
  await expect(phone.findText(t('scan:dataset.updateFailed'))).toBeVisible();
  await captureState('scan-dataset-update-failed');

  await editDatasetPages(page, {
    products: [buildProduct()],
    changeCount: 3,
    nextCursor: 'pending',
  });
  await phone.pressButton(t('scan:dataset.refresh'));
  await expect(phone.findText(t('scan:dataset.updating'))).toBeVisible();
  await captureState('scan-dataset-updating');
});

test('one list, with two products for the same digits', async ({
  phone,
  page,
  t,
  captureState,
}) => {
  const certifications = [buildCertification({ note: 'כשר לפסח (לאוכלי קטניות).' })];
  await editDatasetPages(page, {
    lists: [{ authority: 'ou', importedOn: '2027-02-01' }],
    products: [
      buildProduct({ id: '00000001234565', name: '3 cheese crackers' }),
      buildProduct({ id: '00012345000065', name: 'עוגיות שקדים', certifications }),
    ],
  });
  await openScanner(phone, t);
  await phone.pressButton(t('scan:entry.title'));
  await page.getByRole('textbox', { name: t('scan:entry.label') }).fill('01234565');
  await phone.pressButton(t('scan:entry.submit'));
  await expect(phone.findText(t('scan:result.ambiguous.title'))).toBeVisible();
  await captureState('scan-result-ambiguous');
});

test('outdated and damaged lists', async ({ phone, page, t, captureState }) => {
  await openScanner(phone, t);
  await expect(phone.findButton(t('scan:dataset.refresh'))).toBeVisible();
  await phone.updateDevice({ isOnline: false });
  await phone.setClock('2027-04-01T09:00:00Z');
  await captureState('scan-dataset-outdated');

  await saveScan(phone, t, SAMPLE_SCANS.certified);
  await captureState('scan-result-outdated');

  await phone.pressButton(t('scan:result.scanAgain'));
  await phone.pressButton(t('scan:history.title'));
  await expect(phone.findText(t('scan:statuses.certifiedOutdated'))).toBeVisible();
  await captureState('scan-history-outdated');

  await phone.pressButton(t('common:actions.back'));
  await page.evaluate(() => window.preview.services.openStorage('kosher').clear());
  await scanBarcode(page, SAMPLE_SCANS.notes);
  await expect(phone.findText(t('scan:dataset.damaged'))).toBeVisible();
  await captureState('scan-dataset-damaged');

  await phone.restartApp();
  await phone.openTab(t('common:tabs.scan'));
  await phone.pressButton(t('scan:history.title'));
  await expect(phone.findText(t('scan:statuses.unchecked'))).toBeVisible();
  await captureState('scan-history-no-lists');
});
