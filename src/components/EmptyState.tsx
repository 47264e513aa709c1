import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps) {
  const { foreground, backgroundClass } = TONES[tone];
  return (
    <View className="items-center gap-2 py-5">
      <View className="mb-1 rounded-full bg-surfaceMuted p-3.5">
        <View className={clsx('rounded-full p-8', backgroundClass)}>
          <Icon icon={icon} size={40} color={foreground} />
        </View>
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" className="px-3">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-4 self-stretch" />}
    </View>
  );
}
