import { useNavigation } from '@react-navigation/native';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { getNextRestPeriod, getNextRestPeriodTime } from '../../domain/calendar/overview';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { formatRestPeriodName } from '../../i18n/calendarNames';
import {
  formatObservanceName,
  formatObservanceTime,
  getObservanceDate,
  joinPhrases,
  listObservanceNotes,
} from '../../i18n/observanceText';
import { capitalizeFirstLetter } from '../../i18n/timeFormatter';
import { KIND_ICONS } from './icons';

/** With less room than this at the normal text size, the time moves below the text. */
const MIN_TEXT_WIDTH = 144;

/** The next candle lighting, or havdalah during Shabbat. A tap opens its day. */
export function NextCandleLightingCard() {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { place, schedule, now, today, formatter } = useCalendar();
  const { language } = formatter;
  const period = getNextRestPeriod(schedule, now);
  const time = getNextRestPeriodTime(period, now);
  const date = getObservanceDate(time, formatter);
  const notes = joinPhrases(listObservanceNotes(time.day, language));

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Day', { date: time.day.date })}
      className="active:opacity-90"
    >
      <HeroCard className="flex-row items-center gap-3 px-4 py-3.5">
        <Icon icon={KIND_ICONS[time.kind].icon} color="heroHighlight" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
            <AppText variant="bodyStrong" color="heroText">
              {`${formatObservanceName(time.day, language)} ${formatter.formatRelativeDate(date, today)}`}
            </AppText>
            <AppText variant="caption" color="heroMuted">
              {joinPhrases([place.name, formatRestPeriodName(period, language)])}
            </AppText>
          </View>
          {time.at !== null && (
            <AppText variant="heading" color="heroHighlight">
              {formatObservanceTime(time, formatter)}
            </AppText>
          )}
          {notes !== '' && (
            <AppText variant="label" color="heroText" className="w-full pt-1">
              {capitalizeFirstLetter(notes)}
            </AppText>
          )}
        </View>
      </HeroCard>
    </Pressable>
  );
}
