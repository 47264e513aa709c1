import clsx from 'clsx';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A pulsing placeholder block. `className` sets its size. */
export function Skeleton({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  return (
    <View aria-hidden className={clsx('overflow-hidden rounded-lg', className)}>
      <Animated.View style={[{ flex: 1 }, pulseStyle]}>
        <View className="flex-1 bg-surfaceMuted" />
      </Animated.View>
    </View>
  );
}
