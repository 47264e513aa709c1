import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';

import { HeroBackground } from './HeroBackground';

/** Has no padding. Its text uses the colors heroText, heroMuted and heroHighlight. */
export function HeroCard({ className, children, ...viewProps }: ViewProps) {
  return (
    <View className={clsx('overflow-hidden rounded-card bg-heroStart', className)} {...viewProps}>
      <HeroBackground />
      {children}
    </View>
  );
}
