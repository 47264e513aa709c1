import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '../../theme/colors';

const COLOR = COLORS_BY_SCHEME.dark.background;

/** Darkens the camera image behind the header, so that the white controls stay legible. */
export function HeaderScrim() {
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 -bottom-12 top-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={COLOR} stopOpacity="0.85" />
            <Stop offset="0.6" stopColor={COLOR} stopOpacity="0.6" />
            <Stop offset="1" stopColor={COLOR} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
