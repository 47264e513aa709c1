import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';

interface BottomFadeProps {
  fadeHeight: number;
  /** The height of the opaque part below the fade. */
  opaqueHeight?: number;
}

/** Fades out the content that scrolls towards its parent's bottom edge. */
export function BottomFade({ fadeHeight, opaqueHeight = 0 }: BottomFadeProps) {
  const { colors } = useTheme();
  const id = useId();
  const height = fadeHeight + opaqueHeight;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity="0" />
            <Stop offset={fadeHeight / height} stopColor={colors.background} stopOpacity="1" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
