import type { Place } from '../place';
import type { CalendarDay } from './calendarDay';
import { addDays, getWeekday, listDates, Weekday, type CivilDate } from './civilDate';
import { computeDayTimes, computePrayerWindows } from './dayTimes';
import { getHebrewDay, getParashah } from './hebrewCalendar';
import type { Instant } from './instant';
import {
  getCandleLighting,
  getFast,
  getFastTonight,
  getHavdalah,
  listChametzDeadlines,
  needsEruvTavshilin,
  type DayStatus,
} from './observances';
import type { CalendarSettings } from './settings';
import { computeSolarTimes } from './solarTimes';
import { getDateInTimezone } from './timezone';

export const WEEK_DAY_COUNT = 7;

function getDayStatus(date: CivilDate, settings: CalendarSettings): DayStatus {
  const hebrewDay = getHebrewDay(date, settings.hasSecondFestivalDay);
  const weekday = getWeekday(date);
  return { ...hebrewDay, weekday, isRestDay: hebrewDay.isYomTov || weekday === Weekday.Saturday };
}

/** Returns `dayCount` consecutive days at `place`, starting at `firstDate`. */
export function computeCalendarRange(
  place: Place,
  settings: CalendarSettings,
  firstDate: CivilDate,
  dayCount: number,
): CalendarDay[] {
  // A day's observances depend on the previous day and on the next two.
  const previousDate = addDays(firstDate, -1);
  const dates = listDates(previousDate, dayCount + 3);
  const statuses = dates.map(date => getDayStatus(date, settings));
  const days: CalendarDay[] = [];

  computeSolarTimes(place, previousDate, dayCount + 1).forEach((solar, index) => {
    const date = dates[index]!;
    const today = statuses[index]!;
    const tomorrow = statuses[index + 1]!;
    const times = computeDayTimes(solar);
    const candleLighting = getCandleLighting(
      today,
      tomorrow,
      times,
      settings.lightingOffsetMinutes,
    );
    days.push({
      ...today,
      date,
      parashah: getParashah(date, place.isIsrael),
      times,
      prayers: computePrayerWindows(solar),
      candleLighting,
      havdalah: getHavdalah(today, tomorrow, times),
      fast: getFast(today, times, days[index - 1]),
      fastTonight: getFastTonight(tomorrow, times, candleLighting),
      omerCountTonight: tomorrow.omerDay,
      chanukahCandleCountTonight:
        tomorrow.events.find(event => event.id === 'chanukah')?.dayNumber ?? null,
      chametzDeadlines: listChametzDeadlines(today, tomorrow, solar),
      needsEruvTavshilin: needsEruvTavshilin(today, tomorrow, statuses[index + 2]!),
    });
  });
  return days.slice(1);
}

export function computeCalendarDay(
  place: Place,
  settings: CalendarSettings,
  date: CivilDate,
): CalendarDay {
  return computeCalendarRange(place, settings, date, 1)[0]!;
}

/** Returns today, which is the date at `now` in the Place's timezone, and the next 6 days. */
export function computeCalendarDays(
  place: Place,
  settings: CalendarSettings,
  now: Instant,
): CalendarDay[] {
  const today = getDateInTimezone(now, place.timezone);
  return computeCalendarRange(place, settings, today, WEEK_DAY_COUNT);
}
