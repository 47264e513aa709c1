import { expect, test } from '../support/screenshotFixtures';

const SEARCH_URL = '**/places/search*';

test('city search', async ({ page, phone, t, captureState }) => {
  await phone.launchSignedIn({ place: null });
  await captureState('location-step');

  const searchField = page.getByLabel(t('location:search.label'));
  await searchField.fill('Lon');
  await expect(phone.findText(t('location:search.credit'))).toBeVisible();
  await captureState('location-results');

  await searchField.fill('zzzzqq');
  await expect(phone.findText(t('location:search.emptyTitle'))).toBeVisible();
  await captureState('location-no-results');

  await page.route(SEARCH_URL, route => route.fulfill({ status: 503 }));
  await searchField.fill('Monsey');
  await expect(phone.findButton(t('common:actions.retry'))).toBeVisible();
  await captureState('location-search-error');

  await page.route(SEARCH_URL, () => {});
  await searchField.fill('');
  await searchField.fill('Sarcelles');
  await captureState('location-searching');

  await phone.updateDevice({ isOnline: false });
  await captureState('location-offline');
});

test('device location', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn({ place: null, position: 'Jerusalem', timezone: 'Asia/Jerusalem' });
  const locateDevice = () => phone.pressButton(t('location:device.action'));

  await locateDevice();
  await expect(phone.findText(t('location:confirm.title'))).toBeVisible();
  await captureState('location-confirm');
  await phone.pressButton(t('location:confirm.reject'));

  await phone.updateDevice({ position: 'Yellowstone', timezone: 'America/New_York' });
  await locateDevice();
  await expect(phone.findText(t('location:confirm.timezoneQuestion'))).toBeVisible();
  await captureState('location-timezone-choice');
  await phone.pressButton(t('location:confirm.reject'));

  await phone.updateDevice({ position: 'No signal' });
  await locateDevice();
  await expect(phone.findText(t('location:device.failedTitle'))).toBeVisible();
  await captureState('location-no-position');

  await phone.updateDevice({ location: 'denied' });
  await expect(phone.findText(t('location:device.deniedTitle'))).toBeVisible();
  await captureState('location-denied');
});

test('changing the location', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn();
  await phone.openTab(t('common:tabs.more'));
  await phone.pressButton(t('location:title'));
  await expect(phone.findButton(t('location:device.action'))).toBeVisible();
  await captureState('location-change');
});
