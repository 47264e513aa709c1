import { CITIES } from '../../test/factories/calendar';
import { expect, test } from '../support/fixtures';

const DAY_ROW = /Shacharit.*Mincha.*Maariv/;
const THURSDAY_IN_NEW_YORK = {
  place: CITIES.newYork,
  timezone: 'America/New_York',
  now: '2027-01-14T09:00-05:00',
};

test('acceptance check 1: the calendar appears only once a city is saved', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn({ place: null, location: 'denied' });
  await expect(page.getByRole('tab', { name: 'Calendar' })).toHaveCount(0);

  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('Paris');
  await phone.pressButton(/^Paris.*France/);
  await phone.openTab('Calendar');

  await expect(page.getByRole('button', { name: DAY_ROW })).toHaveCount(7);
});

test('acceptance check 2: Friday shows candle lighting 18 minutes before sunset, and Saturday havdalah', async ({
  phone,
}) => {
  await phone.launchSignedIn(THURSDAY_IN_NEW_YORK);
  await phone.openTab('Calendar');
  await expect(phone.findButton(/^Saturday, 16 January.*Havdalah 17:39/)).toBeVisible();

  await phone.pressButton(/^Friday, 15 January.*Candle lighting 16:35/);

  await expect(phone.findText('Sunset 16:53')).toBeVisible();
  await expect(phone.findText('18 minutes before sunset')).toBeVisible();
});

test('acceptance check 4: the calendar shows 7 days after a launch in airplane mode', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn();
  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();

  await phone.openTab('Calendar');

  await expect(page.getByRole('button', { name: DAY_ROW })).toHaveCount(7);
});

test('acceptance check 10: Mincha is pending on each weekday and not on Shabbat', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn(THURSDAY_IN_NEW_YORK);
  await phone.openTab('Calendar');
  await phone.pressButton('Reminders');

  await page.getByRole('switch', { name: 'Mincha' }).click();
  await page.getByRole('radio', { name: '10', exact: true }).click();

  await expect(phone.findText('Next alert: today at 12:20')).toBeVisible();
  const pending = await page.evaluate(() => window.preview.services.notifier.pending());
  expect(pending.slice(0, 6).map(request => request.id)).toEqual(
    [14, 15, 17, 18, 19, 20].map(day => `mincha-2027-01-${day}`),
  );
});

test('moving to Jerusalem offers its lighting custom', async ({ phone, page }) => {
  await phone.launchSignedIn(THURSDAY_IN_NEW_YORK);
  await phone.openTab('Calendar');
  await phone.pressButton(/Change location/);
  await page.getByRole('searchbox').or(page.getByRole('textbox')).last().fill('Jerusalem');
  await phone.pressButton(/^Jerusalem.*Israel/);

  await phone.pressButton('Use 40 minutes');
  await phone.pressButton(/^Friday, 15 January/);

  await expect(phone.findText('40 minutes before sunset')).toBeVisible();
});
