import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { ScreenHeader } from './ScreenHeader';
import { SearchField } from './SearchField';

const SEARCH_DELAY_MS = 150;
const MAX_QUERY_LENGTH = 100;

interface SearchHeaderProps {
  title: string;
  label: string;
  /** Receives the trimmed, debounced text. */
  onSearch: (query: string) => void;
}

/** The header of a search screen. Its field has the focus when the screen opens. */
export function SearchHeader({ title, label, onSearch }: SearchHeaderProps) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  useEffect(() => {
    onSearch(query);
  }, [query, onSearch]);

  return (
    <>
      <ScreenHeader title={title} />
      <View className="px-5 pb-3">
        <SearchField
          label={label}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
      </View>
    </>
  );
}
