import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import type { DatasetSummary } from '../../domain/kosher/dataset';
import { useDatasetStatus, useRefreshDataset } from '../../hooks/kosher/useKosherDataset';
import { useIsOnline } from '../../hooks/useIsOnline';
import { DownloadProgress } from './DownloadProgress';
import { MissingDataset } from './MissingDataset';
import { OutdatedNotice } from './OutdatedNotice';
import { useListDates } from './useListDates';

export function DatasetSummaryRow() {
  const { reader } = useDatasetStatus();
  return reader ? <StoredDataset summary={reader.summary} /> : <MissingDataset />;
}

function StoredDataset({ summary }: { summary: DatasetSummary }) {
  const { t } = useTranslation('scan');
  const { progress, error } = useDatasetStatus();
  const refreshDataset = useRefreshDataset();
  const isOnline = useIsOnline();
  const listDates = useListDates(summary);

  if (progress !== null && progress > 0) {
    return <DownloadProgress title={t('dataset.updating')} fraction={progress} />;
  }
  return (
    <>
      <OutdatedNotice summary={summary} />
      <View className="flex-row items-center gap-2 ps-1">
        <View className="flex-1">
          <AppText variant="captionStrong">
            {t('dataset.productCount', { count: summary.productCount })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {listDates}
          </AppText>
        </View>
        <View className="h-touch w-touch items-center justify-center">
          {progress === null ? (
            <IconButton
              icon={RefreshCw}
              label={t('dataset.refresh')}
              variant="plain"
              isDisabled={!isOnline}
              onPress={() => refreshDataset('now')}
            />
          ) : (
            <Spinner />
          )}
        </View>
      </View>
      {error !== null && isOnline && <FieldError message={t('dataset.updateFailed')} />}
    </>
  );
}
