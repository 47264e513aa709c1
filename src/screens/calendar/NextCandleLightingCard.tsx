import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { getNextRestPeriod, getNextRestPeriodTime } from '../../domain/calendar/overview';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { formatRestPeriodName } from '../../i18n/calendarNames';
import {
  formatObservanceName,
  formatObservanceTime,
  joinPhrases,
  listObservanceCautions,
} from '../../i18n/observanceText';
import { KIND_ICONS } from './icons';

/** The next candle lighting, or havdalah during Shabbat. A tap opens its day. */
export function NextCandleLightingCard() {
  const navigation = useNavigation();
  const { place, schedule, now, today, formatter } = useCalendar();
  const { language } = formatter;
  const period = getNextRestPeriod(schedule, now);
  const time = getNextRestPeriodTime(period, now);
  const date = time.at === null ? time.day.date : formatter.getDate(time.at);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Day', { date: time.day.date })}
      className="active:opacity-90"
    >
      <HeroCard className="flex-row items-center gap-3 px-4 py-3.5">
        <Icon icon={KIND_ICONS[time.kind].icon} color="heroHighlight" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <View className="grow basis-36">
            <AppText variant="bodyStrong" color="heroText">
              {`${formatObservanceName(time.day, language)} ${formatter.formatRelativeDate(date, today)}`}
            </AppText>
            <AppText variant="caption" color="heroMuted">
              {joinPhrases([
                place.name,
                formatRestPeriodName(period, language),
                ...listObservanceCautions(time.day, language),
              ])}
            </AppText>
          </View>
          <AppText variant="heading" color="heroHighlight">
            {formatObservanceTime(time, formatter)}
          </AppText>
        </View>
      </HeroCard>
    </Pressable>
  );
}
