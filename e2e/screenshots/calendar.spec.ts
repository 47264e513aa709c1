import type { Movement } from '../../src/domain/movement';
import type { Place } from '../../src/domain/place';
import { askQuestion } from '../support/ask';
import { PLACES } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

const { helsinki, jerusalem, london, newYork, paris, tromso } = PLACES;

/** Each scenario captures the week, then the detail of its first day. */
const SCENARIOS: [name: string, place: Place, now: string, movement?: Movement][] = [
  ['friday', paris, '2027-02-05T11:00+01:00'],
  ['pesach', newYork, '2027-04-21T09:00-04:00'],
  ['second-day', london, '2029-05-21T15:00+01:00'],
  ['second-day-off', newYork, '2027-10-24T10:00-04:00', 'reform'],
  ['israel-pesach', jerusalem, '2027-04-23T10:00+03:00'],
  ['israel-yom-kippur', jerusalem, '2027-10-10T10:00+03:00'],
  ['minor-fast', paris, '2027-07-22T10:00+02:00'],
  ['chanukah', paris, '2027-12-24T09:00+01:00'],
  ['tisha-bav-eve', paris, '2029-07-21T18:00+02:00'],
  ['tisha-bav', paris, '2029-07-22T23:00+02:00'],
  ['white-night', helsinki, '2027-06-19T12:00+03:00'],
  ['midnight-sun', tromso, '2027-06-18T12:00+02:00'],
  ['short-day', tromso, '2027-11-26T09:00+01:00'],
  ['polar-night', tromso, '2027-12-18T12:00+01:00'],
];

for (const [name, place, now, movement = 'orthodox'] of SCENARIOS) {
  test(`calendar: ${name}`, async ({ phone, t, captureState }) => {
    const is24HourClock = place !== newYork;
    await phone.launchSignedIn({ place, now, timezone: place.timezone, is24HourClock, movement });
    if (place === jerusalem) {
      await phone.pressButton(t('calendar:custom.accept', { minutes: 40 }));
    }
    await phone.openTab(t('common:tabs.calendar'));
    await captureState(`calendar-week-${name}`);

    await phone.pressButton(new RegExp(`^${t('calendar:week.today')} ·`));
    await expect(phone.findText(t('calendar:day.prayerWindows'))).toBeVisible();
    await captureState(`calendar-day-${name}`);
  });
}

const TIMES_QUESTIONS = {
  en: 'What time is candle lighting?',
  fr: 'À quelle heure allumer les bougies ?',
  he: 'מתי הדלקת נרות?',
};

for (const [name, place, now] of SCENARIOS.filter(([id]) =>
  ['pesach', 'midnight-sun'].includes(id),
)) {
  test(`calendar: the Ask tab, ${name}`, async ({ phone, t, language, captureState }) => {
    await phone.launchSignedIn({ place, now, timezone: place.timezone });
    await captureState(`calendar-ask-card-${name}`);

    await askQuestion(phone, t, TIMES_QUESTIONS[language]);
    await captureState(
      `calendar-times-card-${name}`,
      phone.findButton(t('calendar:timesCard.open')),
    );
  });
}

test('calendar: another timezone and the method', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn({ timezone: 'America/New_York' });
  await phone.openTab(t('common:tabs.calendar'));
  await captureState('calendar-week-other-timezone');

  await phone.pressButton(new RegExp(`^${t('calendar:week.today')} ·`));
  await captureState('calendar-day-end', phone.findButton(t('calendar:method.title')));

  await phone.pressButton(t('calendar:method.title'));
  await captureState('calendar-method');
});

test('calendar: the lighting custom', async ({ phone, page, t, captureState }) => {
  await phone.launchSignedIn({ place: jerusalem, timezone: jerusalem.timezone });
  await expect(phone.findButton(t('calendar:custom.accept', { minutes: 40 }))).toBeVisible();
  await captureState('calendar-lighting-custom');

  await phone.pressButton(t('calendar:custom.accept', { minutes: 40 }));
  await phone.openTab(t('common:tabs.more'));
  await phone.pressButton(t('location:title'));
  await page.getByLabel(t('location:search.label')).fill('Netanya');
  await phone.pressButton(/^(Netanya|נתניה)/);
  await expect(phone.findButton(t('calendar:custom.accept', { minutes: 18 }))).toBeVisible();
  await captureState('calendar-lighting-standard');
});
