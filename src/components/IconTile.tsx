import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }) {
  const { foreground, backgroundClass } = TONES[tone];
  return (
    <View className={clsx('h-10 w-10 items-center justify-center rounded-tile', backgroundClass)}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}
