import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { formatHebrewDayAndMonth } from '../../i18n/calendarNames';
import { joinPhrases } from '../../i18n/observanceText';
import { NO_BREAK_SPACE } from '../../i18n/timeFormatter';
import { listDayBadges } from './dayBadges';

export function DayRow({ day, calendar }: { day: CalendarDay; calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { language, formatDate, formatTime } = calendar.formatter;
  const isToday = day.date === calendar.today;
  const hebrewDate = formatHebrewDayAndMonth(day.hebrewDate, language);
  const badges = listDayBadges(day, calendar);
  const prayerTimes = day.prayers.map(
    ({ name, start }) => `${t(`prayers.${name}`)}${NO_BREAK_SPACE}${formatTime(start)}`,
  );
  const accessibleName = joinPhrases([
    isToday && t('week.today'),
    formatDate(day.date, 'long'),
    hebrewDate,
    ...badges.map(badge => badge.accessibleName ?? badge.label),
    ...prayerTimes,
  ]);

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => navigation.navigate('Day', { date: day.date })}
      className="flex-row items-center gap-2.5 py-2.5 pe-2 ps-3 active:opacity-60"
    >
      <View className={clsx('w-touch items-center rounded-tile py-1', isToday && 'bg-primary')}>
        <AppText variant="micro" color={isToday ? 'onPrimary' : 'textMuted'} className="uppercase">
          {formatDate(day.date, 'shortWeekday')}
        </AppText>
        <AppText variant="heading" color={isToday ? 'onPrimary' : 'text'} className="-mt-0.5">
          {Number(day.date.slice(-2))}
        </AppText>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <AppText variant="bodyStrong" className="pe-0.5">
            {hebrewDate}
          </AppText>
          {badges.map(({ label, tone, icon }, index) => (
            <Badge key={index} label={label} tone={tone} icon={icon} />
          ))}
        </View>
        <AppText variant="label" face="regular" color="textMuted">
          {joinPhrases(prayerTimes)}
        </AppText>
      </View>
    </Pressable>
  );
}
