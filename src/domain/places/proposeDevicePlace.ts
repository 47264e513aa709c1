import { DAY_MS, type Instant } from '../calendar/instant';
import { doClocksDiffer, isKnownTimezone } from '../calendar/timezone';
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

export function proposeDevicePlace(
  coordinates: Coordinates,
  deviceTimezone: string,
  now: Instant,
): DevicePlaceProposal {
  const city = findNearestCity(cityTable, coordinates, deviceTimezone);
  const timezone = isKnownTimezone(deviceTimezone) ? deviceTimezone : city.timezone;
  // Timezones that agree today can differ later: Phoenix and Denver agree only in winter.
  const instants = Array.from({ length: COMPARED_DAY_COUNT }, (_, day) => now + day * DAY_MS);
  const hasConflict = instants.some(instant => doClocksDiffer(timezone, city.timezone, instant));
  return { coordinates, city, timezone, alternativeTimezone: hasConflict ? city.timezone : null };
}
