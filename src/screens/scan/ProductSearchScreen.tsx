import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import { useDatasetStatus } from '../../hooks/kosher/useKosherDataset';
import { MissingDataset } from './MissingDataset';
import { ProductSearchResults } from './ProductSearchResults';

export function ProductSearchScreen() {
  const { t } = useTranslation('scan');
  const { reader } = useDatasetStatus();
  const [query, setQuery] = useState('');

  const header = (
    <SearchHeader title={t('search.title')} label={t('search.label')} onSearch={setQuery} />
  );
  return (
    <Screen header={header}>
      {reader ? <ProductSearchResults reader={reader} query={query} /> : <MissingDataset />}
    </Screen>
  );
}
