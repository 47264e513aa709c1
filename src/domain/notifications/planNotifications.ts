import type { CalendarDay } from '../calendar/calendarDay';
import { Weekday } from '../calendar/civilDate';
import { DAY_MS, MINUTE_MS, type Instant } from '../calendar/instant';
import {
  computeSchedule,
  findRestPeriodAt,
  type RestPeriod,
  type Schedule,
} from '../calendar/restPeriods';
import type { CalendarSettings } from '../calendar/settings';
import { getDateInTimezone, getNoonInTimezone } from '../calendar/timezone';
import type { Place } from '../place';
import { listEnabledKinds, type NotificationPreferences, type ReminderKind } from './preferences';

/** iOS accepts more pending notifications than this, but delivers only this many. */
export const MAX_PENDING_COUNT = 64;
const PLAN_DAY_COUNT = 90;

/** The least time that the renewal reminder leaves before the last alert. */
const RENEWAL_LEAD_MS = 2 * DAY_MS;

export interface PlannedNotification {
  /** `<kind>-<date>`, so that the same alert has the same id in every plan. */
  id: string;
  kind: ReminderKind | 'renewal';
  day: CalendarDay;
  fireAt: Instant;
  eventAt: Instant;
  isSilent: boolean;
}

export interface PlanInput {
  place: Place;
  settings: CalendarSettings;
  preferences: NotificationPreferences;
  now: Instant;
}

function getEventTime(
  day: CalendarDay,
  kind: ReminderKind,
  preferences: NotificationPreferences,
): Instant | null {
  if (kind === 'candles') {
    return day.candleLighting?.at ?? null;
  }
  if (kind === 'havdalah') {
    return day.havdalah?.at ?? null;
  }
  if (kind === 'mincha' && preferences.isMinchaBeforeSunset) {
    return day.times.sunset;
  }
  return day.prayers.find(prayer => prayer.name === kind)?.start ?? null;
}

function planAlert(
  day: CalendarDay,
  kind: ReminderKind,
  preferences: NotificationPreferences,
  restPeriods: RestPeriod[],
): PlannedNotification | null {
  const eventAt = getEventTime(day, kind, preferences);
  if (eventAt === null) {
    return null;
  }
  const fireAt = eventAt - preferences[kind].offsetMinutes * MINUTE_MS;
  const alert = { id: `${kind}-${day.date}`, kind, day, fireAt, eventAt, isSilent: false };
  const periodAtFiring = findRestPeriodAt(restPeriods, fireAt);

  if (kind === 'candles' || kind === 'havdalah') {
    const opensPeriod = !day.isRestDay;
    return { ...alert, isSilent: periodAtFiring !== undefined && !opensPeriod };
  }
  if (findRestPeriodAt(restPeriods, eventAt)) {
    return null;
  }
  return periodAtFiring ? { ...alert, fireAt: periodAtFiring.end } : alert;
}

/**
 * Plans the reminder to open the app, at noon on the last Monday to Thursday that leaves
 * `RENEWAL_LEAD_MS` before `lastAlert`. Near the poles there may be no such day, or no alert for
 * months; the reminder then takes the last such noon of the schedule.
 */
function planRenewal(
  { days, restPeriods }: Schedule,
  lastAlert: PlannedNotification | undefined,
  { place, now }: PlanInput,
): PlannedNotification {
  const candidates = days
    .filter(day => day.weekday >= Weekday.Monday && day.weekday <= Weekday.Thursday)
    .map(day => ({ day, fireAt: getNoonInTimezone(day.date, place.timezone) }))
    .filter(({ fireAt }) => fireAt > now && !findRestPeriodAt(restPeriods, fireAt))
    .reverse();
  const deadline = (lastAlert?.fireAt ?? now) - RENEWAL_LEAD_MS;
  const { day, fireAt } = candidates.find(entry => entry.fireAt <= deadline) ?? candidates[0]!;
  const id = `renewal-${day.date}`;
  return { id, kind: 'renewal', day, fireAt, eventAt: fireAt, isSilent: false };
}

function compareByFireTime(first: PlannedNotification, second: PlannedNotification): number {
  return first.fireAt - second.fireAt;
}

/** Returns the nearest future alerts and one renewal reminder, in firing order. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { place, settings, preferences, now } = input;
  const enabledKinds = listEnabledKinds(preferences);
  if (enabledKinds.length === 0) {
    return [];
  }
  const today = getDateInTimezone(now, place.timezone);
  const schedule = computeSchedule(place, settings, today, PLAN_DAY_COUNT);
  const alerts = schedule.days
    .flatMap(day =>
      enabledKinds.flatMap(kind => planAlert(day, kind, preferences, schedule.restPeriods) ?? []),
    )
    .filter(alert => alert.fireAt > now)
    .sort(compareByFireTime)
    .slice(0, MAX_PENDING_COUNT - 1);

  const renewal = planRenewal(schedule, alerts[alerts.length - 1], input);
  return [...alerts, renewal].sort(compareByFireTime);
}
