import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useDirection } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';

/** Applies the color variables and the layout direction. The app and each Modal need one. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const direction = useDirection();
  const colorVariables = useMemo(() => vars(colors), [colors]);

  return <View style={[{ flex: 1, direction }, colorVariables]}>{children}</View>;
}
