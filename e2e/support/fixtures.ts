import { test as base, expect } from '@playwright/test';
import type { FlatNamespace, TFunction } from 'i18next';

import type { Language } from '../../src/domain/language';
import { getI18n } from '../../src/i18n/i18n';
import { Phone } from './phone';

export type Translate = TFunction<['common', ...FlatNamespace[]]>;

interface Fixtures {
  phone: Phone;
  language: Language;
  /** Translates a key such as `ask:title` into the project's language. */
  t: Translate;
}

export const test = base.extend<Fixtures>({
  phone: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },
  language: ({ locale }, provide) => provide(locale as Language),
  t: ({ language }, provide) => provide(getI18n(language).t as Translate),
});

export { expect };
