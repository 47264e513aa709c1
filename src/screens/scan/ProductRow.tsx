import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProductName } from './ProductName';

interface ProductRowProps {
  name: string;
  details: string;
  /** A button at the end of the row. */
  control?: ReactNode;
  onPress: () => void;
}

/** A row of the search or the history. Its children are badges, set below the full-width name. */
export function ProductRow({
  name,
  details,
  control,
  onPress,
  children,
}: PropsWithChildren<ProductRowProps>) {
  return (
    <View className="flex-row items-center pe-2">
      <Pressable
        role="button"
        className="flex-1 py-3 pe-2 ps-4 active:opacity-60"
        onPress={() => onPress()}
      >
        <ProductName name={name} variant="bodyStrong" numberOfLines={3} />
        {details !== '' && (
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-2 pt-2">{children}</View>
      </Pressable>
      {control}
    </View>
  );
}
