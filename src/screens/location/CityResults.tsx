import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/SkeletonList';
import type { Place } from '../../domain/place';
import { usePlaceSearch } from '../../hooks/places/usePlaceSearch';
import { useDescribeError } from '../../hooks/useDescribeError';

interface CityResultsProps {
  query: string;
  onSelect: (place: Place) => void;
  onClear: () => void;
}

export function CityResults({ query, onSelect, onClear }: CityResultsProps) {
  const { t } = useTranslation('location');
  const describeError = useDescribeError();
  const { data: cities, error, refetch } = usePlaceSearch(query);

  if (error) {
    return <ErrorState message={describeError(error)} onRetry={refetch} />;
  }
  if (!cities) {
    return <SkeletonList />;
  }
  if (cities.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{ label: t('search.emptyAction'), onPress: onClear, variant: 'secondary' }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {cities.map(({ district, country, ...city }) => (
          <ListRow
            key={`${city.name},${city.lat},${city.lon}`}
            icon={MapPin}
            title={city.name}
            subtitle={[district, city.region, country].filter(Boolean).join(', ')}
            onPress={() => onSelect({ ...city, source: 'search' })}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('search.credit')}
      </AppText>
    </>
  );
}
