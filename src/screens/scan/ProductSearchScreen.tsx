import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import { useDatasetStatus } from '../../hooks/kosher/useKosherDataset';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { MissingDataset } from './MissingDataset';
import { ProductSearchResults } from './ProductSearchResults';

const SEARCH_DELAY_MS = 150;

export function ProductSearchScreen() {
  const { t } = useTranslation('scan');
  const { reader } = useDatasetStatus();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text, SEARCH_DELAY_MS);

  const header = (
    <SearchHeader
      title={t('search.title')}
      label={t('search.label')}
      value={text}
      onChangeText={setText}
    />
  );
  return (
    <Screen header={header}>
      {reader ? <ProductSearchResults reader={reader} query={query} /> : <MissingDataset />}
    </Screen>
  );
}
