import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';

import { useDirection } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';

/** The navigation container with the app's colors and layout direction. */
export function NavigationRoot({ children }: PropsWithChildren) {
  const { scheme, colors } = useTheme();
  const direction = useDirection();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.primary },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer theme={theme} direction={direction}>
      {children}
    </NavigationContainer>
  );
}
