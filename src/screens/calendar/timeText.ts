/** The wording of times that can be missing, or fall on another civil date than their day's. */
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { PrayerWindow } from '../../domain/calendar/dayTimes';
import type { Instant } from '../../domain/calendar/instant';
import { NO_BREAK_SPACE } from '../../domain/characters';
import { getI18n } from '../../i18n/i18n';
import type { TimeFormatter } from '../../i18n/timeFormatter';

/** "17:36", or "Sun 01:22" when `at` is not on the date of `day`. */
export function formatTimeOnDay(
  day: CalendarDay,
  at: Instant | null,
  { language, formatTime, formatDate, getDate }: TimeFormatter,
): string {
  if (at === null) {
    return getI18n(language).t('calendar:time.none');
  }
  const date = getDate(at);
  return date === day.date
    ? formatTime(at)
    : `${formatDate(date, 'shortWeekday')} ${formatTime(at)}`;
}

/** Omits AM and PM, which the prayer's name implies unless `start` is on an adjacent date. */
export function formatPrayerStart(
  day: CalendarDay,
  start: Instant | null,
  formatter: TimeFormatter,
): string {
  if (start !== null && formatter.getDate(start) !== day.date) {
    return formatTimeOnDay(day, start, formatter);
  }
  const [digits = ''] = formatter.formatTime(start).split(NO_BREAK_SPACE);
  return digits;
}

/** "early on Sunday" or "Friday evening", or null when `at` is on the date of `day`. */
export function describeAdjacentDate(
  day: CalendarDay,
  at: Instant,
  { language, formatDate, getDate }: TimeFormatter,
): string | null {
  const date = getDate(at);
  if (date === day.date) {
    return null;
  }
  const t = getI18n(language).getFixedT(null, 'calendar');
  const weekday = formatDate(date, 'weekday');
  return t(date > day.date ? 'time.afterMidnight' : 'time.previousEvening', { weekday });
}

/** "08:16 – 11:28". On the first and the last day of the midnight sun, one end is missing. */
export function formatPrayerWindow(
  { start, end }: PrayerWindow,
  { language, formatTime }: TimeFormatter,
): string {
  const t = getI18n(language).getFixedT(null, 'calendar');
  if (start === null) {
    return end === null ? t('time.none') : t('time.until', { time: formatTime(end) });
  }
  return end === null
    ? t('time.from', { time: formatTime(start) })
    : t('time.range', { start: formatTime(start), end: formatTime(end) });
}
