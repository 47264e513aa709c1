import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useDatasetStatus } from '../../hooks/kosher/useKosherDataset';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { MissingDataset } from './MissingDataset';
import { ProductSearchResults } from './ProductSearchResults';

const SEARCH_DELAY_MS = 150;
const MAX_QUERY_LENGTH = 100;

export function ProductSearchScreen() {
  const { t } = useTranslation('scan');
  const { reader } = useDatasetStatus();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text, SEARCH_DELAY_MS);

  const header = (
    <>
      <ScreenHeader title={t('search.title')} />
      <View className="px-5 pb-3">
        <SearchField
          label={t('search.label')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      {reader ? <ProductSearchResults reader={reader} query={query} /> : <MissingDataset />}
    </Screen>
  );
}
