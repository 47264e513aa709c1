/** Compares the calendar with times computed from an independent ephemeris (ERFA). */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CITIES } from '../../../test/factories/calendar';
import weekCases from '../../../test/fixtures/calendar/week-cases.json';
import type { Place } from '../place';
import { computeCalendarDay, computeCalendarDays } from './computeCalendarDays';
import { MINUTE_MS } from './instant';
import { getDefaultCalendarSettings } from './settings';
import { computeSolarTimes } from './solarTimes';

function getToleranceMs(place: Place) {
  return Math.abs(place.lat) < 56 ? 10_000 : 60_000;
}

/** Expects `actual` to be `reference` with an additional error in `[minErrorMs, maxErrorMs]`. */
function expectNear(
  actual: number | null | undefined,
  reference: string | null | undefined,
  place: Place,
  [minErrorMs, maxErrorMs] = [0, 0],
) {
  if (!reference) {
    expect(actual ?? null).toBeNull();
    return;
  }
  const errorMs = actual! - Date.parse(reference);
  expect(errorMs).toBeGreaterThanOrEqual(minErrorMs - getToleranceMs(place));
  expect(errorMs).toBeLessThanOrEqual(maxErrorMs + getToleranceMs(place));
}

const ROUNDED_DOWN: [number, number] = [-MINUTE_MS, 0];
const ROUNDED_UP: [number, number] = [0, MINUTE_MS];

test('solar times match every row of the reference table', () => {
  const csvPath = path.join(__dirname, '../../../test/fixtures/calendar/solar-times.csv');
  const rows = readFileSync(csvPath, 'utf8').trim().split(/\r?\n/).slice(1);

  expect(rows).toHaveLength(1264);
  for (const row of rows) {
    const [name, lat, lon, timezone, date, dawn, sunrise, noon, sunset, nightfall] = row.split(',');
    const place = { ...CITIES.paris, lat: Number(lat), lon: Number(lon), timezone: timezone! };
    const solar = computeSolarTimes(place, date!, 1)[0]!;
    // At this dawn the sun rises 0.012° a minute, so suncalc's error of 0.002° amounts to 11.1 s.
    const isGrazingDawn = name === 'London' && date === '2027-07-10';
    expectNear(solar.dawn, dawn, place, isGrazingDawn ? [-1500, 0] : [0, 0]);
    expectNear(solar.sunrise, sunrise, place);
    expectNear(solar.noon, noon, place);
    expectNear(solar.sunset, sunset, place);
    expectNear(solar.nightfall, nightfall, place);
  }
});

describe.each(weekCases)('reference week $id', weekCase => {
  const isIsrael = weekCase.place.countryCode === 'IL';
  const place: Place = { ...weekCase.place, region: null, isIsrael, source: 'search' };
  const settings = getDefaultCalendarSettings(isIsrael);
  const references = [weekCase.previousDay, ...weekCase.expected];
  const days = [
    computeCalendarDay(place, settings, weekCase.previousDay.date),
    ...computeCalendarDays(place, settings, Date.parse(weekCase.now)),
  ];

  test('has the reference dates and kinds of day', () => {
    expect(references).toMatchObject(
      days.map(({ hebrewDate: { day, month, year }, ...calendarDay }) => ({
        date: calendarDay.date,
        hebrewDate: `${day} ${month} ${year}`,
        isYomTov: calendarDay.isYomTov,
        isShabbatOrYomTov: calendarDay.isRestDay,
        isNextDayShabbatOrYomTov: calendarDay.candleLighting !== null,
        endsShabbatOrYomTov: calendarDay.havdalah !== null,
        isRoshChodesh: calendarDay.events.some(event => event.type === 'rosh_chodesh'),
      })),
    );
  });

  test('has the reference candle lightings and havdalahs', () => {
    references.forEach(({ candleLighting, endsShabbatOrYomTov, solar }, index) => {
      const day = days[index]!;
      const nightfall = solar.dusk_8_5 ?? (solar.sunset && solar.solar_midnight);
      if (candleLighting.kind === 'after_nightfall') {
        expect(day.candleLighting?.rule).toBe('afterNightfall');
        expectNear(day.candleLighting?.at, nightfall, place, ROUNDED_UP);
      } else {
        expectNear(day.candleLighting?.at, candleLighting.instant, place, ROUNDED_DOWN);
      }
      expectNear(day.havdalah?.at, endsShabbatOrYomTov ? nightfall : null, place, ROUNDED_UP);
    });
  });
});
