import { CITIES } from '../../test/factories/calendar';
import { listDates } from '../domain/calendar/civilDate';
import { getParashah } from '../domain/calendar/hebrewCalendar';
import { computeSchedule } from '../domain/calendar/restPeriods';
import { getDefaultCalendarSettings } from '../domain/calendar/settings';
import { formatEventName, formatHebrewDate, formatRestPeriodName } from './calendarNames';
import calendarMessages from './locales/en/calendar.json';

test('every parashah that hebcal returns has a translation', () => {
  const names = listDates('2027-01-01', 2 * 365).flatMap(date => getParashah(date, false));

  expect(new Set(names)).toEqual(new Set(Object.keys(calendarMessages.parashot)));
});

test.each([
  ['en', '28 Sh’vat 5787'],
  ['fr', '28 Chevat 5787'],
  ['he', 'כ״ח שבט תשפ״ז'],
] as const)('a Hebrew date in %s is %s', (language, expected) => {
  expect(formatHebrewDate({ day: 28, month: "Sh'vat", year: 5787 }, language)).toBe(expected);
});

test('a festival day is numbered', () => {
  expect(formatEventName({ type: 'holiday', id: 'pesach', dayNumber: 2 }, 'en')).toBe(
    'Pesach, day 2',
  );
});

test.each([
  ['2027-02-04', 'Shabbat Mishpatim'],
  ['2027-07-15', 'Shabbat Chukat–Balak'],
  ['2027-04-21', 'Pesach · Shabbat'],
  ['2027-06-10', 'Shavuot · Shabbat'],
  ['2028-09-20', 'Rosh Hashanah · Shabbat Ha’azinu'],
])('the rest period after %s is named %s', (date, expected) => {
  const { restPeriods } = computeSchedule(CITIES.paris, getDefaultCalendarSettings(false), date, 7);

  expect(formatRestPeriodName(restPeriods[0]!, 'en')).toBe(expected);
});

test('a festival day in Hebrew does not read as a weekday', () => {
  expect(formatEventName({ type: 'holiday', id: 'pesach', dayNumber: 2 }, 'he')).toBe('ב׳ של פסח');
});
