import { expect } from '@playwright/test';

import { RECORD_STORAGE_NAME } from '../../src/services/storage/recordStore';
import { readEmailCode } from './mail';
import type { Phone } from './phone';

/** Goes from the first panel to the choice between an anonymous account and e-mail. */
export async function completeIntroduction(phone: Phone): Promise<void> {
  for (const title of ['Ask anything', 'Ready for Shabbat', 'Personal, and private']) {
    await expect(phone.findText(title)).toBeVisible();
    await phone.pressButton('Continue');
  }
  await phone.page.getByRole('radio', { name: 'Conservative' }).click();
  await phone.pressButton('Continue');
  await expect(phone.page.getByRole('radio', { name: 'English' })).toBeChecked();
  await phone.pressButton('Continue');
}

/** Fills the e-mail screen, and then the code screen with the code from the mail sink. */
export async function verifyEmail(phone: Phone, email: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await phone.pressButton('Send me a code');
  const codeField = phone.page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(await readEmailCode(email));
}

export async function openPrivacy(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressButton(/^Privacy/);
}

/** Exports from the Privacy screen and returns the text of the shared file. */
export async function exportData(phone: Phone): Promise<string> {
  const readSharedTexts = () =>
    phone.page.evaluate(() => window.preview.services.sharing.sharedTexts);
  const previousCount = (await readSharedTexts()).length;
  await phone.pressButton(/^Export my data/);
  await expect.poll(readSharedTexts).toHaveLength(previousCount + 1);
  return (await readSharedTexts())[previousCount] ?? '';
}

export function listRecordKeys(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(
    name => window.preview.services.openStorage(name).getAllKeys(),
    RECORD_STORAGE_NAME,
  );
}

/** Completes the Location step. */
export async function selectCity(phone: Phone, name: string): Promise<void> {
  await phone.page.getByLabel('Search for a city').fill(name);
  await phone.pressButton(new RegExp(`^${name}`));
  await phone.page.getByRole('tab', { name: 'More' }).waitFor();
}
