import PackageSearch from 'lucide-react-native/icons/package-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { SkeletonList } from '../../components/SkeletonList';
import { isOutdated } from '../../domain/kosher/dataset';
import type { KosherProduct } from '../../domain/kosher/product';
import { createProductQuery } from '../../domain/kosher/scan';
import { isSearchableQuery } from '../../domain/kosher/searchIndex';
import { useProductSearch } from '../../hooks/kosher/useProducts';
import { useNow } from '../../hooks/useNow';
import { type DatasetReader, MAX_SEARCH_RESULT_COUNT } from '../../services/kosher/datasetReader';
import { DatasetReadError } from './DatasetReadError';
import { formatProductDetails } from './formatProductDetails';
import { OutdatedNotice } from './OutdatedNotice';
import { ProductRow } from './ProductRow';
import { SummaryBadge } from './SummaryBadge';
import { useScanNavigation } from './useScanNavigation';

export function ProductSearchResults({ reader, query }: { reader: DatasetReader; query: string }) {
  const { t } = useTranslation('scan');
  const navigation = useScanNavigation();
  const { data: products, error, refetch } = useProductSearch(reader, query);
  const isDatasetOutdated = isOutdated(reader.summary, useNow());

  function openProduct(product: KosherProduct) {
    Keyboard.dismiss();
    navigation.push('ScanResult', { query: createProductQuery(product) });
  }

  if (!isSearchableQuery(query)) {
    return (
      <EmptyState
        icon={PackageSearch}
        title={t('search.intro.title')}
        message={t('search.intro.message')}
      />
    );
  }
  if (error) {
    return <DatasetReadError error={error} onRetry={refetch} />;
  }
  if (!products) {
    return <SkeletonList />;
  }
  if (products.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('search.empty.title')}
        message={t('search.empty.message')}
        action={{
          label: t('symbols.title'),
          variant: 'secondary',
          onPress: () => navigation.navigate('KosherSymbols'),
        }}
      />
    );
  }
  return (
    <>
      <OutdatedNotice summary={reader.summary} />
      <ListGroup>
        {products.map(product => (
          <ProductRow
            key={product.id}
            name={product.name}
            details={formatProductDetails(product.brand, createProductQuery(product).barcode)}
            onPress={() => openProduct(product)}
          >
            <SummaryBadge products={[product]} isDatasetOutdated={isDatasetOutdated} />
          </ProductRow>
        ))}
      </ListGroup>
      {products.length === MAX_SEARCH_RESULT_COUNT && <Footnote>{t('search.truncated')}</Footnote>}
    </>
  );
}
