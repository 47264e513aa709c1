import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { joinPhrases } from '../../i18n/observanceText';
import { listObservanceRows, type ObservanceRow } from './observanceRows';
import { describeAdjacentDate } from './timeText';

export function ObservanceList({ day, calendar }: { day: CalendarDay; calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const { formatter } = calendar;
  const rows = listObservanceRows(day, calendar);
  if (rows.length === 0) {
    return null;
  }

  function formatSubtitle({ subtitle, at }: ObservanceRow): string {
    if (at === null) {
      return t('time.askRabbi');
    }
    return joinPhrases([subtitle, at !== undefined && describeAdjacentDate(day, at, formatter)]);
  }

  return (
    <View className="gap-4 rounded-card bg-accentMuted p-4">
      {rows.map(row => (
        <View key={row.title} accessible className="flex-row items-center gap-3">
          <Icon icon={row.icon} color="accent" />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <AppText variant="bodyStrong" className="shrink">
                {row.title}
              </AppText>
              {typeof row.at === 'number' && (
                <AppText variant="heading" color="accent">
                  {formatter.formatTime(row.at)}
                </AppText>
              )}
            </View>
            <AppText variant="caption" color="textMuted">
              {formatSubtitle(row)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
