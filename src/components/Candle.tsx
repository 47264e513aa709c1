import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';

const VIEW_BOX_WIDTH = 40;
const VIEW_BOX_HEIGHT = 206;

/** The app's mark: one lit candle, for use on the hero background. */
export function Candle({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Path
          d="M20 0C29 14 36 26 36 38a16 17 0 0 1-32 0C4 26 11 14 20 0Z"
          fill={colors.heroHighlight}
        />
        <Path d="M20 26c3 6 5 11 5 16a5 7 0 0 1-10 0c0-5 2-10 5-16Z" fill={colors.heroText} />
        <Rect y="66" width="40" height="140" rx="8" fill={colors.candleWax} />
      </Svg>
    </View>
  );
}
