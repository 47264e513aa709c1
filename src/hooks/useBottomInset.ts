import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_BOTTOM_INSET, SCREEN_PADDING, TAB_BAR_HEIGHT } from '../theme/layout';

/** The distance between the bottom edge and the tab bar or a footer. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** The bottom padding that lets scrolling content clear the home indicator and the tab bar. */
export function useScrollPaddingBottom({ hasTabBar }: { hasTabBar: boolean }): number {
  return useBottomInset() + (hasTabBar ? TAB_BAR_HEIGHT : 0) + SCREEN_PADDING;
}
