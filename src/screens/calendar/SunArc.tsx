import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useDirection } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';

const WIDTH = 310;
const HEIGHT = 96;
const HORIZON_Y = 80;
const START_X = 20;
const END_X = WIDTH - START_X;
/** The control point of the quadratic curve. The curve's top is halfway from it to the horizon. */
const CONTROL = { x: WIDTH / 2, y: -48 };

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the part of the arc from sunrise to `fraction`, by de Casteljau's subdivision. */
function getPartialArc(fraction: number): { path: string; x: number; y: number } {
  const controlX = interpolate(START_X, CONTROL.x, fraction);
  const controlY = interpolate(HORIZON_Y, CONTROL.y, fraction);
  const x = interpolate(START_X, END_X, fraction);
  const y = interpolate(controlY, interpolate(CONTROL.y, HORIZON_Y, fraction), fraction);
  return { path: `M${START_X} ${HORIZON_Y}Q${controlX} ${controlY} ${x} ${y}`, x, y };
}

/** `progress` is 0 at sunrise and 1 at sunset. Outside that range the sun is not drawn. */
export function SunArc({ progress }: { progress: number }) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl';
  const isSunUp = progress >= 0 && progress <= 1;
  const elapsed = getPartialArc(isSunUp ? progress : 1);

  return (
    <View
      aria-hidden
      className="-mb-3"
      style={{ aspectRatio: WIDTH / HEIGHT, transform: [{ scaleX: isMirrored ? -1 : 1 }] }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line x1={0} x2={WIDTH} y1={HORIZON_Y} y2={HORIZON_Y} stroke={colors.heroOverlay} />
        <Path
          d={getPartialArc(1).path}
          fill="none"
          stroke={isSunUp ? colors.heroMuted : colors.heroHighlight}
          strokeOpacity={isSunUp ? 0.5 : 0.8}
          strokeWidth={1.5}
          strokeDasharray="3 5"
          strokeLinecap="round"
        />
        {isSunUp && (
          <>
            <Path
              d={elapsed.path}
              fill="none"
              stroke={colors.heroHighlight}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
            <Circle
              cx={elapsed.x}
              cy={elapsed.y}
              r={15}
              fill={colors.heroHighlight}
              opacity={0.25}
            />
            <Circle cx={elapsed.x} cy={elapsed.y} r={9} fill={colors.heroHighlight} />
          </>
        )}
      </Svg>
    </View>
  );
}
