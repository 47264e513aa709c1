import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { MIN_BOTTOM_INSET } from '../theme/layout';
import { ScreenFooter } from './ScreenFooter';

/** A screen whose unpadded content scrolls by itself or not at all. It shrinks for the keyboard. */
export function FixedScreen({
  header,
  footer,
  children,
}: PropsWithChildren<{ header?: ReactNode; footer?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={MIN_BOTTOM_INSET - bottomInset}
        style={{ flex: 1, paddingTop: insets.top }}
      >
        {header}
        <View className="flex-1">{children}</View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}
