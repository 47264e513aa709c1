import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../contexts/LanguageContext';
import type { DatasetSummary } from '../../domain/kosher/dataset';
import { formatLongDate } from '../../i18n/dates';

/** "Lists dated …". Lists of different dates give a range, so a new one cannot hide an old one. */
export function useListDates({ lists }: DatasetSummary): string {
  const { t } = useTranslation('scan');
  const language = useLanguage();
  const dates = lists
    .map(list => list.importedOn)
    .sort()
    .map(date => formatLongDate(date, language));
  const [oldest, newest] = [dates[0], dates.at(-1)];
  return oldest === newest
    ? t('dataset.dated', { date: newest })
    : t('dataset.datedRange', { oldest, newest });
}
