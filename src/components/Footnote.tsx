import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function Footnote({ icon = Info, children }: { icon?: LucideIcon; children: string }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon icon={icon} size={16} color="textMuted" />
      </View>
      <AppText variant="caption" color="textMuted" className="flex-1">
        {children}
      </AppText>
    </View>
  );
}
