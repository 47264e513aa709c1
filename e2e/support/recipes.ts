import type { Locator } from '@playwright/test';

import type { Translate } from './fixtures';
import type { Phone } from './phone';

export function findField(phone: Phone, name: string): Locator {
  return phone.page.getByRole('textbox', { name, exact: true });
}

export async function selectOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

export async function openRecipeList(phone: Phone, t: Translate): Promise<void> {
  await phone.openTab(t('common:tabs.more'));
  await phone.pressButton(t('recipes:list.summary'));
}

/** Submits the open builder and waits for the recipe. */
export async function generateRecipe(phone: Phone, t: Translate, dish: string): Promise<void> {
  await findField(phone, t('recipes:builder.dish')).fill(dish);
  await phone.pressButton(t('recipes:builder.submit'));
  await phone.findButton(t('recipes:recipe.save')).waitFor();
}

export async function saveRecipe(phone: Phone, t: Translate): Promise<void> {
  await phone.pressButton(t('recipes:recipe.save'));
  await phone.findButton(t('recipes:recipe.delete')).waitFor();
}
