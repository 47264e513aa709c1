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
  joinPhrases,
  listObservanceCautions,
} from '../../i18n/observanceText';

/** The computed times that accompany an answer about when to light or pray. */
export function TimesCard() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { place, schedule, now, today, formatter } = useCalendar();
  const { language, formatTime, formatDate, getDate } = formatter;
  const period = getNextRestPeriod(schedule, now);
  const { prayers, fast, fastTonight } = schedule.days.find(day => day.date === today)!;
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
            formatDate(time.at === null ? time.day.date : getDate(time.at), 'short'),
            ...listObservanceCautions(time.day, language),
          ])}
          value={formatObservanceTime(time, formatter)}
        />
      ))}
      <AppText role="heading" variant="overline" color="textMuted" className="pt-2">
        {t('timesCard.title', { place: place.name })}
      </AppText>
      {prayers.map(({ name, start, end }) => (
        <TimeLine
          key={name}
          label={t(`prayers.${name}`)}
          value={start === null ? t('time.none') : `${formatTime(start)} – ${formatTime(end)}`}
        />
      ))}
      {fast && !fast.startsOnPreviousEvening && (
        <TimeLine label={t('fast.starts')} detail={fastDetail} value={formatTime(fast.start)} />
      )}
      {fast && <TimeLine label={t('fast.ends')} detail={fastDetail} value={formatTime(fast.end)} />}
      {fastTonight && <TimeLine label={t('fast.starts')} value={formatTime(fastTonight.start)} />}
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
