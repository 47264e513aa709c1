import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  titleColor?: ColorName;
  /** Shown above the title. */
  caption?: ReactNode;
  actions?: ReactNode;
}

/** The large header of a tab's first screen. */
export function TabHeader({ title, titleColor, caption, actions }: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      <View className="min-h-touch flex-1 justify-center">
        {typeof caption === 'string' ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : (
          caption
        )}
        <AppText role="heading" variant="title" color={titleColor}>
          {title}
        </AppText>
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
