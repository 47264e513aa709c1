import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { DayRow } from './DayRow';
import { HighLatitudeNotice } from './HighLatitudeNotice';
import { RestPeriodCard } from './RestPeriodCard';
import { ShareTimesButton } from './ShareTimesButton';
import { TimezoneNotice } from './TimezoneNotice';

export function CalendarScreen() {
  const { t } = useTranslation(['calendar', 'reminders']);
  const navigation = useNavigation();
  const calendar = useCalendar();
  const days = calendar.schedule.days.filter(day => day.date >= calendar.today);

  const header = (
    <TabHeader
      title={t('week.title')}
      caption={<PlaceButton placeName={calendar.place.name} />}
      actions={
        <>
          <ShareTimesButton calendar={calendar} />
          <IconButton
            icon={Bell}
            label={t('reminders:title')}
            onPress={() => navigation.navigate('Reminders')}
          />
        </>
      }
    />
  );
  return (
    <Screen hasTabBar header={header}>
      <TimezoneNotice calendar={calendar} />
      <RestPeriodCard calendar={calendar} />
      <HighLatitudeNotice days={days} />
      <ListGroup>
        {days.map(day => (
          <DayRow key={day.date} day={day} calendar={calendar} />
        ))}
      </ListGroup>
    </Screen>
  );
}

function PlaceButton({ placeName }: { placeName: string }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('week.changeLocation', { place: placeName })}
      onPress={() => navigation.navigate('Location')}
      className="z-10 -mb-[18px] -mt-2 min-h-touch min-w-touch max-w-full flex-row items-center gap-1 self-start pb-[18px] pt-2 active:opacity-70"
    >
      <Icon icon={MapPin} size={14} color="textMuted" />
      <AppText variant="caption" color="textMuted" numberOfLines={1} className="shrink">
        {placeName}
      </AppText>
    </Pressable>
  );
}
