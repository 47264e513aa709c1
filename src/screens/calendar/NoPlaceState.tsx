import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function NoPlaceState() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MapPin}
      title={t('noPlace.title')}
      message={t('noPlace.message')}
      action={{ label: t('noPlace.action'), onPress: () => navigation.navigate('Location') }}
    />
  );
}
