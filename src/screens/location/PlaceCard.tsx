import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import type { Place } from '../../domain/place';
import { formatTimezone } from './formatTimezone';

export function PlaceCard({ place }: { place: Place }) {
  const { t } = useTranslation('location');
  const schedule = t(place.isIsrael ? 'israelSchedule' : 'diasporaSchedule');
  return (
    <HeroCard accessible>
      <View className="gap-1 p-5">
        <View className="flex-row items-center gap-2">
          <Icon icon={MapPin} size={16} color="heroHighlight" />
          <AppText variant="overline" color="heroHighlight" className="flex-1">
            {t('current')}
          </AppText>
        </View>
        <AppText variant="title" color="heroText">
          {place.name}
        </AppText>
        {place.region !== null && <AppText color="heroText">{place.region}</AppText>}
        <AppText variant="caption" color="heroMuted">
          {`${schedule} · ${formatTimezone(place.timezone)}`}
        </AppText>
      </View>
    </HeroCard>
  );
}
