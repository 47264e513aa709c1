import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="gap-2 p-4">
            <Skeleton className={index % 2 === 0 ? 'h-4 w-3/5' : 'h-4 w-3/4'} />
            <Skeleton className="h-3 w-2/5" />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
