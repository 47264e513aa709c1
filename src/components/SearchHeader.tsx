import { View } from 'react-native';

import { ScreenHeader } from './ScreenHeader';
import { SearchField } from './SearchField';

const MAX_QUERY_LENGTH = 100;

interface SearchHeaderProps {
  title: string;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The header of a search screen. Its field has the focus when the screen opens. */
export function SearchHeader({ title, ...fieldProps }: SearchHeaderProps) {
  return (
    <>
      <ScreenHeader title={title} />
      <View className="px-5 pb-3">
        <SearchField {...fieldProps} maxLength={MAX_QUERY_LENGTH} autoFocus />
      </View>
    </>
  );
}
