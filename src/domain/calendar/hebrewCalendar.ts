/**
 * The only module that imports @hebcal (GPL-2.0). It imports subpaths because the root of
 * @hebcal/core installs a global Temporal polyfill.
 */
import { flags } from '@hebcal/core/dist/esm/event';
import type { HolidayEvent } from '@hebcal/core/dist/esm/HolidayEvent';
import { getHolidaysOnDate } from '@hebcal/core/dist/esm/holidays';
import { getSedra } from '@hebcal/core/dist/esm/sedra';
import { gematriya, HDate, months } from '@hebcal/hdate';

import { getWeekday, toEpochDay, Weekday, type CivilDate } from './civilDate';
import {
  EVENT_BY_DESCRIPTION,
  hasEvent,
  type CalendarEvent,
  type HebrewMonth,
  type ParashahName,
} from './events';

export interface HebrewDate {
  day: number;
  month: HebrewMonth;
  year: number;
}

/** What the Hebrew calendar says of the daytime of one civil date. */
export interface HebrewDay {
  hebrewDate: HebrewDate;
  events: CalendarEvent[];
  isYomTov: boolean;
  /** Yom Tov only for those who keep the second festival day, whether or not the user does. */
  isSecondFestivalDay: boolean;
  /** The day of the Omer, 1 to 49, which was counted on the previous evening. */
  omerDay: number | null;
}

/** hebcal's day number (Rata Die) of 1970-01-01. */
const EPOCH_RATA_DIE = 719_163;
const OMER_DAY_COUNT = 49;
const CHANUKAH_DAY_COUNT = 8;

function toHDate(date: CivilDate): HDate {
  return new HDate(toEpochDay(date) + EPOCH_RATA_DIE);
}

function hasFlag(holiday: HolidayEvent, flag: number): boolean {
  // eslint-disable-next-line no-bitwise -- hebcal's flags are a bit mask.
  return (holiday.getFlags() & flag) !== 0;
}

/** Returns the position of `hdate`, from 1, in the `dayCount` days that start on `day` `month`. */
function getDayNumber(hdate: HDate, day: number, month: number, dayCount: number): number | null {
  const dayNumber = hdate.abs() - HDate.hebrew2abs(hdate.getFullYear(), month, day) + 1;
  return dayNumber >= 1 && dayNumber <= dayCount ? dayNumber : null;
}

function toCalendarEvents(holiday: HolidayEvent, hdate: HDate): CalendarEvent[] {
  const listedEvent = EVENT_BY_DESCRIPTION[holiday.getDesc()];
  if (listedEvent) {
    return [listedEvent];
  }
  if (hasFlag(holiday, flags.ROSH_CHODESH)) {
    const month = (hdate.getDate() === 30 ? hdate.next() : hdate).getMonthName();
    return [{ type: 'rosh_chodesh', id: 'roshChodesh', month }];
  }
  if (hasFlag(holiday, flags.CHOL_HAMOED)) {
    const isPesach = hdate.getMonth() === months.NISAN;
    return [{ type: 'holiday', id: isPesach ? 'cholHamoedPesach' : 'cholHamoedSukkot' }];
  }
  if (holiday.getDesc() === `Rosh Hashana ${hdate.getFullYear()}`) {
    return [{ type: 'holiday', id: 'roshHashanah', dayNumber: 1 }];
  }
  return [];
}

function listEvents(
  holidays: HolidayEvent[],
  hdate: HDate,
  hasSecondFestivalDay: boolean,
): CalendarEvent[] {
  const events = holidays.flatMap(holiday => toCalendarEvents(holiday, hdate));
  const chanukahDay = getDayNumber(hdate, 25, months.KISLEV, CHANUKAH_DAY_COUNT);
  if (chanukahDay !== null) {
    events.unshift({ type: 'holiday', id: 'chanukah', dayNumber: chanukahDay });
  }
  if (hasEvent(events, 'sheminiAtzeret') && !hasSecondFestivalDay) {
    events.push({ type: 'holiday', id: 'simchatTorah' });
  }
  if (hasEvent(events, 'yomKippur')) {
    events.push({ type: 'fast', id: 'yomKippurFast' });
  }
  if (hdate.getDay() === Weekday.Saturday && !events.some(event => event.type === 'shabbat')) {
    events.unshift({ type: 'shabbat', id: 'shabbat' });
  }
  return events;
}

export function getHebrewDay(date: CivilDate, hasSecondFestivalDay: boolean): HebrewDay {
  const hdate = toHDate(date);
  const allHolidays = getHolidaysOnDate(hdate) ?? [];
  // hebcal's Israel schedule is the schedule without second festival days.
  const holidays = allHolidays.filter(holiday => holiday.observedIn(!hasSecondFestivalDay));
  const yomTovHolidays = allHolidays.filter(holiday => hasFlag(holiday, flags.CHAG));
  return {
    hebrewDate: { day: hdate.getDate(), month: hdate.getMonthName(), year: hdate.getFullYear() },
    events: listEvents(holidays, hdate, hasSecondFestivalDay),
    isYomTov: holidays.some(holiday => hasFlag(holiday, flags.CHAG)),
    isSecondFestivalDay:
      yomTovHolidays.length > 0 && !yomTovHolidays.some(holiday => holiday.observedIn(true)),
    omerDay: getDayNumber(hdate, 16, months.NISAN, OMER_DAY_COUNT),
  };
}

/**
 * Returns the names of the one or two Torah portions read on `date`. The result is empty on a
 * weekday and on a Shabbat that has a festival reading.
 */
export function getParashah(date: CivilDate, isIsrael: boolean): ParashahName[] {
  if (getWeekday(date) !== Weekday.Saturday) {
    return [];
  }
  const hdate = toHDate(date);
  const reading = getSedra(hdate.getFullYear(), isIsrael).lookup(hdate);
  return reading.chag ? [] : (reading.parsha as ParashahName[]);
}

/** Writes a day or a year in Hebrew letters, without the thousands: 28 is כ״ח. */
export function formatHebrewNumeral(value: number): string {
  return gematriya(value);
}
