import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { doClocksDiffer } from '../../domain/calendar/timezone';
import type { Calendar } from '../../hooks/calendar/useCalendar';

/** Appears when the phone's clock shows another time than the Place's. */
export function TimezoneNotice({ calendar: { place, now } }: { calendar: Calendar }) {
  const { t } = useTranslation('calendar');
  const { deviceSettings } = useServices();
  const navigation = useNavigation();
  if (!doClocksDiffer(place.timezone, deviceSettings.getTimezone(), now)) {
    return null;
  }
  return (
    <Notice
      icon={Globe}
      title={t('timezone.title', { place: place.name })}
      message={t('timezone.message')}
      action={{ label: t('timezone.action'), onPress: () => navigation.navigate('Location') }}
    />
  );
}
