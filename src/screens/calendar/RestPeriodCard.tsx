import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Candle } from '../../components/Candle';
import { HeroCard } from '../../components/HeroCard';
import {
  getNextRestPeriod,
  getNextRestPeriodTime,
  listRestPeriodTimes,
  type RestPeriodTime,
} from '../../domain/calendar/overview';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { formatRestPeriodName } from '../../i18n/calendarNames';
import { formatObservanceName, joinPhrases } from '../../i18n/observanceText';
import { NO_BREAK_SPACE } from '../../i18n/timeFormatter';

/** Every candle lighting and the havdalah of the current or next Shabbat or festival. */
export function RestPeriodCard({ calendar }: { calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const period = getNextRestPeriod(calendar.schedule, calendar.now);
  const nextDate = getNextRestPeriodTime(period, calendar.now).day.date;
  const caution = joinPhrases([
    period.restDays.some(day => day.candleLighting?.isFromExistingFlame) &&
      t('candles.existingFlameOnFestival'),
    period.lastDay.havdalah?.isPostponedByFast && t('havdalah.postponed'),
  ]);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Day', { date: nextDate })}
      className="active:opacity-90"
    >
      <HeroCard className="flex-row items-end gap-2 px-5">
        <View className="flex-1 gap-1 py-4">
          <AppText variant="overline" color="heroMuted">
            {formatRestPeriodName(period, calendar.formatter.language)}
          </AppText>
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            {listRestPeriodTimes(period).map(time => (
              <TimeColumn
                key={time.day.date}
                time={time}
                isNext={time.day.date === nextDate}
                calendar={calendar}
              />
            ))}
          </View>
          {caution !== '' && (
            <AppText variant="label" color="heroText" className="pt-1">
              {caution}
            </AppText>
          )}
        </View>
        <View className="-mb-1 flex-row gap-3">
          <Candle height={84} />
          <Candle height={84} />
        </View>
      </HeroCard>
    </Pressable>
  );
}

interface TimeColumnProps {
  time: RestPeriodTime;
  isNext: boolean;
  calendar: Calendar;
}

function TimeColumn({ time: { kind, day, at }, isNext, calendar }: TimeColumnProps) {
  const { t } = useTranslation('calendar');
  const { language, formatTime, formatDate, getDate } = calendar.formatter;
  const isAfterNightfall = day.candleLighting?.rule === 'afterNightfall';
  const name = kind === 'candles' ? t('candles.short') : formatObservanceName(day, language);
  // The weekday is that of the clock time, which in the far north can be past midnight.
  const weekday = formatDate(at === null ? day.date : getDate(at), 'shortWeekday');
  const isAtMidnight = (isAfterNightfall || kind === 'havdalah') && day.times.isNightfallAtMidnight;
  const [digits, dayPeriod] = formatTime(at).split(NO_BREAK_SPACE);
  const color = isNext ? 'heroHighlight' : 'heroText';

  return (
    <View className="min-w-20 max-w-full">
      <AppText variant="title" color={color}>
        {digits}
        {dayPeriod && (
          <AppText variant="captionStrong" color={color}>
            {NO_BREAK_SPACE + dayPeriod}
          </AppText>
        )}
      </AppText>
      <AppText variant="caption" color="heroMuted">
        {`${name}, ${weekday}`}
      </AppText>
      {(isAfterNightfall || isAtMidnight) && (
        <AppText variant="label" color="heroText">
          {t(isAtMidnight ? 'time.solarMidnight' : 'candles.shortAfterNightfall')}
        </AppText>
      )}
    </View>
  );
}
