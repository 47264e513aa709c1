/** Reads cases as JSON from stdin and prints their calendar and notifications. See docs/times.md. */
import { text } from 'node:stream/consumers';

import { z } from 'zod';

import type { CalendarDay } from '../src/domain/calendar/calendarDay';
import { computeCalendarDays } from '../src/domain/calendar/computeCalendarDays';
import type { Instant } from '../src/domain/calendar/instant';
import { getDefaultCalendarSettings } from '../src/domain/calendar/settings';
import { isKnownTimezone } from '../src/domain/calendar/timezone';
import { planNotifications } from '../src/domain/notifications/planNotifications';
import {
  createPreferences,
  MAX_OFFSET_MINUTES,
  REMINDER_KINDS,
} from '../src/domain/notifications/preferences';
import type { Place } from '../src/domain/place';
import { followsIsraelSchedule } from '../src/domain/places/israelSchedule';
import { formatEventName } from '../src/i18n/calendarNames';

const caseSchema = z.object({
  place: z.object({
    name: z.string(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    timezone: z.string().refine(isKnownTimezone, 'Expected an IANA timezone name'),
    countryCode: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'Expected an ISO 3166-1 alpha-2 code'),
  }),
  now: z.union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    {
      error: 'Expected an ISO 8601 instant with Z or a UTC offset',
    },
  ),
  offsetMinutesByKind: z
    .partialRecord(z.enum(REMINDER_KINDS), z.int().min(0).max(MAX_OFFSET_MINUTES))
    .default({}),
});

function toIsoString(instant: Instant | null | undefined): string | null {
  return instant === null || instant === undefined ? null : new Date(instant).toISOString();
}

function serializeDay(day: CalendarDay): object {
  return {
    date: day.date,
    hebrewDate: `${day.hebrewDate.day} ${day.hebrewDate.month} ${day.hebrewDate.year}`,
    events: day.events.map(event => ({ type: event.type, name: formatEventName(event, 'en') })),
    candleLighting: toIsoString(day.candleLighting?.at),
    havdalah: toIsoString(day.havdalah?.at),
    prayers: day.prayers.map(({ name, start, end }) => ({
      name,
      start: toIsoString(start),
      end: toIsoString(end),
    })),
  };
}

function inspectCase(input: z.infer<typeof caseSchema>): object {
  const isIsrael = followsIsraelSchedule(input.place);
  const place: Place = { ...input.place, region: null, isIsrael, source: 'search' };
  const settings = getDefaultCalendarSettings(isIsrael);
  const preferences = createPreferences(input.offsetMinutesByKind);
  const now = Date.parse(input.now);
  return {
    days: computeCalendarDays(place, settings, now).map(serializeDay),
    notifications: planNotifications({ place, settings, preferences, now }).map(planned => ({
      id: planned.id,
      kind: planned.kind,
      fireAt: toIsoString(planned.fireAt),
      eventAt: toIsoString(planned.eventAt),
    })),
  };
}

async function main(): Promise<void> {
  const cases = z.array(caseSchema).parse(JSON.parse(await text(process.stdin)));
  console.log(JSON.stringify(cases.map(inspectCase), null, 2));
}

main().catch((error: Error) => {
  const reason = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  console.error(`inspect:schedule: invalid input\n${reason}`);
  process.exitCode = 1;
});
