import { View } from 'react-native';

import { useTextScale } from '../hooks/useTextScale';
import { AppText } from './AppText';

const LABEL_LINE_HEIGHT = 16;
const PADDING = 4;

/** The ordinal of a source or a recipe step. */
export function NumberBadge({ value }: { value: number }) {
  const diameter = LABEL_LINE_HEIGHT * useTextScale() + 2 * PADDING;
  return (
    <View
      className="items-center justify-center rounded-full bg-primaryMuted px-1"
      style={{ height: diameter, minWidth: diameter }}
    >
      <AppText variant="label" face="bold" color="primary">
        {value}
      </AppText>
    </View>
  );
}
