import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Skeleton } from '../../components/Skeleton';
import { useLanguage } from '../../contexts/LanguageContext';
import { isOutdated } from '../../domain/kosher/dataset';
import { hasStatusChanged } from '../../domain/kosher/product';
import type { ScanRecord } from '../../domain/kosher/scan';
import { useDeleteScan } from '../../hooks/kosher/useDeleteScan';
import { useDatasetStatus } from '../../hooks/kosher/useKosherDataset';
import { useProductLookup } from '../../hooks/kosher/useProducts';
import { formatPastDate } from '../../i18n/dates';
import { formatProductDetails } from './formatProductDetails';
import { ProductRow } from './ProductRow';
import { SummaryBadge } from './SummaryBadge';
import { useScanNavigation } from './useScanNavigation';

/** Shows the current status only: the saved one may have been withdrawn. */
export function ScanHistoryRow({ scan, now }: { scan: ScanRecord; now: number }) {
  const { t } = useTranslation('scan');
  const navigation = useScanNavigation();
  const deleteScan = useDeleteScan();
  const { reader } = useDatasetStatus();
  const { data: currentProducts, isLoading } = useProductLookup(reader, scan.productIds);
  // A barcode can be reassigned, and the current status belongs to the current product.
  const product = currentProducts?.[0] ?? scan.products[0];
  const name = product?.name ?? scan.barcode ?? '';
  const date = formatPastDate(scan.scannedAt, now, useLanguage());

  function renderBadges() {
    if (isLoading || reader === undefined) {
      return <Skeleton className="h-6 w-24" />;
    }
    if (!reader || !currentProducts) {
      return <Badge label={t('statuses.unchecked')} tone="neutral" />;
    }
    return (
      <>
        <SummaryBadge
          products={currentProducts}
          isDatasetOutdated={isOutdated(reader.summary, now)}
        />
        {hasStatusChanged(scan.products, currentProducts) && (
          <Badge label={t('history.changed')} tone="accent" icon={TriangleAlert} />
        )}
      </>
    );
  }

  const deleteButton = (
    <IconButton
      icon={Trash}
      label={t('history.delete', { name })}
      variant="plain"
      onPress={() => deleteScan(scan)}
    />
  );
  return (
    <ProductRow
      name={name}
      details={formatProductDetails(product?.brand, date)}
      control={deleteButton}
      onPress={() => navigation.push('ScanResult', { query: scan, savedScan: scan })}
    >
      {renderBadges()}
    </ProductRow>
  );
}
