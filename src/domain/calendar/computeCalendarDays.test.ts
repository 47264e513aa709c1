import fc from 'fast-check';

import {
  CITIES,
  getDay,
  planInputArbitrary,
  PROPERTY_OPTIONS,
  toLocalTime,
} from '../../../test/factories/calendar';
import type { Place } from '../place';
import { Weekday } from './civilDate';
import { computeCalendarDays, computeCalendarRange } from './computeCalendarDays';
import { MINUTE_MS } from './instant';
import { getDefaultCalendarSettings } from './settings';

const { apia, auckland, helsinki, jerusalem, london, losAngeles, newYork, paris, tromso } = CITIES;

function getWeek(place: Place, isoNow: string) {
  const settings = getDefaultCalendarSettings(place.isIsrael);
  return computeCalendarDays(place, settings, Date.parse(isoNow));
}

describe('the week', () => {
  test("does not show yesterday's times just after midnight", () => {
    expect(getWeek(jerusalem, '2027-01-15T00:01+02:00')[0]).toEqual(
      getDay(jerusalem, '2027-01-15'),
    );
  });

  test("does not show tomorrow's times just before midnight", () => {
    const [today] = getWeek(losAngeles, '2027-01-15T23:59-08:00');

    expect(toLocalTime(today!.times.sunset, losAngeles)).toBe('2027-01-15 17:06');
  });

  test.each([auckland, apia])('does not shift by a day at UTC+13 in $name', place => {
    const [friday] = getWeek(place, '2027-01-15T08:00+13:00');

    expect(friday!.date).toBe('2027-01-15');
    expect(toLocalTime(friday!.candleLighting?.at, place)).toMatch(/^2027-01-15 (18|20):/);
  });

  test('steps by calendar days across a 25-hour day', () => {
    const dayNumbers = getWeek(newYork, '2027-11-06T00:30-04:00').map(day => day.date.slice(8));

    expect(dayNumbers).toEqual(['06', '07', '08', '09', '10', '11', '12']);
  });
});

describe('times', () => {
  // Reference: sunrise 07:18:00.3, sunset 16:53:08.6, 8.5° at 17:37:28.5, midnight 00:05:35.7.
  const friday = getDay(newYork, '2027-01-15');

  test('prayer windows start rounded up and end rounded down', () => {
    const windows = getDay(newYork, '2027-01-14').prayers.map(({ start, end }) =>
      [start, end].map(instant => toLocalTime(instant, newYork)?.slice(11)),
    );

    // Reference: sunrise 07:18:23.7, sunset 16:52:01.8, 8.5° at 17:36:26.8, midnight 00:05:14.7.
    expect(windows).toEqual([
      ['07:19', '10:29'],
      ['12:30', expect.stringMatching(/16:5[12]/)],
      ['17:37', '00:05'],
    ]);
  });

  test('the latest Shema is hour 3 and plag is hour 10.75', () => {
    expect(toLocalTime(friday.times.latestShema, newYork)).toBe('2027-01-15 09:41');
    expect(toLocalTime(friday.times.plag, newYork)).toBe('2027-01-15 15:54');
  });

  test('nightfall is solar midnight where the sun stays above 8.5°', () => {
    const { times, havdalah } = getDay(helsinki, '2027-06-19');

    expect(times.isNightfallAtMidnight).toBe(true);
    expect(toLocalTime(havdalah?.at, helsinki)).toBe('2027-06-20 01:22');
  });

  test('Maariv starts at sunset where nightfall is solar midnight', () => {
    const { times, prayers } = getDay(helsinki, '2027-06-19');

    expect(prayers[2]).toMatchObject({ start: times.sunset! + MINUTE_MS, end: times.midnight });
  });

  test('dawn is the previous solar midnight where the sun stays above 16.1°', () => {
    const { times } = getDay(london, '2027-06-21');

    expect(times).toMatchObject({
      dawn: getDay(london, '2027-06-20').times.midnight,
      isDawnAtMidnight: true,
      isNightfallAtMidnight: false,
    });
  });

  test('no time is invented under the midnight sun', () => {
    const { times, prayers, candleLighting } = getDay(tromso, '2027-06-18');

    expect(times).toMatchObject({ dawn: null, sunrise: null, sunset: null, nightfall: null });
    expect(prayers.flatMap(({ start, end }) => [start, end])).toEqual(Array(6).fill(null));
    expect(candleLighting?.at).toBeNull();
  });

  test('the polar night keeps its havdalah', () => {
    expect(toLocalTime(getDay(tromso, '2027-12-11').havdalah?.at, tromso)).toMatch(/ 14:4[56]/);
  });
});

describe('candle lighting and havdalah', () => {
  test('candles follow the lighting offset', () => {
    const { candleLighting, times } = getDay(paris, '2027-02-05', { lightingOffsetMinutes: 40 });

    expect(candleLighting?.at).toBe(times.sunset! - 40 * MINUTE_MS);
  });

  test('candles are never lit before plag', () => {
    const { candleLighting, times } = getDay(tromso, '2027-11-26');

    expect(candleLighting).toMatchObject({ at: times.plag, rule: 'atPlag' });
  });

  test('second-night candles are not shown before sunset', () => {
    const { candleLighting, times } = getDay(paris, '2028-04-11');

    expect(candleLighting).toEqual({
      at: times.nightfall,
      rule: 'afterNightfall',
      isFromExistingFlame: true,
    });
  });

  test('the after-nightfall rule is not applied on a Friday of Yom Tov', () => {
    const { candleLighting, times } = getDay(newYork, '2027-06-11');

    expect(candleLighting).toEqual({
      at: times.sunset! - 18 * MINUTE_MS,
      rule: 'beforeSunset',
      isFromExistingFlame: true,
    });
  });

  test('a Saturday that leads into Yom Tov has no havdalah', () => {
    expect(getDay(london, '2029-05-19')).toMatchObject({
      havdalah: null,
      candleLighting: { rule: 'afterNightfall' },
    });
  });

  test('Chanukah does not displace havdalah', () => {
    const saturday = getDay(paris, '2027-12-25');

    expect(saturday.chanukahCandleCountTonight).toBe(2);
    expect(saturday.havdalah?.at).toBe(saturday.times.nightfall);
  });

  test('no lighting is before sunset on Shabbat, and none is after sunset on a Friday', () => {
    fc.assert(
      fc.property(planInputArbitrary, ({ place, settings, now }) => {
        const firstDate = new Date(now).toISOString().slice(0, 10);
        for (const day of computeCalendarRange(place, settings, firstDate, 120)) {
          const { sunset } = day.times;
          const at = day.candleLighting?.at;
          if (at && sunset && day.weekday === Weekday.Saturday) {
            expect(at).toBeGreaterThan(sunset);
          }
          if (at && day.weekday === Weekday.Friday) {
            expect(at).toBeLessThanOrEqual(sunset!);
          }
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
