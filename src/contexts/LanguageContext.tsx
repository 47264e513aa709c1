import { createContext, useContext, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { isRightToLeft, type Language } from '../domain/language';
import { getI18n } from '../i18n/i18n';

const LanguageContext = createContext<Language>('en');

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>) {
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

/** Follows the app's language. `I18nManager.isRTL` follows the device's and must not be used. */
export function useDirection(): 'ltr' | 'rtl' {
  return isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
}
