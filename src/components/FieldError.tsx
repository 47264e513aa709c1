import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <AppText variant="caption" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
