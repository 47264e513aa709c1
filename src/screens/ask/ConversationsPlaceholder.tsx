import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/SkeletonList';
import { useDescribeError } from '../../hooks/useDescribeError';

/** A compact `QueryPlaceholder`, because the list starts low on the Ask tab. */
export function ConversationsPlaceholder({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation(['ask', 'common']);
  const describeError = useDescribeError();

  if (query.isPaused) {
    return <Footnote icon={WifiOff}>{t('offline.list')}</Footnote>;
  }
  if (query.isError) {
    return (
      <Notice
        icon={CloudAlert}
        tone="danger"
        title={t('conversations.loadFailed')}
        message={describeError(query.error)}
        action={{ label: t('common:actions.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return <SkeletonList rowCount={3} />;
}
