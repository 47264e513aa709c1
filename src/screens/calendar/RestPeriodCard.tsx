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
import { NO_BREAK_SPACE } from '../../domain/characters';
import type { Calendar } from '../../hooks/calendar/useCalendar';
import { formatRestPeriodName } from '../../i18n/calendarNames';
import {
  formatObservanceName,
  getObservanceDate,
  listLightingPreparations,
} from '../../i18n/observanceText';

/** The remaining candle lightings and the havdalah of the current or next Shabbat or festival. */
export function RestPeriodCard({ calendar }: { calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { schedule, now, today, formatter } = calendar;
  const period = getNextRestPeriod(schedule, now);
  const nextDate = getNextRestPeriodTime(period, now).day.date;
  // Beside the list of the coming week, last Friday's time would read as next Friday's.
  const times = listRestPeriodTimes(period).filter(
    ({ day }) => day.date >= today || day.date >= nextDate,
  );
  const fastStart = times.find(({ day }) => day.fastTonight)?.day.fastTonight?.start;
  const cautions = [
    ...times.flatMap(({ day }) => listLightingPreparations(day, formatter.language)),
    times.some(({ day }) => day.candleLighting?.isFromExistingFlame) &&
      t('candles.existingFlameOnFestival'),
    fastStart &&
      t('fast.startsOn', {
        time: formatter.formatTime(fastStart),
        weekday: formatter.formatDate(formatter.getDate(fastStart), 'weekday'),
      }),
    period.lastDay.havdalah?.isPostponedByFast && t('havdalah.postponed'),
  ].filter(caution => typeof caution === 'string');

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Day', { date: nextDate })}
      className="active:opacity-90"
    >
      <HeroCard className="flex-row items-end gap-2 px-5">
        <View className="flex-1 gap-1 py-4">
          <AppText variant="overline" color="heroMuted">
            {formatRestPeriodName(period, formatter.language)}
          </AppText>
          <View className="flex-row flex-wrap gap-x-3 gap-y-2">
            {times.map(time => (
              <TimeColumn
                key={time.day.date}
                time={time}
                isNext={time.day.date === nextDate}
                calendar={calendar}
              />
            ))}
          </View>
          {cautions.map(caution => (
            <AppText key={caution} variant="label" color="heroText" className="pt-1">
              {caution}
            </AppText>
          ))}
        </View>
        <View className="-mb-1 flex-row gap-2">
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

function TimeColumn({ time, isNext, calendar }: TimeColumnProps) {
  const { t } = useTranslation('calendar');
  const { kind, day, at } = time;
  const { language, formatTime, formatDate } = calendar.formatter;
  const isAfterNightfall = day.candleLighting?.rule === 'afterNightfall';
  const name = kind === 'candles' ? t('candles.short') : formatObservanceName(day, language);
  const weekday = formatDate(getObservanceDate(time, calendar.formatter), 'shortWeekday');
  const isAtMidnight = (isAfterNightfall || kind === 'havdalah') && day.times.isNightfallAtMidnight;
  const [digits, dayPeriod] = formatTime(at).split(NO_BREAK_SPACE);
  const color = isNext ? 'heroHighlight' : 'heroText';

  return (
    <View className="min-w-[42%] max-w-full">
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
