import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { formatHebrewDate, formatHebrewDayAndMonth } from '../../i18n/calendarNames';
import { SunArc } from './SunArc';

/** The Hebrew date, and the sun's path from sunrise to sunset. */
export function SunCard({ day, calendar }: { day: CalendarDay; calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const { language, formatTime } = calendar.formatter;
  const { sunrise, sunset } = day.times;

  return (
    <HeroCard className="gap-2 px-5 py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="heading" color="heroText">
          {formatHebrewDate(day.hebrewDate, language)}
        </AppText>
        {language !== 'he' && (
          <AppText aria-hidden variant="heading" color="heroHighlight" language="he">
            {formatHebrewDayAndMonth(day.hebrewDate, 'he')}
          </AppText>
        )}
      </View>
      {sunrise !== null && sunset !== null && (
        <SunArc progress={(calendar.now - sunrise) / (sunset - sunrise)} />
      )}
      <View className="flex-row justify-between gap-3">
        <AppText variant="caption" color="heroMuted" className="shrink">
          {sunrise === null ? t('day.noSunrise') : `${t('times.sunrise')} ${formatTime(sunrise)}`}
        </AppText>
        <AppText variant="caption" color="heroMuted" align="end" className="shrink">
          {sunset === null ? t('day.noSunset') : `${t('times.sunset')} ${formatTime(sunset)}`}
        </AppText>
      </View>
    </HeroCard>
  );
}
