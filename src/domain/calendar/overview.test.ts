import { CITIES } from '../../../test/factories/calendar';
import type { Place } from '../place';
import {
  getCurrentHebrewDate,
  getNextRestPeriod,
  getNextRestPeriodTime,
  listRestPeriodTimes,
  listUpcomingFestivals,
} from './overview';
import { computeSchedule } from './restPeriods';
import { getDefaultCalendarSettings } from './settings';
import { getDateInTimezone } from './timezone';

const { jerusalem, newYork, stPetersburg } = CITIES;

function getOverview(place: Place, isoNow: string) {
  const now = Date.parse(isoNow);
  const settings = getDefaultCalendarSettings(place.isIsrael);
  const schedule = computeSchedule(place, settings, getDateInTimezone(now, place.timezone), 7);
  const period = getNextRestPeriod(schedule, now);
  const { kind, day } = getNextRestPeriodTime(period, now);
  return { period, next: `${kind} ${day.date}`, hebrewDate: getCurrentHebrewDate(schedule, now) };
}

test('the Hebrew date advances at nightfall, not at sunset', () => {
  expect(getOverview(newYork, '2027-01-14T17:36-05:00').hebrewDate.day).toBe(6);
  expect(getOverview(newYork, '2027-01-14T17:37-05:00').hebrewDate.day).toBe(7);
});

test('the next havdalah does not advance at sunset', () => {
  expect(getOverview(newYork, '2027-01-16T17:20-05:00').next).toBe('havdalah 2027-01-16');
});

test('the next candle lighting appears at havdalah', () => {
  expect(getOverview(newYork, '2027-01-16T17:39-05:00').next).toBe('candles 2027-01-22');
});

test('a candle lighting stays current until sunset', () => {
  expect(getOverview(newYork, '2027-01-15T16:45-05:00').next).toBe('candles 2027-01-15');
  expect(getOverview(newYork, '2027-01-15T16:54-05:00').next).toBe('havdalah 2027-01-16');
});

test('Shabbat is still current after civil midnight when havdalah is ahead', () => {
  expect(getOverview(stPetersburg, '2027-07-18T00:05+03:00')).toMatchObject({
    next: 'havdalah 2027-07-17',
    hebrewDate: { day: 12, month: 'Tamuz' },
  });
});

test('a three-day period is whole on its last day', () => {
  const { period } = getOverview(jerusalem, '2028-09-23T12:00+03:00');

  expect(listRestPeriodTimes(period).map(({ kind, day }) => `${kind} ${day.date}`)).toEqual([
    'candles 2028-09-20',
    'candles 2028-09-21',
    'candles 2028-09-22',
    'havdalah 2028-09-23',
  ]);
});

test('each upcoming festival is listed once, at its first date', () => {
  const festivals = listUpcomingFestivals('2027-03-20', 45, true);

  expect(festivals.map(({ date, event }) => `${event.id} ${date}`)).toEqual([
    'purim 2027-03-23',
    'pesach 2027-04-22',
  ]);
});
