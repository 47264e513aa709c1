import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { className: 'bg-primary', foreground: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', foreground: 'text' },
  tinted: { className: 'bg-primaryMuted', foreground: 'primary' },
  accent: { className: 'bg-accentMuted', foreground: 'accent' },
  success: { className: 'bg-successMuted', foreground: 'success' },
  danger: { className: 'bg-danger', foreground: 'onPrimary' },
  plain: { className: '', foreground: 'primary' },
} satisfies Record<string, { className: string; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const { className: variantClass, foreground } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        isCompact ? 'min-h-touch px-4' : 'min-h-button px-5',
        variantClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={foreground} />}
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        face="bold"
        color={foreground}
        align="center"
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
