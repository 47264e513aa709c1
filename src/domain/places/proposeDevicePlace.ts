import { DAY_MS, type Instant } from '../calendar/instant';
import { doClocksDiffer, getUtcOffsetMinutes, isKnownTimezone } from '../calendar/timezone';
// Metro's inline requires evaluate this module, and so the table, at the first call.
import cityTable from './cityTable.generated.json';
import type { Coordinates } from './distance';
import { findNearestCity, type NearestCity } from './findNearestCity';

/** A device position that awaits the user's confirmation. */
export interface DevicePlaceProposal {
  coordinates: Coordinates;
  city: NearestCity;
  timezone: string;
  /** The city's timezone when its clocks disagree with those of `timezone`, otherwise null. */
  alternativeTimezone: string | null;
}

const COMPARED_DAY_COUNT = 366;
const DEGREES_PER_HOUR = 15;

/**
 * A date's times are those of the solar day nearest to noon on the Place's clock. A clock that is
 * half a day from the sun would therefore put Shabbat on the wrong local day. Near the date line,
 * local clocks are about 24 hours from the sun.
 */
function isUsableTimezone(timezone: string, { lon }: Coordinates, now: Instant): boolean {
  if (!isKnownTimezone(timezone)) {
    return false;
  }
  const hoursFromSun = Math.abs(getUtcOffsetMinutes(now, timezone) / 60 - lon / DEGREES_PER_HOUR);
  return hoursFromSun < 10 || hoursFromSun > 22;
}

export function proposeDevicePlace(
  coordinates: Coordinates,
  deviceTimezone: string,
  now: Instant,
): DevicePlaceProposal {
  const city = findNearestCity(cityTable, coordinates, deviceTimezone);
  const timezone = isUsableTimezone(deviceTimezone, coordinates, now)
    ? deviceTimezone
    : city.timezone;
  // Timezones that agree today can differ later: Phoenix and Denver agree only in winter.
  const instants = Array.from({ length: COMPARED_DAY_COUNT }, (_, day) => now + day * DAY_MS);
  const hasConflict = instants.some(instant => doClocksDiffer(timezone, city.timezone, instant));
  return { coordinates, city, timezone, alternativeTimezone: hasConflict ? city.timezone : null };
}
