import Barcode from 'lucide-react-native/icons/barcode';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import type { DatasetSummary } from '../../domain/kosher/dataset';
import { getOverallStatus, type KosherProduct } from '../../domain/kosher/product';
import { LookupLinks } from './LookupLinks';
import { OutdatedNotice } from './OutdatedNotice';
import { ProductCard } from './ProductCard';
import { useListDates } from './useListDates';

interface ResultDetailsProps {
  barcode: string | null;
  products: KosherProduct[];
  summary: DatasetSummary;
  /** Whether an earlier dataset listed the product. */
  wasListed: boolean;
}

export function ResultDetails({ barcode, products, summary, wasListed }: ResultDetailsProps) {
  const { t } = useTranslation('scan');
  const listDates = useListDates(summary);
  const status = getOverallStatus(products);

  return (
    <>
      <OutdatedNotice summary={summary} />
      {products.length === 0 && (
        <>
          <View className="gap-1">
            <AppText role="heading" variant="heading">
              {t('result.unknown')}
            </AppText>
            {barcode && (
              <AppText variant="caption" color="textMuted">
                {barcode}
              </AppText>
            )}
          </View>
          <AppText color="textMuted">
            {t(wasListed ? 'result.removedHint' : 'result.unknownHint')}
          </AppText>
          <LookupLinks />
        </>
      )}
      {products.length > 1 && (
        <Notice
          icon={Barcode}
          title={t('result.ambiguous.title')}
          message={t('result.ambiguous.message')}
        />
      )}
      {products.map(product => (
        <ProductCard key={product.id} product={product} barcode={barcode} lists={summary.lists} />
      ))}
      {(status === 'certified' || status === 'disputed') && (
        <Footnote icon={PackageSearch}>
          {t(barcode ? 'result.checkPackage' : 'result.checkName')}
        </Footnote>
      )}
      <Footnote>{t('result.disclaimer', { listDates })}</Footnote>
    </>
  );
}
