import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { joinPhrases } from '../../i18n/observanceText';
import { listObservanceRows, type ObservanceRow } from './observanceRows';
import { describeAdjacentDate } from './timeText';

/** With less room than this at the normal text size, the time moves below the title. */
const MIN_TITLE_WIDTH = 104;

export function ObservanceList({ day, calendar }: { day: CalendarDay; calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const { fontScale } = useWindowDimensions();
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
        <View key={row.title} accessible>
          <View className="flex-row items-center gap-3">
            <Icon icon={row.icon} color="accent" />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
              <AppText
                variant="bodyStrong"
                className="shrink grow"
                style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}
              >
                {row.title}
              </AppText>
              {typeof row.at === 'number' && (
                <AppText variant="heading" color="accent">
                  {formatter.formatTime(row.at)}
                </AppText>
              )}
            </View>
          </View>
          <AppText variant="caption" color="textMuted" className="ps-8">
            {formatSubtitle(row)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
