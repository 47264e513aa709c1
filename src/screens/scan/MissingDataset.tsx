import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/SkeletonList';
import { useDatasetStatus, useRefreshDataset } from '../../hooks/kosher/useKosherDataset';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { DownloadProgress } from './DownloadProgress';

/** Explains why the phone has no dataset yet. */
export function MissingDataset() {
  const { t } = useTranslation(['scan', 'common']);
  const { reader, progress, error } = useDatasetStatus();
  const refreshDataset = useRefreshDataset();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const action = { label: t('common:actions.retry'), onPress: () => refreshDataset('now') };

  if (reader === undefined) {
    return <SkeletonList rowCount={1} />;
  }
  if (progress !== null) {
    return <DownloadProgress title={t('dataset.downloading')} fraction={progress} />;
  }
  if (!isOnline) {
    return <Notice icon={WifiOff} title={t('dataset.missing')} message={t('dataset.offline')} />;
  }
  if (error) {
    return (
      <Notice
        icon={CloudAlert}
        tone="danger"
        title={t('dataset.downloadFailed')}
        message={describeError(error)}
        action={action}
      />
    );
  }
  return (
    <Notice
      icon={CloudDownload}
      title={t('dataset.missing')}
      message={t('dataset.unpublished')}
      action={action}
    />
  );
}
