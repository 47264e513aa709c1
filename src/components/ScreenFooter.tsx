import { View, type ViewProps } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';

export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>) {
  const bottomInset = useBottomInset();
  return (
    <View
      className="gap-2 bg-background px-5 pt-2"
      style={{ paddingBottom: bottomInset }}
      {...viewProps}
    />
  );
}
