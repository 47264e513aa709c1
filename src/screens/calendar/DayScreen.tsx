import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { computeCalendarDay } from '../../domain/calendar/computeCalendarDays';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { formatEventName, formatParashah } from '../../i18n/calendarNames';
import { capitalizeFirstLetter } from '../../i18n/timeFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { EVENT_TONES } from './dayBadges';
import { HighLatitudeNotice } from './HighLatitudeNotice';
import { MethodRow } from './MethodRow';
import { ObservanceList } from './ObservanceList';
import { PrayerWindowList } from './PrayerWindowList';
import { SecondDayCard } from './SecondDayCard';
import { ShareTimesButton } from './ShareTimesButton';
import { SolarTimeList } from './SolarTimeList';
import { SunCard } from './SunCard';
import { TimezoneNotice } from './TimezoneNotice';

export function DayScreen({ route }: RootScreenProps<'Day'>) {
  const { t } = useTranslation('calendar');
  const { date } = route.params;
  const calendar = useCalendar();
  const { place, settings, formatter } = calendar;
  const { language } = formatter;
  // An old notification can open a date outside the current week.
  const day = useMemo(() => computeCalendarDay(place, settings, date), [place, settings, date]);
  const hasSharedTimes = date >= calendar.today && (day.candleLighting || day.havdalah);

  const header = (
    <ScreenHeader
      title={capitalizeFirstLetter(formatter.formatDate(date, 'title'))}
      actions={hasSharedTimes && <ShareTimesButton calendar={calendar} />}
    />
  );
  return (
    <Screen header={header}>
      <TimezoneNotice calendar={calendar} />
      <SunCard day={day} calendar={calendar} />
      {day.events.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {day.events.map(event => (
            <Badge
              key={event.id}
              label={formatEventName(event, language)}
              tone={EVENT_TONES[event.type]}
            />
          ))}
          {day.parashah.length > 0 && (
            <Badge label={t('names.parashah', { name: formatParashah(day.parashah, language) })} />
          )}
        </View>
      )}
      <ObservanceList day={day} calendar={calendar} />
      <HighLatitudeNotice days={[day]} />
      <SecondDayCard day={day} isIsrael={place.isIsrael} />
      <SectionLabel>{t('day.prayerWindows')}</SectionLabel>
      <PrayerWindowList day={day} calendar={calendar} />
      <SectionLabel>{t('day.otherTimes')}</SectionLabel>
      <SolarTimeList day={day} formatter={formatter} />
      <MethodRow />
      <Footnote>{t('day.footnote', { place: place.name })}</Footnote>
    </Screen>
  );
}
