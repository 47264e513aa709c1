import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Fills the window when the session's status leaves no other screen usable. */
export function StatusScreen({
  children,
  ...content
}: PropsWithChildren<ComponentProps<typeof EmptyState>>) {
  return (
    <Screen>
      <View className="grow justify-center">
        <EmptyState {...content} />
        <View className="-mt-2 gap-3">{children}</View>
      </View>
    </Screen>
  );
}
