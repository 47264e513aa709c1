import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useDirection } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';

/** Fills its parent with the deep blue gradient and a candle glow. */
export function HeroBackground({ glow = 'end' }: { glow?: 'end' | 'center' }) {
  const { colors } = useTheme();
  const id = useId();
  const isMirrored = useDirection() === 'rtl';

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={`${id}base`} x1="0" y1="0.2" x2="1" y2="0.9">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`} cx={glow === 'end' ? '0.85' : '0.5'} cy="0.44" r="0.36">
            <Stop offset="0" stopColor={colors.heroHighlight} stopOpacity="0.24" />
            <Stop offset="1" stopColor={colors.heroHighlight} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id}base)`} />
        <Rect width="100" height="100" fill={`url(#${id}glow)`} />
      </Svg>
    </View>
  );
}
