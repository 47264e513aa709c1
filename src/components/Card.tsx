import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';

/** A bordered surface without padding. */
export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-surface', className)}
      {...viewProps}
    />
  );
}
