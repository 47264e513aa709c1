import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';

/** Fades out the content that scrolls beside and below the tab bar. */
export function TabBarBackdrop({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarBackdrop" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity="0" />
            <Stop offset="0.5" stopColor={colors.background} stopOpacity="1" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarBackdrop)" />
      </Svg>
    </View>
  );
}
