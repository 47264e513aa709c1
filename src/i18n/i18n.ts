import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/language';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { he } from './locales/he';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const CATALOGUES = { en, fr, he };

const instancesByLanguage = new Map<Language, I18n>();

/** Returns an instance fixed to `language`, so that code outside React shares no mutable state. */
export function getI18n(language: Language): I18n {
  let instance = instancesByLanguage.get(language);
  if (instance === undefined) {
    instance = createInstance();
    void instance.init({
      lng: language,
      resources: CATALOGUES,
      defaultNS: 'common',
      initAsync: false,
      // Native text views do not interpret HTML, and interpolated user text must stay unchanged.
      interpolation: { escapeValue: false },
    });
    instancesByLanguage.set(language, instance);
  }
  return instance;
}
