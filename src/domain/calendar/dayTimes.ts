import { ceilToMinute, floorToMinute, MINUTE_MS, type Instant } from './instant';
import type { SolarTimes } from './solarTimes';

export const PRAYER_NAMES = ['shacharit', 'mincha', 'maariv'] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];

export interface PrayerWindow {
  name: PrayerName;
  start: Instant | null;
  end: Instant | null;
}

/** The times of one day, each rounded to the minute. Null means that the time does not occur. */
export interface DayTimes {
  dawn: Instant | null;
  sunrise: Instant | null;
  latestShema: Instant | null;
  midday: Instant;
  plag: Instant | null;
  sunset: Instant | null;
  nightfall: Instant | null;
  midnight: Instant;
  /** The sun rises without having been 16.1° below the horizon, so `dawn` is solar midnight. */
  isDawnAtMidnight: boolean;
  /** The sun sets but stays above 8.5° below the horizon, so `nightfall` is solar midnight. */
  isNightfallAtMidnight: boolean;
}

const PLAG_HOUR = 10.75;

/** Returns the unrounded end of proportional hour `hour`; sunrise is 0 and sunset is 12. */
export function getProportionalHour({ sunrise, sunset }: SolarTimes, hour: number): Instant | null {
  return sunrise === null || sunset === null ? null : sunrise + ((sunset - sunrise) * hour) / 12;
}

export function computeDayTimes(solar: SolarTimes): DayTimes {
  const isDawnAtMidnight = solar.dawn === null && solar.sunrise !== null;
  const isNightfallAtMidnight = solar.nightfall === null && solar.sunset !== null;
  return {
    // Dawn is the deadline for eating before a fast.
    dawn: floorToMinute(isDawnAtMidnight ? solar.previousMidnight : solar.dawn),
    sunrise: ceilToMinute(solar.sunrise),
    latestShema: floorToMinute(getProportionalHour(solar, 3)),
    midday: floorToMinute(solar.noon),
    plag: ceilToMinute(getProportionalHour(solar, PLAG_HOUR)),
    sunset: floorToMinute(solar.sunset),
    nightfall: ceilToMinute(isNightfallAtMidnight ? solar.midnight : solar.nightfall),
    midnight: floorToMinute(solar.midnight),
    isDawnAtMidnight,
    isNightfallAtMidnight,
  };
}

export function computePrayerWindows(solar: SolarTimes): PrayerWindow[] {
  // Without an 8.5° nightfall, a window from solar midnight to solar midnight would be empty.
  const maarivStart = ceilToMinute(solar.nightfall ?? solar.sunset);
  return [
    {
      name: 'shacharit',
      start: ceilToMinute(solar.sunrise),
      end: floorToMinute(getProportionalHour(solar, 4)),
    },
    {
      name: 'mincha',
      start: ceilToMinute(getProportionalHour(solar, 6.5)),
      end: floorToMinute(solar.sunset),
    },
    {
      name: 'maariv',
      start: maarivStart,
      end: maarivStart === null ? null : floorToMinute(solar.midnight),
    },
  ];
}

/** Returns sunset minus `offsetMinutes`, or plag when the day is so short that plag is later. */
export function computeLightingBeforeSunset(
  { sunset, plag }: DayTimes,
  offsetMinutes: number,
): { at: Instant | null; isAtPlag: boolean } {
  if (sunset === null) {
    return { at: null, isAtPlag: false };
  }
  const customaryTime = sunset - offsetMinutes * MINUTE_MS;
  return plag !== null && plag > customaryTime
    ? { at: Math.min(plag, sunset), isAtPlag: true }
    : { at: customaryTime, isAtPlag: false };
}
