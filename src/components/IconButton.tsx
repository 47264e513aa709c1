import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';

const VARIANTS = {
  secondary: { className: 'border border-border bg-surface', foreground: 'text' },
  primary: { className: 'bg-primary', foreground: 'onPrimary' },
  tinted: { className: 'bg-primaryMuted', foreground: 'primary' },
  plain: { className: '', foreground: 'textMuted' },
  hero: { className: 'bg-heroOverlay', foreground: 'heroText' },
  highlight: { className: 'bg-heroHighlight', foreground: 'heroStart' },
} satisfies Record<string, { className: string; foreground: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isLarge?: boolean;
  isDirectional?: boolean;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isLarge = false,
  isDirectional,
  isFilled,
  isDisabled = false,
}: IconButtonProps) {
  const { className, foreground } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-70',
        isLarge ? 'h-16 w-16' : 'h-touch w-touch',
        className,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon
        icon={icon}
        size={isLarge ? 26 : 20}
        color={foreground}
        isDirectional={isDirectional}
        isFilled={isFilled}
      />
    </Pressable>
  );
}
