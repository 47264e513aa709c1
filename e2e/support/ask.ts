import type { Locator } from '@playwright/test';

import type { Translate } from './fixtures';
import type { Phone } from './phone';

export function findComposer(phone: Phone, t: Translate): Locator {
  return phone.page.getByRole('textbox', { name: t('ask:composer.label') });
}

export async function sendQuestion(phone: Phone, t: Translate, text: string): Promise<void> {
  await findComposer(phone, t).fill(text);
  await phone.pressButton(t('ask:composer.send'));
}

/** Asks the first question of a conversation and waits for its stored answer. */
export async function askQuestion(phone: Phone, t: Translate, text: string): Promise<void> {
  await sendQuestion(phone, t, text);
  await phone.findButton(t('ask:menu.title')).waitFor();
}
