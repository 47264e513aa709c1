import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Stretches the chips to fill each line. */
  isJustified?: boolean;
}

/** A single choice among short options. */
export function ChipGroup<Value extends string | number | boolean | null>({
  label,
  options,
  selectedValue,
  onSelect,
  isJustified = false,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const foreground = isSelected ? 'onPrimary' : 'textMuted';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            className={clsx(
              'min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70',
              isSelected ? 'bg-primary' : 'bg-surfaceMuted',
              isJustified ? 'grow px-2.5' : 'px-4',
            )}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={foreground} />}
            <AppText variant="captionStrong" color={foreground} className="shrink">
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
