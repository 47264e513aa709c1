import { addTime, getTimes, times as solarAngles } from 'suncalc';

import type { Place } from '../place';
import { addDays, listDates, type CivilDate } from './civilDate';
import type { Instant } from './instant';
import { getNoonInTimezone } from './timezone';

const DAWN_DEGREES = -16.1;
const NIGHTFALL_DEGREES = -8.5;

// getTimes solves every configured angle. Only the first default, sunrise and sunset, is used.
solarAngles.splice(1);
addTime(DAWN_DEGREES, 'halachicDawn', 'unusedEvening');
addTime(NIGHTFALL_DEGREES, 'unusedMorning', 'halachicNightfall');

/** Unrounded instants of one solar day. Null means that the sun does not cross the angle. */
export interface SolarTimes {
  previousMidnight: Instant;
  dawn: Instant | null;
  sunrise: Instant | null;
  noon: Instant;
  sunset: Instant | null;
  nightfall: Instant | null;
  midnight: Instant;
}

function toInstant(value: unknown): Instant | null {
  return value instanceof Date ? value.getTime() : null;
}

/** Returns the solar times of `dayCount` consecutive dates, starting at `firstDate`. */
export function computeSolarTimes(
  place: Place,
  firstDate: CivilDate,
  dayCount: number,
): SolarTimes[] {
  // Solar midnight is halfway between two solar noons, so both adjacent dates are computed too.
  const results = listDates(addDays(firstDate, -1), dayCount + 2).map(date =>
    getTimes(new Date(getNoonInTimezone(date, place.timezone)), place.lat, place.lon),
  );
  const getNoon = (index: number): Instant => results[index]!.solarNoon.getTime();

  return results.slice(1, -1).map((result, index) => ({
    previousMidnight: (getNoon(index) + getNoon(index + 1)) / 2,
    dawn: toInstant(result.halachicDawn),
    sunrise: toInstant(result.sunrise),
    noon: getNoon(index + 1),
    sunset: toInstant(result.sunset),
    nightfall: toInstant(result.halachicNightfall),
    midnight: (getNoon(index + 1) + getNoon(index + 2)) / 2,
  }));
}
