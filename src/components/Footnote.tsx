import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { useTextScale } from '../hooks/useTextScale';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Icon } from './Icon';

const CAPTION_LINE_HEIGHT = 18;

interface FootnoteProps {
  icon?: LucideIcon;
  color?: ColorName;
  children: string;
}

/** A caption with an icon beside its first line. */
export function Footnote({ icon = Info, color = 'textMuted', children }: FootnoteProps) {
  const lineHeight = CAPTION_LINE_HEIGHT * useTextScale();
  return (
    <View className="flex-row gap-2">
      <View className="justify-center" style={{ height: lineHeight }}>
        <Icon icon={icon} size={16} color={color} />
      </View>
      <AppText variant="caption" color={color} className="flex-1">
        {children}
      </AppText>
    </View>
  );
}
