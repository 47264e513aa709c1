import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Footnote } from './Footnote';

export function FieldError({ message }: { message: string }) {
  // Neither phone announces the role `alert` by itself, and iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert">
      <Footnote icon={CircleAlert} color="danger">
        {message}
      </Footnote>
    </View>
  );
}
