import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { useDatasetStatus, useRefreshDataset } from '../../hooks/kosher/useKosherDataset';
import { useDescribeError } from '../../hooks/useDescribeError';
import { DamagedDatasetError } from '../../services/kosher/shards';
import { DownloadProgress } from './DownloadProgress';

export function DatasetReadError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation(['scan', 'common']);
  const { progress, error: downloadError } = useDatasetStatus();
  const refreshDataset = useRefreshDataset();
  const describeError = useDescribeError();
  const isDamaged = error instanceof DamagedDatasetError;

  if (progress !== null) {
    return <DownloadProgress title={t('dataset.downloading')} fraction={progress} />;
  }
  return (
    <>
      <Notice
        icon={CircleAlert}
        tone="danger"
        title={t('dataset.unreadable')}
        message={isDamaged ? t('dataset.damaged') : undefined}
        action={{
          label: t('common:actions.retry'),
          onPress: isDamaged ? () => refreshDataset('repair') : onRetry,
        }}
      />
      {isDamaged && downloadError !== null && <FieldError message={describeError(downloadError)} />}
    </>
  );
}
