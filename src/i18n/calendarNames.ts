import type { CalendarEvent, ParashahName } from '../domain/calendar/events';
import { formatHebrewNumeral, type HebrewDate } from '../domain/calendar/hebrewCalendar';
import type { RestPeriod } from '../domain/calendar/restPeriods';
import type { Language } from '../domain/language';
import { getI18n } from './i18n';

function getTranslator(language: Language) {
  return getI18n(language).getFixedT(null, 'calendar');
}

function formatNumeral(value: number, language: Language): string {
  return language === 'he' ? formatHebrewNumeral(value) : String(value);
}

/** "28 Sh’vat", or "כ״ח שבט". */
export function formatHebrewDayAndMonth({ day, month }: HebrewDate, language: Language): string {
  return `${formatNumeral(day, language)} ${getTranslator(language)(`months.${month}`)}`;
}

/** "28 Sh’vat 5787". */
export function formatHebrewDate(date: HebrewDate, language: Language): string {
  return `${formatHebrewDayAndMonth(date, language)} ${formatNumeral(date.year, language)}`;
}

/** "Pesach" or "Rosh Chodesh". */
export function formatShortEventName(event: CalendarEvent, language: Language): string {
  return getTranslator(language)(`events.${event.id}`);
}

/** "Pesach, day 2" or "Rosh Chodesh Adar I". */
export function formatEventName(event: CalendarEvent, language: Language): string {
  const t = getTranslator(language);
  if (event.month) {
    return t('names.roshChodesh', { month: t(`months.${event.month}`) });
  }
  const name = formatShortEventName(event, language);
  return event.dayNumber
    ? t('names.eventDay', { name, day: formatNumeral(event.dayNumber, language) })
    : name;
}

/** "Mishpatim" or "Matot–Masei". */
export function formatParashah(parashah: ParashahName[], language: Language): string {
  return parashah.map(name => getTranslator(language)(`parashot.${name}`)).join('–');
}

/** "Shabbat Mishpatim", "Shavuot" or "Rosh Hashanah · Shabbat Ha’azinu". */
export function formatRestPeriodName({ restDays }: RestPeriod, language: Language): string {
  const t = getTranslator(language);
  const names = restDays.flatMap(day => {
    if (!day.isYomTov && day.parashah.length > 0) {
      return t('names.shabbat', { name: formatParashah(day.parashah, language) });
    }
    // Next to Yom Tov, the name of Chol HaMoed would only repeat the festival's.
    const namesHoliday = day.isYomTov || restDays.length === 1;
    return day.events
      .filter(event => event.type === 'shabbat' || (event.type === 'holiday' && namesHoliday))
      .map(event => formatShortEventName(event, language));
  });
  return [...new Set(names)].join(' · ');
}
