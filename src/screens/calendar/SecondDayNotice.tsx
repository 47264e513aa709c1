import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { CalendarDay } from '../../domain/calendar/calendarDay';

/** Names the second-festival-day setting on the day that it decides. */
export function SecondDayNotice({ day, isIsrael }: { day: CalendarDay; isIsrael: boolean }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  if (!day.isSecondFestivalDay) {
    return null;
  }
  const notKeptMessage = t(isIsrael ? 'secondDay.notKeptInIsrael' : 'secondDay.notKept');
  return (
    <Notice
      icon={CalendarDays}
      tone="primary"
      title={t('secondDay.title')}
      message={day.isYomTov ? t('secondDay.kept') : notKeptMessage}
      action={{ label: t('secondDay.action'), onPress: () => navigation.navigate('Reminders') }}
    />
  );
}
