import moment, { type Moment } from 'moment';
import 'moment/locale/fr';
import 'moment/locale/he';

import type { Language } from '../domain/language';
import { getI18n } from './i18n';

// Importing a locale also makes it moment's global default.
moment.locale('en');

const DATE_PATTERNS = {
  weekday: { en: 'dddd', fr: 'dddd', he: '[יום] dddd' },
  // Hebrew abbreviates a weekday to one letter, which would read as a day of the Hebrew month.
  shortWeekday: { en: 'ddd', fr: 'ddd', he: 'dddd' },
  dayAndMonth: { en: 'D MMMM', fr: 'Do MMMM', he: 'D [ב]MMMM' },
  withYear: { en: 'D MMMM YYYY', fr: 'Do MMMM YYYY', he: 'D [ב]MMMM YYYY' },
  short: { en: 'ddd D MMM', fr: 'ddd Do MMM', he: '[יום] dddd, D [ב]MMMM' },
  long: { en: 'dddd, D MMMM', fr: 'dddd Do MMMM', he: '[יום] dddd, D [ב]MMMM' },
  // The long style, with no line break between the day and the month.
  title: { en: 'dddd, D\u00a0MMMM', fr: 'dddd Do\u00a0MMMM', he: '[יום] dddd, D\u00a0[ב]MMMM' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatMoment(date: Moment, style: DateStyle, language: Language): string {
  return date.clone().locale(language).format(DATE_PATTERNS[style][language]);
}

/** "1 February 2027", in the device's timezone. `date` is ISO text or epoch milliseconds. */
export function formatLongDate(date: string | number, language: Language): string {
  return formatMoment(moment(date), 'withYear', language);
}

/** "Today", "Yesterday", "Monday", "28 January" or "28 January 2026", by distance from `now`. */
export function formatPastDate(date: string | number, now: number, language: Language): string {
  const day = moment(date).startOf('day');
  const elapsedDays = moment(now).startOf('day').diff(day, 'days');

  if (elapsedDays <= 1) {
    return getI18n(language).t(elapsedDays === 1 ? 'dates.yesterday' : 'dates.today');
  }
  if (elapsedDays < 7) {
    return formatMoment(day, 'weekday', language);
  }
  return formatMoment(day, day.isSame(now, 'year') ? 'dayAndMonth' : 'withYear', language);
}
