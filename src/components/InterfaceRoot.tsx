import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from '../contexts/LanguageContext';
import { ThemeProvider, useTheme } from '../contexts/ThemeContext';
import type { Language } from '../domain/language';
import type { Appearance } from '../theme/appearance';
import { ErrorBoundary } from './ErrorBoundary';
import { ThemeScope } from './ThemeScope';
import { ToastHost } from './ToastHost';

/** Everything that the design system's components require of their ancestors. */
export function InterfaceRoot({
  language,
  appearance,
  children,
}: PropsWithChildren<{ language: Language; appearance: Appearance }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <LanguageProvider language={language}>
            <ThemeProvider appearance={appearance}>
              <ThemedStatusBar />
              <ThemeScope>
                <ErrorBoundary>
                  <ToastHost>{children}</ToastHost>
                </ErrorBoundary>
              </ThemeScope>
            </ThemeProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar() {
  const { scheme } = useTheme();
  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}
