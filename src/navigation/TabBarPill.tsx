import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirection } from '../contexts/LanguageContext';

const TIMING = { duration: 180 };

interface TabBarPillProps {
  tabWidths: number[];
  selectedIndex: number;
}

/** The background of the selected tab. It slides when the selection changes. */
export function TabBarPill({ tabWidths, selectedIndex }: TabBarPillProps) {
  const width = tabWidths[selectedIndex] ?? 0;
  const startOffset = tabWidths.slice(0, selectedIndex).reduce((sum, value) => sum + value, 0);
  const translateX = useDirection() === 'rtl' ? -startOffset : startOffset;
  const animatedStyle = useAnimatedStyle(
    () => ({
      width: withTiming(width, TIMING),
      transform: [{ translateX: withTiming(translateX, TIMING) }],
    }),
    [width, translateX],
  );

  return (
    <View className="absolute inset-0 flex-row">
      <Animated.View style={animatedStyle}>
        <View className="flex-1 rounded-[22px] bg-primary" />
      </Animated.View>
    </View>
  );
}
