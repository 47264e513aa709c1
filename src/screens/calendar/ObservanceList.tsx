import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { joinPhrases } from '../../i18n/observanceText';
import { listObservanceRows, type ObservanceRow } from './observanceRows';

export function ObservanceList({ day, calendar }: { day: CalendarDay; calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const { formatTime, formatDate, getDate } = calendar.formatter;
  const rows = listObservanceRows(day, calendar);
  if (rows.length === 0) {
    return null;
  }

  function formatSubtitle({ subtitle, at }: ObservanceRow): string {
    if (at === null) {
      return t('time.askRabbi');
    }
    const date = at === undefined ? day.date : getDate(at);
    const weekday = formatDate(date, 'weekday');
    return joinPhrases([subtitle, date > day.date && t('time.afterMidnight', { weekday })]);
  }

  return (
    <View className="rounded-card bg-accentMuted py-1">
      {rows.map(row => (
        <ListRow
          key={row.title}
          leading={<Icon icon={row.icon} color="accent" />}
          title={row.title}
          subtitle={formatSubtitle(row)}
          value={
            typeof row.at === 'number' && (
              <AppText variant="heading" color="accent">
                {formatTime(row.at)}
              </AppText>
            )
          }
        />
      ))}
    </View>
  );
}
