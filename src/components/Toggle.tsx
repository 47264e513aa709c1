import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirection } from '../contexts/LanguageContext';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps) {
  const onOffset = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = isOn ? onOffset : 0;
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(offset, { duration: 160 }) }] }),
    [offset],
  );

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={clsx('h-touch justify-center px-1 active:opacity-70', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'h-7 w-12 flex-row items-center rounded-full border px-0.5',
          isOn ? 'border-primary bg-primary' : 'border-borderStrong bg-surfaceMuted',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={clsx(
              'h-[22px] w-[22px] rounded-full',
              isOn ? 'bg-onPrimary' : 'bg-borderStrong',
            )}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
