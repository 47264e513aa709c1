/** The wording of candle lighting and havdalah, shared by screens, notifications and sharing. */
import type { CalendarDay } from '../domain/calendar/calendarDay';
import { Weekday, type CivilDate } from '../domain/calendar/civilDate';
import type { RestPeriodTime } from '../domain/calendar/overview';
import type { Language } from '../domain/language';
import { getI18n } from './i18n';
import type { TimeFormatter } from './timeFormatter';

export function joinPhrases(phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** "Candle lighting", "Havdalah", or "Shabbat ends" when a fast postpones havdalah. */
export function formatObservanceName(day: CalendarDay, language: Language): string {
  const t = getI18n(language).getFixedT(null, 'calendar');
  if (day.candleLighting) {
    return t('candles.title');
  }
  return t(day.havdalah?.isPostponedByFast ? 'havdalah.shabbatEnds' : 'havdalah.title');
}

/** "17:36", or "after 20:25" for a lighting that must not be early. */
export function formatObservanceTime(
  { day, at }: Pick<RestPeriodTime, 'day' | 'at'>,
  { language, formatTime }: TimeFormatter,
): string {
  return at !== null && day.candleLighting?.rule === 'afterNightfall'
    ? getI18n(language).t('calendar:candles.after', { time: formatTime(at) })
    : formatTime(at);
}

/** The date of the clock time, which in the far north can be past midnight. */
export function getObservanceDate(
  { day, at }: RestPeriodTime,
  formatter: TimeFormatter,
): CivilDate {
  return at === null ? day.date : formatter.getDate(at);
}

/** Returns what a person must know, besides the time, to light or make havdalah on `day`. */
export function listObservanceCautions(day: CalendarDay, language: Language): string[] {
  const t = getI18n(language).getFixedT(null, 'calendar');
  const { candleLighting, havdalah, times } = day;
  const isAtNightfall = havdalah !== null || candleLighting?.rule === 'afterNightfall';
  return [
    (candleLighting ?? havdalah)?.at === null && t('time.askRabbi'),
    isAtNightfall && times.isNightfallAtMidnight && t('time.solarMidnight'),
    candleLighting?.isFromExistingFlame && t('candles.existingFlame'),
    havdalah?.isPostponedByFast && t('havdalah.postponed'),
  ].filter(caution => typeof caution === 'string');
}

/** Returns what must be done before the candles of `day` are lit. */
export function listLightingPreparations(day: CalendarDay, language: Language): string[] {
  const t = getI18n(language).getFixedT(null, 'calendar');
  const isChanukahFriday =
    day.chanukahCandleCountTonight !== null && day.weekday === Weekday.Friday;
  return [
    isChanukahFriday && t('chanukah.beforeShabbat'),
    day.needsEruvTavshilin && t('eruv.preparation'),
  ].filter(preparation => typeof preparation === 'string');
}

/** The cautions and the preparations, for a text that has no other line about `day`. */
export function listObservanceNotes(day: CalendarDay, language: Language): string[] {
  return [...listObservanceCautions(day, language), ...listLightingPreparations(day, language)];
}
