import { DAY_MS } from './instant';

/** A Gregorian date without a timezone, as `YYYY-MM-DD`. */
export type CivilDate = string;

export const Weekday = {
  Sunday: 0,
  Monday: 1,
  Tuesday: 2,
  Wednesday: 3,
  Thursday: 4,
  Friday: 5,
  Saturday: 6,
} as const;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CivilDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CivilDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: CivilDate, dayCount: number): CivilDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function listDates(firstDate: CivilDate, dayCount: number): CivilDate[] {
  const firstEpochDay = toEpochDay(firstDate);
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(firstEpochDay + index));
}

/** Returns a `Weekday` value. */
export function getWeekday(date: CivilDate): number {
  return new Date(date).getUTCDay();
}
