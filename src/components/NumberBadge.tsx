import { View } from 'react-native';

import { AppText } from './AppText';

/** The ordinal of a source or a recipe step. */
export function NumberBadge({ value }: { value: number }) {
  return (
    <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primaryMuted px-1.5">
      <AppText variant="label" face="bold" color="primary">
        {value}
      </AppText>
    </View>
  );
}
