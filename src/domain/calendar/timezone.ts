import moment from 'moment-timezone/moment-timezone';

import { fromEpochDay, toEpochDay, type CivilDate } from './civilDate';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from './instant';
import timezoneData from './timezoneData.generated.json';

moment.tz.load(timezoneData);

export function isKnownTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

/** Returns the minutes by which `timezone` is ahead of UTC at `instant`. */
export function getUtcOffsetMinutes(instant: Instant, timezone: string): number {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new RangeError(`timezone "${timezone}" is not an IANA timezone name`);
  }
  return -zone.utcOffset(instant);
}

export function getDateInTimezone(instant: Instant, timezone: string): CivilDate {
  const wallClockMs = instant + getUtcOffsetMinutes(instant, timezone) * MINUTE_MS;
  return fromEpochDay(Math.floor(wallClockMs / DAY_MS));
}

/** Returns the instant at which clocks in `timezone` show 12:00 on `date`. */
export function getNoonInTimezone(date: CivilDate, timezone: string): Instant {
  const utcNoon = toEpochDay(date) * DAY_MS + 12 * HOUR_MS;
  // The second lookup corrects the estimate when a transition lies between the two noons.
  const estimate = utcNoon - getUtcOffsetMinutes(utcNoon, timezone) * MINUTE_MS;
  return utcNoon - getUtcOffsetMinutes(estimate, timezone) * MINUTE_MS;
}

/**
 * Tells whether clocks in the two timezones disagree at `instant`. Europe/Paris and Europe/Berlin
 * agree. A name missing from the bundled data disagrees with every other name.
 */
export function doClocksDiffer(first: string, second: string, instant: Instant): boolean {
  if (!isKnownTimezone(first) || !isKnownTimezone(second)) {
    return first !== second;
  }
  return getUtcOffsetMinutes(instant, first) !== getUtcOffsetMinutes(instant, second);
}
