import { getCurrentHebrewDate } from '../../domain/calendar/overview';
import { formatHebrewDate } from '../../i18n/calendarNames';
import { joinPhrases } from '../../i18n/observanceText';
import { capitalizeFirstLetter } from '../../i18n/timeFormatter';
import { useCalendar } from './useCalendar';

/** Returns "Thursday · 27 Sh’vat 5787" at the Place. The Hebrew date advances at nightfall. */
export function useDateCaption(): string {
  const { schedule, now, today, formatter } = useCalendar();
  return joinPhrases([
    capitalizeFirstLetter(formatter.formatDate(today, 'weekday')),
    formatHebrewDate(getCurrentHebrewDate(schedule, now), formatter.language),
  ]);
}
