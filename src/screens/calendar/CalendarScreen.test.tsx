import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { CITIES, LABELLED_LONDON } from '../../../test/factories/calendar';
import { renderSignedInApp } from '../../../test/renderApp';
import type { AccountSeed } from '../../../test/seedAccount';
import { openTab } from '../../../test/userActions';

const DAY_ROW = /Shacharit.*Mincha.*Maariv/;

async function openCalendar(
  { now, ...seed }: AccountSeed & { now?: string } = {},
  services: FakeServices = createFakeServices(),
) {
  if (now) {
    services.clock.setNow(now);
  }
  await renderSignedInApp({ services, ...seed });
  await openTab('Calendar');
  await screen.findByRole('heading', { name: 'This week' });
  return services;
}

function getRow(name: RegExp) {
  return screen.getByLabelText(name);
}

describe('the week', () => {
  test('acceptance check 2: Friday shows candle lighting and Saturday shows havdalah', async () => {
    await openCalendar({ place: CITIES.newYork, now: '2027-01-14T09:00-05:00' });

    // Reference: sunset at 16:53:08 on Friday, and 8.5° at 17:38:30 on Saturday.
    expect(getRow(/^Friday, 15 January.*Candle lighting 16:35/)).toBeOnTheScreen();
    expect(getRow(/^Saturday, 16 January.*Havdalah 17:39/)).toBeOnTheScreen();
  });

  test('acceptance check 4: it shows 7 days offline', async () => {
    const services = await openCalendar();

    act(() => services.network.setOnline(false));

    expect(screen.getAllByLabelText(DAY_ROW)).toHaveLength(7);
  });

  test('rolls over at midnight while open', async () => {
    const services = await openCalendar({ now: '2027-02-04T23:59:59+01:00' });

    services.clock.setNow('2027-02-05T00:00+01:00');

    expect(await screen.findByLabelText(/^Today · Friday, 5 February/)).toBeOnTheScreen();
  });

  test("follows the device's 12-hour clock", async () => {
    const services = createFakeServices();
    services.deviceSettings.is24HourClock = false;

    await openCalendar({}, services);

    expect(getRow(/Candle lighting 5:3\d PM/)).toBeOnTheScreen();
  });

  test('names the Place when the device is in another timezone', async () => {
    await openCalendar({ place: CITIES.newYork });

    expect(screen.getByText('Times are in New York time')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update location' })).toBeOnTheScreen();
  });

  test('says that a Reform user is not keeping the second festival day', async () => {
    await openCalendar({ movement: 'reform', now: '2028-04-10T09:00+02:00' });

    expect(
      getRow(/^Wednesday, 12 April.*Chol HaMoed.*Second festival day not kept/),
    ).toBeOnTheScreen();
  });

  test('suggests asking a rabbi under the midnight sun', async () => {
    await openCalendar({ place: CITIES.tromso, now: '2027-06-17T09:00+02:00' });

    expect(screen.getByText(/ask your rabbi/)).toBeOnTheScreen();
    expect(getRow(/^Friday.*Candle lighting No time/)).toBeOnTheScreen();
  });

  test('says on its card that festival candles are lit from an existing flame', async () => {
    await openCalendar({ now: '2027-04-21T09:00+02:00' });

    expect(screen.getByText('On the festival, light from an existing flame')).toBeOnTheScreen();
  });

  test("says on its card that havdalah follows the fast of Tisha B'Av", async () => {
    await openCalendar({ now: '2029-07-19T09:00+02:00' });

    expect(screen.getByText('Havdalah over wine follows the fast')).toBeOnTheScreen();
  });

  test('says on its card when a fast starts during Shabbat', async () => {
    await openCalendar({ now: '2029-07-19T09:00+02:00' });

    expect(screen.getByText('The fast starts on Saturday at 21:43')).toBeOnTheScreen();
  });

  test('says on its card that the Chanukah candles come first', async () => {
    await openCalendar({ now: '2027-12-24T09:00+01:00' });

    expect(screen.getByText(/Chanukah candles before the Shabbat candles/)).toBeOnTheScreen();
  });

  test("leaves last Friday's lighting off its card", async () => {
    await openCalendar({ now: '2029-05-21T15:00+02:00' });

    expect(screen.getByText('Havdalah, Mon')).toBeOnTheScreen();
    expect(screen.queryByText('Candles, Fri')).toBeNull();
  });

  test("keeps yesterday's havdalah on its card while it is ahead", async () => {
    await openCalendar({ place: CITIES.helsinki, now: '2027-06-20T00:30+03:00' });

    expect(screen.getByText('Havdalah, Sun')).toBeOnTheScreen();
  });

  test.each([
    ['a minor fast', '2027-07-22T09:00+02:00', /^Today.*Fast 03:5\d – 22:4\d/],
    ["the eve of Tisha B'Av", '2029-07-21T09:00+02:00', /^Today.*Fast from 21:43/],
    ["Tisha B'Av", '2029-07-22T09:00+02:00', /^Today.*Fast until 22:42/],
  ])('gives the times of the fast on %s', async (_, now, expected) => {
    await openCalendar({ now });

    expect(getRow(expected)).toBeOnTheScreen();
  });

  test('names the weekday of a havdalah after midnight', async () => {
    await openCalendar({ place: CITIES.helsinki, now: '2027-06-17T09:00+03:00' });

    expect(getRow(/^Saturday.*Havdalah Sun 01:22/)).toBeOnTheScreen();
  });

  test('gives the weekday and AM for a Maariv after midnight', async () => {
    const services = createFakeServices();
    services.deviceSettings.is24HourClock = false;

    await openCalendar({ place: CITIES.helsinki, now: '2027-05-24T09:00+03:00' }, services);

    expect(getRow(/^Today.*Mincha 2:\d\d · Maariv Tue 12:\d\d\sAM$/)).toBeOnTheScreen();
  });

  test("names the Place in the app's language, not in the one it was saved in", async () => {
    await openCalendar({ place: { ...LABELLED_LONDON, name: 'Londres' } });

    expect(screen.getByRole('button', { name: 'London. Change location' })).toBeOnTheScreen();
  });

  test('is shared as text', async () => {
    const services = await openCalendar({ place: CITIES.newYork, now: '2027-01-14T09:00-05:00' });

    fireEvent.press(screen.getByRole('button', { name: 'Share Shabbat times' }));

    expect(services.sharing.sharedTexts[0]?.split('\n')).toEqual([
      'Shabbat Bo · New York',
      'Friday, 15 January · Candle lighting 16:35',
      'Saturday, 16 January · Havdalah 17:39',
    ]);
  });
});

describe('a day', () => {
  async function openToday(now: string, place = CITIES.paris) {
    await openCalendar({ now, place });
    fireEvent.press(getRow(/^Today/));
    await screen.findByText('Prayer windows');
  }

  test('marks the prayer window in progress', async () => {
    await openToday('2027-02-05T09:41+01:00');

    expect(screen.getByText(/^Now · Shema by/)).toBeOnTheScreen();
  });

  test('loses its havdalah when the second festival day is switched off on it', async () => {
    await openToday('2028-04-12T09:00+02:00');
    expect(screen.getByText('At nightfall')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('switch', { name: 'Second festival day' }));

    expect(await screen.findByText(/Your settings don’t/)).toBeOnTheScreen();
    expect(screen.queryByText('At nightfall')).not.toBeOnTheScreen();
  });

  test('labels a second-night lighting', async () => {
    await openToday('2028-04-11T09:00+02:00');

    expect(screen.getByText('After nightfall · from an existing flame')).toBeOnTheScreen();
  });

  test('puts the Chanukah candles first on a Friday', async () => {
    await openToday('2027-12-24T09:00+01:00');

    expect(screen.getByText(/Chanukah candles before the Shabbat candles/)).toBeOnTheScreen();
  });

  test('gives the Omer count of the night in progress after midnight', async () => {
    await openToday('2027-05-04T00:30+02:00');

    expect(screen.getByText(/Until then it is still day 12$/)).toBeOnTheScreen();
  });

  test('says whom the fast of Erev Pesach concerns', async () => {
    await openToday('2027-04-21T09:00+02:00');

    expect(screen.getByText('At dawn · firstborn only')).toBeOnTheScreen();
  });

  test("says that Shabbat ends when Tisha B'Av starts on Saturday night", async () => {
    await openToday('2029-07-21T09:00+02:00');

    expect(screen.getByText('Shabbat ends')).toBeOnTheScreen();
    expect(screen.getByText(/Havdalah over wine follows the fast$/)).toBeOnTheScreen();
  });

  test("names the evening on which Tisha B'Av began", async () => {
    await openToday('2029-07-22T09:00+02:00');

    expect(screen.getByText('At sunset · Saturday evening')).toBeOnTheScreen();
  });

  test('names the previous evening when dawn precedes civil midnight', async () => {
    const kazan = { ...CITIES.stPetersburg, name: 'Kazan', lat: 55.79, lon: 49.12 };

    await openToday('2027-07-22T09:00+03:00', kazan);

    // The start of the fast, and dawn among the other times.
    expect(screen.getAllByText(/^Solar midnight.*Wednesday evening$/)).toHaveLength(2);
  });

  test('labels a havdalah at solar midnight with its real weekday', async () => {
    await openToday('2027-06-19T09:00+03:00', CITIES.helsinki);

    // The havdalah, and nightfall among the other times.
    expect(screen.getAllByText(/^Solar midnight.*early on Sunday$/)).toHaveLength(2);
  });
});
