import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { useDatasetStatus, useRefreshDataset } from '../../hooks/kosher/useKosherDataset';
import { DamagedDatasetError } from '../../services/kosher/shards';
import { DownloadProgress } from './DownloadProgress';

export function DatasetReadError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation('scan');
  const { progress } = useDatasetStatus();
  const refreshDataset = useRefreshDataset();

  if (progress !== null) {
    return <DownloadProgress title={t('dataset.downloading')} fraction={progress} />;
  }
  if (error instanceof DamagedDatasetError) {
    return <ErrorState message={t('dataset.damaged')} onRetry={() => refreshDataset('repair')} />;
  }
  return <ErrorState message={t('dataset.unreadable')} onRetry={onRetry} />;
}
