import type { Place } from '../place';
import type { CalendarDay } from './calendarDay';
import { addDays, type CivilDate } from './civilDate';
import { computeCalendarRange } from './computeCalendarDays';
import { MINUTE_MS, type Instant } from './instant';
import type { CalendarSettings } from './settings';

/** Two festival days next to Shabbat. */
const MAX_REST_DAY_COUNT = 3;

/** Consecutive days of Shabbat and Yom Tov, as the interval [start, end). */
export interface RestPeriod {
  eve: CalendarDay;
  restDays: CalendarDay[];
  lastDay: CalendarDay;
  /** The first candle lighting, or solar noon on an eve without a sunset. */
  start: Instant;
  /** The final havdalah, or solar midnight after a last day without a sunset. */
  end: Instant;
}

export interface Schedule {
  /** Yesterday, whose evening may not be over, followed by the requested days. */
  days: CalendarDay[];
  /** Includes every period that overlaps `days`, whole and in order. */
  restPeriods: RestPeriod[];
}

function createRestPeriod(
  eve: CalendarDay,
  restDays: CalendarDay[],
  lastDay: CalendarDay,
): RestPeriod {
  const { sunset, nightfall, midnight } = lastDay.times;
  return {
    eve,
    restDays,
    lastDay,
    start: eve.candleLighting?.at ?? eve.times.midday,
    // `midnight` is rounded down, and the end of a period is rounded up.
    end: sunset === null || nightfall === null ? midnight + MINUTE_MS : nightfall,
  };
}

/** Returns the periods whose eve and last day are both in `days`. */
function findRestPeriods(days: CalendarDay[]): RestPeriod[] {
  const periods: RestPeriod[] = [];
  let eve: CalendarDay | null = null;
  let restDays: CalendarDay[] = [];
  for (const day of days) {
    if (!day.isRestDay) {
      eve = day;
      restDays = [];
      continue;
    }
    restDays.push(day);
    if (eve && day.havdalah) {
      periods.push(createRestPeriod(eve, restDays, day));
    }
  }
  return periods;
}

/** Computes yesterday and `dayCount` days from `today`, with their rest periods. */
export function computeSchedule(
  place: Place,
  settings: CalendarSettings,
  today: CivilDate,
  dayCount: number,
): Schedule {
  const paddedDays = computeCalendarRange(
    place,
    settings,
    addDays(today, -1 - MAX_REST_DAY_COUNT),
    1 + dayCount + 2 * MAX_REST_DAY_COUNT,
  );
  return {
    days: paddedDays.slice(MAX_REST_DAY_COUNT, -MAX_REST_DAY_COUNT),
    restPeriods: findRestPeriods(paddedDays),
  };
}

export function findRestPeriodAt(periods: RestPeriod[], instant: Instant): RestPeriod | undefined {
  return periods.find(period => period.start <= instant && instant < period.end);
}
