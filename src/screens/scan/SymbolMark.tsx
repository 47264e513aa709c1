import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { getFontFamily } from '../../theme/typography';

const OUTLINES = {
  none: null,
  circle: <Circle cx={28} cy={28} r={17} />,
  box: <Rect x={5} y={16} width={46} height={24} rx={5} />,
  triangle: <Path d="M28 7 51 44H5Z" />,
  star: <Path d="m28 4 8 14.5 15.5 2.5-11 11.5L43 49l-15-7-15 7 2.5-16.5L4.5 21 20 18.5Z" />,
  kaf: <Path d="M13 13h16a15 15 0 0 1 0 30H13" strokeWidth={4} />,
};

export interface SymbolMarkProps {
  text: string;
  outline?: keyof typeof OUTLINES;
  fontSize?: number;
  /** The vertical center of the text, in a drawing that is 56 units high. */
  centerY?: number;
  language?: 'en' | 'he';
}

/** A simplified drawing of a mark on a package. */
export function SymbolMark({
  text,
  outline = 'none',
  fontSize = 20,
  centerY = 28,
  language = 'en',
}: SymbolMarkProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="rounded-tile bg-surfaceMuted">
      <Svg width={56} height={56} viewBox="-3 -3 62 62">
        <G fill="none" stroke={colors.text} strokeWidth={2.2} strokeLinejoin="round">
          {OUTLINES[outline]}
        </G>
        <Text
          x={28}
          y={centerY + fontSize * 0.36}
          textAnchor="middle"
          fill={colors.text}
          fontSize={fontSize}
          fontFamily={getFontFamily('bold', language)}
        >
          {text}
        </Text>
      </Svg>
    </View>
  );
}
