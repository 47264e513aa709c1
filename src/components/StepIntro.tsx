import { View } from 'react-native';

import { AppText } from './AppText';

/** The large title and the explanation that open a step of a flow. */
export function StepIntro({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-3 pb-1">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}
