import { expect, test } from '../support/fixtures';

test('acceptance check 1: with location denied, a city search is required', async ({
  page,
  phone,
}) => {
  await phone.launchSignedIn({ place: null, promptAnswer: 'denied' });

  await phone.pressButton('Use my location');
  await expect(phone.findText('Location access is off')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Open Settings']);

  await phone.restartApp();
  await expect(phone.findText('Where do you light candles?')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.getByLabel('Search for a city').fill('Lakewood, New Jersey');
  await phone.pressButton(/Lakewood/);
  await phone.openTab('Calendar');
  await expect(phone.findText(/Lakewood/)).toBeVisible();
});

test('a device location replaces the Place and sends no coordinates', async ({ page, phone }) => {
  await phone.launchSignedIn({ position: 'Chicago', timezone: 'America/Chicago' });
  const requests: string[] = [];
  page.on('request', request => requests.push(`${request.url()} ${request.postData()}`));

  await phone.openTab('More');
  await phone.pressButton(/Location/);
  await phone.pressButton('Use my location');
  await phone.pressButton('Use this location');

  await expect(phone.findButton(/Location.*Chicago/)).toBeVisible();
  expect(requests.join('\n')).not.toMatch(/41\.9|87\.6|Chicago/);
});
