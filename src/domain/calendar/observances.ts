/** The rules that combine the Hebrew calendar with the times of a day and its neighbours. */
import type { CalendarDay, CandleLighting, ChametzDeadline, Fast, Havdalah } from './calendarDay';
import { Weekday } from './civilDate';
import { computeLightingBeforeSunset, getProportionalHour, type DayTimes } from './dayTimes';
import { hasEvent } from './events';
import type { HebrewDay } from './hebrewCalendar';
import { floorToMinute } from './instant';
import type { SolarTimes } from './solarTimes';

/** A Hebrew day with its civil weekday. */
export interface DayStatus extends HebrewDay {
  weekday: number;
  isRestDay: boolean;
}

export function getCandleLighting(
  today: DayStatus,
  tomorrow: DayStatus,
  times: DayTimes,
  offsetMinutes: number,
): CandleLighting | null {
  if (!tomorrow.isRestDay) {
    return null;
  }
  const isFromExistingFlame = today.isRestDay;
  // No fire is lit on Shabbat, so a Friday's lighting precedes sunset even on Yom Tov.
  if (today.isRestDay && today.weekday !== Weekday.Friday) {
    return { at: times.nightfall, rule: 'afterNightfall', isFromExistingFlame };
  }
  const { at, isAtPlag } = computeLightingBeforeSunset(times, offsetMinutes);
  return { at, rule: isAtPlag ? 'atPlag' : 'beforeSunset', isFromExistingFlame };
}

export function getHavdalah(
  today: DayStatus,
  tomorrow: DayStatus,
  times: DayTimes,
): Havdalah | null {
  if (!today.isRestDay || tomorrow.isRestDay) {
    return null;
  }
  return { at: times.nightfall, isPostponedByFast: hasEvent(tomorrow.events, 'tishaBeav') };
}

export function getFastTonight(
  tomorrow: DayStatus,
  times: DayTimes,
  candleLighting: CandleLighting | null,
): CalendarDay['fastTonight'] {
  if (hasEvent(tomorrow.events, 'yomKippur')) {
    return { start: candleLighting?.at ?? null };
  }
  return hasEvent(tomorrow.events, 'tishaBeav') ? { start: times.sunset } : null;
}

export function getFast(
  today: DayStatus,
  times: DayTimes,
  yesterday: CalendarDay | undefined,
): Fast | null {
  if (!today.events.some(event => event.type === 'fast')) {
    return null;
  }
  const eveningStart = yesterday?.fastTonight;
  return {
    start: eveningStart ? eveningStart.start : times.dawn,
    end: times.nightfall,
    startsOnPreviousEvening: Boolean(eveningStart),
    isForFirstbornOnly: hasEvent(today.events, 'taanitBechorot'),
    isFollowedByHavdalah: yesterday?.havdalah?.isPostponedByFast ?? false,
  };
}

export function listChametzDeadlines(
  today: DayStatus,
  tomorrow: DayStatus,
  solar: SolarTimes,
): ChametzDeadline[] {
  const createDeadline = (action: ChametzDeadline['action'], hour: number): ChametzDeadline => ({
    action,
    hour,
    at: floorToMinute(getProportionalHour(solar, hour)),
  });
  // When Erev Pesach is Shabbat, chametz is burned on Friday and the rest is nullified on Shabbat.
  if (hasEvent(today.events, 'erevPesach')) {
    return [createDeadline('eat', 4), createDeadline(today.isRestDay ? 'nullify' : 'burn', 5)];
  }
  const isBurnedEarly = hasEvent(tomorrow.events, 'erevPesach') && tomorrow.isRestDay;
  return isBurnedEarly ? [createDeadline('burn', 5)] : [];
}

/** An eruv tavshilin is set aside on the last weekday before a Yom Tov that includes Friday. */
export function needsEruvTavshilin(
  today: DayStatus,
  tomorrow: DayStatus,
  dayAfterTomorrow: DayStatus,
): boolean {
  if (today.isRestDay || !tomorrow.isYomTov) {
    return false;
  }
  return (
    today.weekday === Weekday.Thursday ||
    (today.weekday === Weekday.Wednesday && dayAfterTomorrow.isYomTov)
  );
}
