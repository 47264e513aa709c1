import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const { foreground, backgroundClass } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1',
        backgroundClass,
      )}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <AppText variant="label" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
