import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import type { CalendarDay } from '../../domain/calendar/calendarDay';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { formatHebrewDayAndMonth, formatParashah } from '../../i18n/calendarNames';
import { joinPhrases } from '../../i18n/observanceText';
import { listDayBadges } from './dayBadges';
import { formatPrayerStart } from './timeText';

export function DayRow({ day, calendar }: { day: CalendarDay; calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { language, formatDate } = calendar.formatter;
  const isToday = day.date === calendar.today;
  const hebrewDate = formatHebrewDayAndMonth(day.hebrewDate, language);
  const badges = listDayBadges(day, calendar.formatter);
  const { omerCountTonight, chanukahCandleCountTonight: candleCount } = day;
  const isSecondDaySkipped = day.isSecondFestivalDay && !day.isYomTov && !calendar.place.isIsrael;
  const notes = joinPhrases([
    day.parashah.length > 0 &&
      t('names.parashah', { name: formatParashah(day.parashah, language) }),
    isSecondDaySkipped && t('secondDay.notKeptShort'),
    day.needsEruvTavshilin && t('eruv.title'),
    candleCount !== null && t('chanukah.tonight', { count: candleCount }),
    omerCountTonight !== null && t('omer.tonight', { day: omerCountTonight }),
  ]);
  const prayerTimes = day.prayers.map(
    ({ name, start }) =>
      `${t(`prayers.${name}`)} ${formatPrayerStart(day, start, calendar.formatter)}`,
  );
  const accessibleName = joinPhrases([
    isToday && t('week.today'),
    formatDate(day.date, 'long'),
    hebrewDate,
    ...badges.map(badge => badge.accessibleName ?? badge.label),
    notes,
    ...prayerTimes,
  ]);

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => navigation.navigate('Day', { date: day.date })}
      className="flex-row items-start gap-2.5 py-2.5 pe-2 ps-3 active:opacity-60"
    >
      <View className={clsx('w-touch items-center rounded-tile py-1', isToday && 'bg-primary')}>
        <AppText variant="micro" color={isToday ? 'onPrimary' : 'textMuted'} className="uppercase">
          {formatDate(day.date, 'shortWeekday')}
        </AppText>
        <AppText variant="headerTitle" color={isToday ? 'onPrimary' : 'text'} className="-mt-0.5">
          {Number(day.date.slice(-2))}
        </AppText>
      </View>
      <View className="min-h-touch flex-1 justify-center gap-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <AppText variant="bodyStrong" className="pe-0.5">
            {hebrewDate}
          </AppText>
          {badges.map(({ label, tone, icon }, index) => (
            <Badge key={index} label={label} tone={tone} icon={icon} />
          ))}
        </View>
        {notes !== '' && (
          <AppText variant="label" face="medium">
            {notes}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-x-2.5">
          {prayerTimes.map(text => (
            <AppText key={text} variant="label" face="regular" color="textMuted">
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </Pressable>
  );
}
