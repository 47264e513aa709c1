import moment from 'moment';

import { addDays, type CivilDate } from '../domain/calendar/civilDate';
import type { Instant } from '../domain/calendar/instant';
import { getDateInTimezone, getUtcOffsetMinutes } from '../domain/calendar/timezone';
import { NO_BREAK_SPACE } from '../domain/characters';
import type { Language } from '../domain/language';
import { formatMoment, type DateStyle } from './dates';
import { getI18n } from './i18n';

const MISSING_TIME = '—';

/** Formats instants on the clocks of one timezone, whatever the device's timezone is. */
export interface TimeFormatter {
  language: Language;
  /** "17:36" or "5:36 PM", and a dash for a time that does not occur. */
  formatTime(instant: Instant | null): string;
  formatDate(date: CivilDate, style: DateStyle): string;
  /** "today", "tomorrow", a weekday within the week, or else a short date. */
  formatRelativeDate(date: CivilDate, today: CivilDate): string;
  getDate(instant: Instant): CivilDate;
}

export function createTimeFormatter(
  language: Language,
  timezone: string,
  is24HourClock: boolean,
): TimeFormatter {
  const t = getI18n(language).getFixedT(null, 'calendar');
  const formatDate: TimeFormatter['formatDate'] = (date, style) =>
    formatMoment(moment.utc(date), style, language);

  return {
    language,
    formatDate,
    getDate: instant => getDateInTimezone(instant, timezone),

    formatTime(instant) {
      if (instant === null) {
        return MISSING_TIME;
      }
      const time = moment.utc(instant).add(getUtcOffsetMinutes(instant, timezone), 'minutes');
      return is24HourClock
        ? time.format('HH:mm')
        : time.format('h:mm') + NO_BREAK_SPACE + t(time.hour() < 12 ? 'time.am' : 'time.pm');
    },

    formatRelativeDate(date, today) {
      if (date === today || date === addDays(today, 1)) {
        return t(date === today ? 'time.today' : 'time.tomorrow');
      }
      return formatDate(date, date < addDays(today, 7) ? 'weekday' : 'short');
    },
  };
}

/** French weekdays are lower case, except at the start of a line. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
