import moment from 'moment';
import 'moment/locale/fr';
import 'moment/locale/he';

import type { Language } from '../domain/language';
import { getI18n } from './i18n';

// Importing a locale also makes it moment's global default.
moment.locale('en');

const DAY_MONTH_FORMATS: Record<Language, string> = {
  en: 'D MMMM',
  fr: 'Do MMMM',
  he: 'D [ב]MMMM',
};

/** "1 February 2027", in the device's timezone. `date` is ISO text or epoch milliseconds. */
export function formatLongDate(date: string | number, language: Language): string {
  return moment(date).locale(language).format(`${DAY_MONTH_FORMATS[language]} YYYY`);
}

/** "Today", "Yesterday", "Monday", "28 January" or "28 January 2026", by distance from `now`. */
export function formatPastDate(date: string | number, now: number, language: Language): string {
  const day = moment(date).locale(language).startOf('day');
  const elapsedDays = moment(now).startOf('day').diff(day, 'days');

  if (elapsedDays <= 1) {
    return getI18n(language).t(elapsedDays === 1 ? 'dates.yesterday' : 'dates.today');
  }
  if (elapsedDays < 7) {
    return day.format(language === 'he' ? '[יום] dddd' : 'dddd');
  }
  return day.isSame(now, 'year')
    ? day.format(DAY_MONTH_FORMATS[language])
    : formatLongDate(date, language);
}
