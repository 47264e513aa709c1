import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset, useScrollPaddingBottom } from '../hooks/useBottomInset';
import { MIN_BOTTOM_INSET, SCREEN_PADDING } from '../theme/layout';
import { BottomFade } from './BottomFade';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom edge, and above the keyboard while it is open. */
  footer?: ReactNode;
  hasTabBar?: boolean;
}

/** A screen with padded, scrolling content that keeps the focused field above the keyboard. */
export function Screen({
  header,
  footer,
  hasTabBar = false,
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollPaddingBottom = useScrollPaddingBottom({ hasTabBar });
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  // Content that overflows behind a footer can look complete.
  const flashScrollIndicators = () => scrollView.current?.flashScrollIndicators();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollView}
        onContentSizeChange={footer ? flashScrollIndicators : undefined}
        bottomOffset={footerHeight + SCREEN_PADDING}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="grow gap-3 px-5"
          style={{ paddingBottom: footer ? SCREEN_PADDING : scrollPaddingBottom }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - MIN_BOTTOM_INSET }}>
          <View>
            <BottomFade fadeHeight={SCREEN_PADDING} />
          </View>
          <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}
