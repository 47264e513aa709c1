import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { SkeletonList } from '../../components/SkeletonList';
import { hasStatusChanged } from '../../domain/kosher/product';
import type { ProductQuery, ScanRecord } from '../../domain/kosher/scan';
import { useDatasetStatus } from '../../hooks/kosher/useKosherDataset';
import { useProductLookup } from '../../hooks/kosher/useProducts';
import { useSaveScan } from '../../hooks/kosher/useScanMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useTextScale } from '../../hooks/useTextScale';
import { DatasetReadError } from './DatasetReadError';
import { EarlierStatus } from './EarlierStatus';
import { MissingDataset } from './MissingDataset';
import { ResultDetails } from './ResultDetails';
import { SavedScanNotice } from './SavedScanNotice';
import { useScanNavigation } from './useScanNavigation';

const MAX_SIDE_BY_SIDE_TEXT_SCALE = 1.15;

interface LookupResultProps {
  query: ProductQuery;
  /** Set when the result is reopened from the history. */
  savedScan?: ScanRecord;
  onScanAgain?: () => void;
}

/** Looks `query` up in the current dataset and shows the outcome with its actions. */
export function LookupResult({ query, savedScan, onScanAgain }: LookupResultProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { reader } = useDatasetStatus();
  const { data: products, error, refetch } = useProductLookup(reader, query.productIds);
  const saveScan = useSaveScan(query);
  const describeError = useDescribeError();
  const navigation = useScanNavigation();
  const buttonClass = useTextScale() > MAX_SIDE_BY_SIDE_TEXT_SCALE ? 'w-full' : 'grow basis-32';

  function renderOutcome() {
    if (!reader) {
      return (
        <>
          <AppText role="heading" variant="heading">
            {t('result.noDataset')}
          </AppText>
          <MissingDataset />
        </>
      );
    }
    if (error) {
      return <DatasetReadError error={error} onRetry={refetch} />;
    }
    if (!products) {
      return <SkeletonList rowCount={3} />;
    }
    const hasChanged = savedScan !== undefined && hasStatusChanged(savedScan.products, products);
    const wasListed = savedScan !== undefined && savedScan.products.length > 0;
    return (
      <>
        {savedScan && <SavedScanNotice scan={savedScan} hasChanged={hasChanged} />}
        <ResultDetails
          barcode={query.barcode}
          products={products}
          summary={reader.summary}
          wasListed={wasListed}
        />
        {wasListed && hasChanged && <EarlierStatus scan={savedScan} />}
      </>
    );
  }

  return (
    <>
      {renderOutcome()}
      {saveScan.error && <FieldError message={describeError(saveScan.error)} />}
      <View className="flex-row flex-wrap gap-3">
        {onScanAgain && (
          <Button
            label={t('result.scanAgain')}
            variant="secondary"
            className={buttonClass}
            onPress={onScanAgain}
          />
        )}
        {products && !savedScan && (
          <Button
            label={saveScan.isSuccess ? t('result.saved') : t('common:actions.save')}
            icon={saveScan.isSuccess ? Check : undefined}
            variant={saveScan.isSuccess ? 'success' : 'primary'}
            isLoading={saveScan.isPending}
            className={buttonClass}
            onPress={() =>
              saveScan.isSuccess ? navigation.navigate('ScanHistory') : saveScan.mutate(products)
            }
          />
        )}
      </View>
    </>
  );
}
