import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../contexts/ToastContext';
import type { Place } from '../../domain/place';
import { usePlace } from '../../hooks/places/usePlace';
import type { RootScreenProps } from '../../navigation/routes';
import { LocationPicker } from './LocationPicker';
import { PlaceCard } from './PlaceCard';

export function LocationScreen({ navigation }: RootScreenProps<'Location'>) {
  const { t } = useTranslation('location');
  const showToast = useToast();
  const place = usePlace();

  const closeScreen = ({ name }: Place) => {
    showToast({ message: t('saved', { name }) });
    navigation.goBack();
  };

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <LocationPicker introduction={place && <PlaceCard place={place} />} onSaved={closeScreen} />
    </Screen>
  );
}
