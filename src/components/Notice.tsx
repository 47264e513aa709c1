import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A tinted inline banner. */
export function Notice({ icon, title, message, tone = 'accent', action }: NoticeProps) {
  const { foreground, backgroundClass } = TONES[tone];
  return (
    <View className={clsx('gap-3 rounded-card px-4 py-3', backgroundClass)}>
      <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-3">
        <Icon icon={icon} color={foreground} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textMuted">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button {...action} variant="secondary" isCompact />}
    </View>
  );
}
