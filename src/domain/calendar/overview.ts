/** What is current and what comes next, at one instant. */
import type { CalendarDay } from './calendarDay';
import { listDates, type CivilDate } from './civilDate';
import type { CalendarEvent, EventId } from './events';
import { getHebrewDay, type HebrewDate } from './hebrewCalendar';
import type { Instant } from './instant';
import type { RestPeriod, Schedule } from './restPeriods';

/** A candle lighting or the havdalah of a rest period. */
export interface RestPeriodTime {
  kind: 'candles' | 'havdalah';
  day: CalendarDay;
  at: Instant | null;
}

export interface UpcomingFestival {
  date: CivilDate;
  event: CalendarEvent;
}

const FESTIVAL_IDS = new Set<EventId>([
  'roshHashanah',
  'yomKippur',
  'sukkot',
  'simchatTorah',
  'chanukah',
  'tuBishvat',
  'purim',
  'pesach',
  'lagBaomer',
  'shavuot',
  'tishaBeav',
]);

/**
 * Returns the Hebrew date at `now`, which advances at nightfall, or at solar midnight where there
 * is no nightfall. `schedule` must include tomorrow.
 */
export function getCurrentHebrewDate(schedule: Schedule, now: Instant): HebrewDate {
  return schedule.days.find(({ times }) => now < (times.nightfall ?? times.midnight))!.hebrewDate;
}

/** Returns the period in progress at `now`, or else the next one. `schedule` must span a week. */
export function getNextRestPeriod(schedule: Schedule, now: Instant): RestPeriod {
  return schedule.restPeriods.find(period => now < period.end)!;
}

/** Returns every candle lighting of `period`, followed by its havdalah. */
export function listRestPeriodTimes({ eve, restDays }: RestPeriod): RestPeriodTime[] {
  return [eve, ...restDays].map(day =>
    day.candleLighting
      ? { kind: 'candles', day, at: day.candleLighting.at }
      : { kind: 'havdalah', day, at: day.havdalah?.at ?? null },
  );
}

/**
 * Returns the time of `period` that matters at `now`. A lighting before sunset stays current until
 * sunset, for those who are late, and one after nightfall stays current until solar midnight.
 */
export function getNextRestPeriodTime(period: RestPeriod, now: Instant): RestPeriodTime {
  const times = listRestPeriodTimes(period);
  const isCurrent = ({ day }: RestPeriodTime): boolean => {
    const deadline = day.candleLighting?.rule === 'afterNightfall' ? null : day.times.sunset;
    return now < (deadline ?? day.times.midnight);
  };
  return times.find(isCurrent) ?? times[times.length - 1]!;
}

/** Returns the first date of each major festival within `dayCount` days from `today`. */
export function listUpcomingFestivals(
  today: CivilDate,
  dayCount: number,
  hasSecondFestivalDay: boolean,
): UpcomingFestival[] {
  const festivalById = new Map<EventId, UpcomingFestival>();
  for (const date of listDates(today, dayCount)) {
    for (const event of getHebrewDay(date, hasSecondFestivalDay).events) {
      if (FESTIVAL_IDS.has(event.id) && !festivalById.has(event.id)) {
        festivalById.set(event.id, { date, event });
      }
    }
  }
  return [...festivalById.values()];
}
