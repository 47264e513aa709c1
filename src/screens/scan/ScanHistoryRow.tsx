import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Skeleton } from '../../components/Skeleton';
import { useLanguage } from '../../contexts/LanguageContext';
import { hasStatusChanged } from '../../domain/kosher/product';
import type { ScanRecord } from '../../domain/kosher/scan';
import { useDeleteScan } from '../../hooks/kosher/useDeleteScan';
import { useDatasetStatus } from '../../hooks/kosher/useKosherDataset';
import { useProductLookup } from '../../hooks/kosher/useProducts';
import { formatPastDate } from '../../i18n/dates';
import { formatProductDetails } from './formatProductDetails';
import { SummaryBadge } from './StatusBadge';
import { useScanNavigation } from './useScanNavigation';

/** Shows the current status only: the saved one may have been withdrawn. */
export function ScanHistoryRow({ scan, now }: { scan: ScanRecord; now: number }) {
  const { t } = useTranslation('scan');
  const navigation = useScanNavigation();
  const deleteScan = useDeleteScan();
  const { reader } = useDatasetStatus();
  const { data: currentProducts, isLoading } = useProductLookup(reader, scan.productIds);
  const product = scan.products[0] ?? currentProducts?.[0];
  const name = product?.name ?? scan.barcode;
  const date = formatPastDate(scan.scannedAt, now, useLanguage());

  return (
    <View className="flex-row items-center pe-2">
      <Pressable
        role="button"
        className="flex-1 py-3 pe-1 ps-4 active:opacity-60"
        onPress={() => navigation.push('ScanResult', { query: scan, savedScan: scan })}
      >
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatProductDetails(product?.brand, date)}
        </AppText>
        <View className="flex-row flex-wrap gap-2 pt-2">
          {isLoading && <Skeleton className="h-6 w-24" />}
          {currentProducts && <SummaryBadge products={currentProducts} />}
          {currentProducts && hasStatusChanged(scan.products, currentProducts) && (
            <Badge label={t('history.changed')} tone="accent" icon={TriangleAlert} />
          )}
        </View>
      </Pressable>
      <IconButton
        icon={Trash}
        label={t('history.delete', { name })}
        variant="plain"
        onPress={() => deleteScan(scan)}
      />
    </View>
  );
}
