import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { HeroCard } from '../../components/HeroCard';
import { useTheme } from '../../contexts/ThemeContext';

const HEIGHT = 148;
const SKYLINE =
  'M-300 148V132H8V118H30V126H44V104H66V122H80V112A14 14 0 0 1 108 112V128H124V116L138 106L152 116' +
  'V134H200V122H218V100H238V118H252V108L266 98L280 108V126H296V114H320V128H342V132H650V148Z';
const STARS = [
  [46, 34],
  [92, 62],
  [292, 30],
] as const;

/** A map pin above a town at sunset. */
export function SunsetIllustration() {
  const { colors } = useTheme();
  return (
    <HeroCard aria-hidden className="mb-2">
      <View>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox="0 0 350 148"
          preserveAspectRatio="xMidYMax slice"
        >
          <Circle cx={176} cy={134} r={68} fill={colors.heroHighlight} opacity={0.08} />
          <Circle cx={176} cy={134} r={44} fill={colors.heroHighlight} opacity={0.14} />
          <Circle cx={176} cy={134} r={22} fill={colors.heroHighlight} />
          {STARS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={1.6} fill={colors.heroMuted} />
          ))}
          <Path d={SKYLINE} fill={colors.heroStart} />
          <Path
            d="M176 86C164 73 155 62 155 49A21 21 0 0 1 197 49C197 62 188 73 176 86Z"
            fill={colors.heroText}
          />
          <Circle cx={176} cy={49} r={8} fill={colors.heroStart} />
        </Svg>
      </View>
    </HeroCard>
  );
}
