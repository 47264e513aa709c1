import { useTranslation } from 'react-i18next';

import { getWeekday, Weekday } from '../../domain/calendar/civilDate';
import type en from '../../i18n/locales/en/ask.json';
import { useCalendar } from '../calendar/useCalendar';
import { useSeasonalTopics } from '../calendar/useSeasonalTopics';

type SuggestedFestival = keyof typeof en.suggestions.festivals;

const GENERAL_TOPICS = [
  'mezuzah',
  'blessing',
  'waiting',
  'mourner',
  'tzedakah',
  'talmud',
  'shema',
] as const;

/** Coming festivals first, then Shabbat from Thursday on, then topics that change daily. */
export function useSuggestedQuestions(): string[] {
  const { t } = useTranslation('ask');
  const { festivals } = useSeasonalTopics();
  const weekday = getWeekday(useCalendar().today);
  const topics = [...GENERAL_TOPICS.slice(weekday), ...GENERAL_TOPICS.slice(0, weekday)];
  return [
    ...festivals.map(({ id }) => t(`suggestions.festivals.${id as SuggestedFestival}`)),
    ...(weekday >= Weekday.Thursday ? [t('suggestions.shabbat')] : []),
    ...topics.map(topic => t(`suggestions.general.${topic}`)),
  ];
}
