import type { Movement } from '../../src/domain/movement';
import { askQuestion } from '../support/ask';
import { expect, test, type Translate } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { generateRecipe, saveRecipe } from '../support/recipes';
import { scanBarcode } from '../support/scanner';

const CERTIFIED_BARCODE = '2000000000015';

async function completeOnboarding(phone: Phone, t: Translate, movement: Movement): Promise<void> {
  for (const panel of ['ask', 'week', 'privacy'] as const) {
    await expect(phone.findText(t(`account:welcome.${panel}.title`))).toBeVisible();
    await phone.pressButton(t('actions.continue'));
  }
  await phone.page.getByRole('radio', { name: t(`movements.${movement}`) }).click();
  await phone.pressButton(t('actions.continue'));
  await phone.pressButton(t('actions.continue'));
  await phone.pressButton(t('account:start.continueAnonymously'));
}

async function confirmDeviceLocation(phone: Phone, t: Translate): Promise<void> {
  await phone.pressButton(t('location:device.action'));
  await phone.pressButton(t('location:confirm.accept'));
}

async function tryEveryFeature(phone: Phone, t: Translate, question: string, dish: string) {
  await askQuestion(phone, t, question);
  await expect(phone.findText(t('ask:answer.sources'))).toBeVisible();
  await phone.pressButton(t('actions.back'));

  await phone.openTab(t('tabs.calendar'));
  await phone.pressButton(t('reminders:title'));
  await phone.page.getByRole('switch', { name: t('reminders:kinds.candles') }).click();
  await expect
    .poll(() => phone.page.evaluate(() => window.preview.services.notifier.pending()))
    .not.toHaveLength(0);
  await phone.pressButton(t('actions.back'));

  await phone.openTab(t('tabs.scan'));
  await phone.pressButton(t('scan:camera.allow'));
  await scanBarcode(phone.page, CERTIFIED_BARCODE);
  await expect(phone.findText('Oat & honey biscuits')).toBeVisible();

  await phone.openTab(t('tabs.more'));
  await phone.openTab(t('tabs.ask'));
  await phone.pressButton(t('ask:shortcuts.recipe'));
  await generateRecipe(phone, t, dish);
  await saveRecipe(phone, t);
}

test.describe('in French', () => {
  test.use({ locale: 'fr' });

  test('an Orthodox user in Paris reaches every feature', async ({ phone, page, t }) => {
    await phone.launchApp();
    await completeOnboarding(phone, t, 'orthodox');
    await page.getByLabel(t('location:search.label')).fill('paris');
    await phone.pressButton(/^Paris.*France/);

    await expect(phone.findText('17:36')).toBeVisible();
    await tryEveryFeature(phone, t, 'Puis-je réchauffer un plat pendant Chabbat ?', 'Dafina');
  });
});

test.describe('in English', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a Reform user in Chicago reaches every feature', async ({ phone, t }) => {
    await phone.launchApp({ position: 'Chicago', is24HourClock: false, now: '2027-02-04T15:00Z' });
    await completeOnboarding(phone, t, 'reform');
    await confirmDeviceLocation(phone, t);

    await expect(phone.findText(/4:52\sPM/)).toBeVisible();
    await tryEveryFeature(phone, t, 'Is my child Jewish if only the father is?', 'Kugel');
  });
});

test.describe('in Hebrew', () => {
  test.use({ locale: 'he', timezoneId: 'Asia/Jerusalem' });

  test('a user in Jerusalem reaches every feature', async ({ phone, t }) => {
    await phone.launchApp({ position: 'Jerusalem' });
    await completeOnboarding(phone, t, 'unspecified');
    await confirmDeviceLocation(phone, t);
    await phone.pressButton(t('calendar:custom.accept', { minutes: 40 }));

    await expect(phone.findText('16:36')).toBeVisible();
    await tryEveryFeature(phone, t, 'מה מברכים על בננה?', 'מרק ירקות');
  });
});
