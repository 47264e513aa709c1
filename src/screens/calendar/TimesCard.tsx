import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { getNextRestPeriod, listRestPeriodTimes } from '../../domain/calendar/overview';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { formatRestPeriodName } from '../../i18n/calendarNames';
import {
  formatObservanceName,
  formatObservanceTime,
  getObservanceDate,
  joinPhrases,
  listObservanceNotes,
} from '../../i18n/observanceText';
import { formatPrayerWindow, formatTimeOnDay } from './timeText';

/** The computed times that accompany an answer about when to light or pray. */
export function TimesCard() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { place, schedule, now, today, formatter } = useCalendar();
  const { language, formatDate } = formatter;
  const period = getNextRestPeriod(schedule, now);
  const day = schedule.days.find(({ date }) => date === today)!;
  const { prayers, fast, fastTonight } = day;
  const fastDetail = fast?.isForFirstbornOnly ? t('fast.firstbornOnly') : undefined;

  return (
    <View className="gap-1.5 rounded-field bg-background p-3">
      <AppText role="heading" variant="overline" color="textMuted">
        {joinPhrases([formatRestPeriodName(period, language), place.name])}
      </AppText>
      {listRestPeriodTimes(period).map(time => (
        <TimeLine
          key={time.day.date}
          label={formatObservanceName(time.day, language)}
          detail={joinPhrases([
            formatDate(getObservanceDate(time, formatter), 'short'),
            ...listObservanceNotes(time.day, language),
          ])}
          value={formatObservanceTime(time, formatter)}
        />
      ))}
      <AppText role="heading" variant="overline" color="textMuted" className="pt-2">
        {t('timesCard.title', { place: place.name })}
      </AppText>
      {prayers.map(prayer => (
        <TimeLine
          key={prayer.name}
          label={t(`prayers.${prayer.name}`)}
          value={formatPrayerWindow(prayer, formatter)}
        />
      ))}
      {fast && !fast.startsOnPreviousEvening && (
        <TimeLine
          label={t('fast.starts')}
          detail={fastDetail}
          value={formatTimeOnDay(day, fast.start, formatter)}
        />
      )}
      {fast && (
        <TimeLine
          label={t('fast.ends')}
          detail={fastDetail}
          value={formatTimeOnDay(day, fast.end, formatter)}
        />
      )}
      {fastTonight && (
        <TimeLine
          label={t('fast.starts')}
          value={formatTimeOnDay(day, fastTonight.start, formatter)}
        />
      )}
      <Button
        label={t('timesCard.open')}
        variant="tinted"
        isCompact
        className="mt-1"
        onPress={() => navigation.navigate('Day', { date: today })}
      />
    </View>
  );
}

function TimeLine({ label, detail, value }: { label: string; detail?: string; value: string }) {
  return (
    <View accessible>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" className="shrink">
          {label}
        </AppText>
        <AppText variant="captionStrong">{value}</AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="label" face="regular" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}
