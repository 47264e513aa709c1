import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useDescribeError } from '../hooks/useDescribeError';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus' | 'refetch'>;
  offlineMessage: string;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query, offlineMessage }: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const describeError = useDescribeError();

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('states.notOnPhone')}
        message={offlineMessage}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={describeError(query.error)} onRetry={() => query.refetch()} />;
  }
  return <SkeletonList rowCount={3} />;
}
