import { View } from 'react-native';

/** `fraction` ranges from 0 to 1. `label` is the accessible name. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-surfaceMuted"
    >
      <View className="rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
