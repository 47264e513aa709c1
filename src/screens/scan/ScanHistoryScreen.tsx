import { FlashList } from '@shopify/flash-list';
import ListX from 'lucide-react-native/icons/list-x';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FixedScreen } from '../../components/FixedScreen';
import { IconButton } from '../../components/IconButton';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { isOutdated } from '../../domain/kosher/dataset';
import { useDatasetStatus } from '../../hooks/kosher/useKosherDataset';
import { useClearScans } from '../../hooks/kosher/useScanMutations';
import { useStoredRecords } from '../../hooks/storage/useStoredCollection';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useNow } from '../../hooks/useNow';
import { storedScans } from '../../services/kosher/storedScans';
import { SCREEN_PADDING } from '../../theme/layout';
import { MissingDataset } from './MissingDataset';
import { OutdatedNotice } from './OutdatedNotice';
import { ScanHistoryRow } from './ScanHistoryRow';
import { useScanNavigation } from './useScanNavigation';

const PAGE_SIZE = 50;

const compareDescending = (first: string, second: string) =>
  Number(first < second) - Number(first > second);

export function ScanHistoryScreen() {
  const { t } = useTranslation('scan');
  const navigation = useScanNavigation();
  const now = useNow();
  const paddingBottom = useScrollPaddingBottom({ hasTabBar: false });
  const describeError = useDescribeError();
  const [loadCount, setLoadCount] = useState(PAGE_SIZE);
  const { records, isLoading, error, retry } = useStoredRecords(storedScans, loadCount);
  const { reader } = useDatasetStatus();
  const clearScans = useClearScans();
  const [isConfirming, setIsConfirming] = useState(false);
  // Undo stores a scan as the newest record, but it returns to its position by date.
  const scans = useMemo(
    () =>
      [...records].sort((first, second) => compareDescending(first.scannedAt, second.scannedAt)),
    [records],
  );

  function renderEmptyList() {
    if (error) {
      return <ErrorState message={describeError(error)} onRetry={retry} />;
    }
    return isLoading ? (
      <SkeletonList />
    ) : (
      <EmptyState
        icon={History}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{ label: t('history.empty.action'), onPress: () => navigation.popToTop() }}
      />
    );
  }

  const isDatasetUnreliable = reader ? isOutdated(reader.summary, now) : reader === null;
  const datasetNotice = (
    <View className="pb-3">
      {reader ? <OutdatedNotice summary={reader.summary} /> : <MissingDataset />}
    </View>
  );
  const clearButton = scans.length > 0 && (
    <IconButton icon={ListX} label={t('history.clear')} onPress={() => setIsConfirming(true)} />
  );
  return (
    <FixedScreen header={<ScreenHeader title={t('history.title')} actions={clearButton} />}>
      <FlashList
        data={scans}
        keyExtractor={scan => scan.id}
        onEndReached={() => setLoadCount(scans.length + PAGE_SIZE)}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
        ListHeaderComponent={scans.length > 0 && isDatasetUnreliable ? datasetNotice : null}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={scans.length}>
            <ScanHistoryRow scan={item} now={now} />
          </ListGroupItem>
        )}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('history.confirmClear.title')}
        message={t('history.confirmClear.message')}
        confirmLabel={t('history.confirmClear.action')}
        isLoading={clearScans.isPending}
        error={clearScans.error ? describeError(clearScans.error) : undefined}
        onConfirm={() => clearScans.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </FixedScreen>
  );
}
