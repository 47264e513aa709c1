import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

const HEIGHT = 56;
const BAR_WIDTH = 4;

/** `levels` range from 0 to 1. Like every media timeline, it runs left to right in Hebrew too. */
export function LevelMeter({ levels, isActive }: { levels: readonly number[]; isActive: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="flex-row items-center justify-between self-stretch"
      style={{ height: HEIGHT, direction: 'ltr', opacity: isActive ? 1 : 0.45 }}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: BAR_WIDTH,
            height: Math.max(BAR_WIDTH, level * HEIGHT),
            borderRadius: BAR_WIDTH / 2,
            backgroundColor: colors.heroHighlight,
          }}
        />
      ))}
    </View>
  );
}
