import type { Translate } from './fixtures';
import type { Phone } from './phone';

export async function openRecorder(phone: Phone, t: Translate): Promise<void> {
  await phone.openTab(t('common:tabs.more'));
  await phone.pressButton(t('recorder:description'));
}

/** The preview's recorder follows the simulated clock. */
export async function advanceRecording(phone: Phone, seconds: number): Promise<void> {
  const now = await phone.page.evaluate(() => window.preview.services.clock.getNow());
  await phone.setClock(new Date(now + seconds * 1000).toISOString());
  await phone.page.waitForTimeout(300);
}

export async function startRecording(phone: Phone, t: Translate, seconds: number): Promise<void> {
  await phone.pressButton(t('recorder:capture.start'));
  await phone.findButton(t('recorder:capture.stop')).waitFor();
  await advanceRecording(phone, seconds);
}

/** Ends on the new recording's screen. */
export async function saveRecording(phone: Phone, t: Translate, seconds: number): Promise<void> {
  await startRecording(phone, t, seconds);
  await phone.pressButton(t('recorder:capture.stop'));
  await phone.page.getByRole('slider').waitFor();
}
