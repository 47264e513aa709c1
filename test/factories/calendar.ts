import fc from 'fast-check';

import type { CalendarDay } from '../../src/domain/calendar/calendarDay';
import { computeCalendarDay } from '../../src/domain/calendar/computeCalendarDays';
import { MINUTE_MS, type Instant } from '../../src/domain/calendar/instant';
import {
  getDefaultCalendarSettings,
  type CalendarSettings,
} from '../../src/domain/calendar/settings';
import { getUtcOffsetMinutes } from '../../src/domain/calendar/timezone';
import type { NotificationRequest } from '../../src/domain/notifications/notificationRequest';
import {
  planNotifications,
  type PlanInput,
  type PlannedNotification,
} from '../../src/domain/notifications/planNotifications';
import { createPreferences } from '../../src/domain/notifications/preferences';
import type { Place } from '../../src/domain/place';

function createCity(
  name: string,
  countryCode: string,
  lat: number,
  lon: number,
  timezone: string,
): Place {
  const isIsrael = countryCode === 'IL';
  return { name, region: null, countryCode, lat, lon, timezone, isIsrael, source: 'search' };
}

export const CITIES = {
  apia: createCity('Apia', 'WS', -13.8333, -171.7667, 'Pacific/Apia'),
  auckland: createCity('Auckland', 'NZ', -36.8485, 174.7633, 'Pacific/Auckland'),
  haifa: createCity('Haifa', 'IL', 32.8184, 34.9885, 'Asia/Jerusalem'),
  helsinki: createCity('Helsinki', 'FI', 60.1695, 24.9354, 'Europe/Helsinki'),
  jerusalem: createCity('Jerusalem', 'IL', 31.769, 35.2163, 'Asia/Jerusalem'),
  kashgar: createCity('Kashgar', 'CN', 39.4704, 75.9898, 'Asia/Shanghai'),
  london: createCity('London', 'GB', 51.5085, -0.1257, 'Europe/London'),
  longyearbyen: createCity('Longyearbyen', 'SJ', 78.2232, 15.6469, 'Arctic/Longyearbyen'),
  losAngeles: createCity('Los Angeles', 'US', 34.0522, -118.2437, 'America/Los_Angeles'),
  newYork: createCity('New York', 'US', 40.7143, -74.006, 'America/New_York'),
  paris: createCity('Paris', 'FR', 48.8534, 2.3488, 'Europe/Paris'),
  santiago: createCity('Santiago', 'CL', -33.4569, -70.6483, 'America/Santiago'),
  stPetersburg: createCity('St Petersburg', 'RU', 59.9386, 30.3141, 'Europe/Moscow'),
  tromso: createCity('Tromsø', 'NO', 69.6489, 18.9551, 'Europe/Oslo'),
};

export const LABELLED_LONDON: Place = {
  ...CITIES.london,
  labels: {
    en: { name: 'London', region: 'England' },
    fr: { name: 'Londres', region: 'Angleterre' },
    he: { name: 'לונדון', region: 'אנגליה' },
  },
};

export const ALL_KINDS_AT_DEFAULTS = {
  shacharit: 0,
  mincha: 10,
  maariv: 0,
  candles: 30,
  havdalah: 0,
};

export function getDay(
  place: Place,
  date: string,
  settings: Partial<CalendarSettings> = {},
): CalendarDay {
  const defaults = getDefaultCalendarSettings(place.isIsrael);
  return computeCalendarDay(place, { ...defaults, ...settings }, date);
}

export function createPlan(
  place: Place,
  isoNow: string,
  offsetMinutesByKind: Parameters<typeof createPreferences>[0],
  isMinchaBeforeSunset = false,
): PlannedNotification[] {
  return planNotifications({
    place,
    settings: getDefaultCalendarSettings(place.isIsrael),
    preferences: { ...createPreferences(offsetMinutesByKind), isMinchaBeforeSunset },
    now: Date.parse(isoNow),
  });
}

/** Returns `instant` as `YYYY-MM-DD HH:mm` on the clocks of `place`. */
export function toLocalTime(instant: Instant | null | undefined, place: Place): string | null {
  if (instant === null || instant === undefined) {
    return null;
  }
  const wallClock = new Date(instant + getUtcOffsetMinutes(instant, place.timezone) * MINUTE_MS);
  return wallClock.toISOString().slice(0, 16).replace('T', ' ');
}

export function createRequest(
  fields: Pick<NotificationRequest, 'id' | 'fireAt'> & Partial<NotificationRequest>,
): NotificationRequest {
  return {
    kind: 'mincha',
    title: 'Mincha from 13:29',
    body: 'Thursday in Paris',
    targetDate: '2027-02-04',
    isSilent: false,
    isTimeSensitive: false,
    channelId: 'prayers',
    channelName: 'Prayers',
    isExact: true,
    deviceTimezone: 'Europe/Paris',
    ...fields,
  };
}

const preferenceArbitrary = fc.record({
  isEnabled: fc.boolean(),
  offsetMinutes: fc.integer({ min: 0, max: 120 }),
});

/** Each city's longitude and timezone, at its own latitude or at any inhabited one. */
const placeArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.values(CITIES)),
    fc.option(fc.integer({ min: -700, max: 800 }), { freq: 2 }),
  )
  .map(([city, tenths]) => ({ ...city, lat: tenths === null ? city.lat : tenths / 10 }));

export const planInputArbitrary: fc.Arbitrary<PlanInput> = fc.record({
  place: placeArbitrary,
  settings: fc.record({
    lightingOffsetMinutes: fc.integer({ min: 15, max: 40 }),
    hasSecondFestivalDay: fc.boolean(),
  }),
  preferences: fc.record({
    shacharit: preferenceArbitrary,
    mincha: preferenceArbitrary,
    maariv: preferenceArbitrary,
    candles: preferenceArbitrary,
    havdalah: preferenceArbitrary,
    isMinchaBeforeSunset: fc.boolean(),
  }),
  now: fc.noBias(fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2050, 0, 1) })),
});

export const PROPERTY_OPTIONS = { seed: 5787, numRuns: 100 };
