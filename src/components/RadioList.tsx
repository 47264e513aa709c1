import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface RadioListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; description?: string; icon?: LucideIcon }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice, one card per option. */
export function RadioList<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-3">
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            className={clsx(
              'min-h-button flex-row items-center gap-3 rounded-card border px-4 py-3 active:opacity-70',
              isSelected ? 'border-primary bg-primaryMuted' : 'border-border bg-surface',
            )}
          >
            {option.icon && (
              <Icon icon={option.icon} color={isSelected ? 'primary' : 'textMuted'} />
            )}
            <View className="flex-1">
              <AppText variant="bodyStrong">{option.label}</AppText>
              {option.description !== undefined && (
                <AppText variant="caption" color="textMuted">
                  {option.description}
                </AppText>
              )}
            </View>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              size={22}
              color={isSelected ? 'primary' : 'borderStrong'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
