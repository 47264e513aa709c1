import { createEmailAccount, createEmailAddress, readEmailCode } from '../support/mail';
import { expect, test } from '../support/screenshotFixtures';

test('onboarding', async ({ phone, page, t, captureState }) => {
  const pressContinue = () => phone.pressButton(t('actions.continue'));
  await phone.launchApp();
  for (const panel of ['ask', 'week', 'privacy'] as const) {
    await expect(phone.findText(t(`account:welcome.${panel}.title`))).toBeVisible();
    await captureState(`account-welcome-${panel}`);
    await pressContinue();
  }
  await page.getByRole('radio', { name: t('movements.conservative') }).click();
  await captureState('account-movement-step');
  await pressContinue();
  await captureState('account-language-step');
  await pressContinue();
  await captureState('account-start');

  await phone.pressButton(t('account:start.continueWithEmail'));
  await captureState('account-email-sign-in');
  await phone.pressButton(t('actions.back'));

  await phone.updateDevice({ isOnline: false });
  await phone.pressButton(t('account:start.continueAnonymously'));
  await expect(phone.findText(t('account:errors.offline'))).toBeVisible();
  await captureState('account-start-offline');
});

test('e-mail and account switch', async ({ phone, page, t, captureState }) => {
  const email = createEmailAddress();
  await createEmailAccount(email);
  await phone.launchSignedIn();
  await phone.openTab(t('tabs.more'));
  await phone.pressButton(t('account:profile.title'));
  await captureState('account-profile');

  await phone.pressButton(t('account:email.add.title'));
  const emailField = page.getByRole('textbox', { name: t('account:email.label') });
  await emailField.fill('miriam@example');
  await phone.pressButton(t('account:email.sendCode'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('account-email-invalid');

  await emailField.fill(email);
  await phone.pressButton(t('account:email.sendCode'));
  const codeField = page.getByRole('textbox', { name: t('account:code.label'), exact: true });
  await codeField.fill('481');
  await captureState('account-email-code');

  const code = await readEmailCode(email);
  await codeField.fill(code === '481000' ? '481001' : '481000');
  await expect(page.getByRole('alert').filter({ visible: true })).toBeVisible();
  await captureState('account-email-code-wrong');

  await codeField.fill(code);
  await expect(phone.findText(t('account:switch.title'))).toBeVisible();
  await captureState('account-switch');

  await phone.pressButton(t('account:switch.confirm'));
  await phone.openTab(t('tabs.more'));
  await phone.pressButton(t('account:profile.title'));
  await captureState('account-profile-email');
  await phone.pressButton(t('actions.back'));

  await phone.pressButton(t('account:privacy.title'));
  await captureState('account-privacy-email');
  await phone.pressButton(t('actions.back'));

  await phone.pressButton(t('account:signOut.action'));
  await captureState('account-sign-out-email');
});

test('More', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn({ movement: 'conservative' });
  await phone.openTab(t('tabs.more'));
  await captureState('account-more');
  for (const setting of ['movement', 'language', 'appearance'] as const) {
    await phone.pressButton(t(`account:${setting}.label`));
    await captureState(`account-${setting}`);
    await phone.pressButton(t('actions.back'));
  }
  await phone.pressButton(t('account:signOut.action'));
  await captureState('account-sign-out');
  await phone.updateDevice({ isOnline: false });
  await captureState('account-sign-out-offline');
  await phone.pressButton(t('actions.cancel'));

  await phone.pressButton(t('account:about.title'));
  await captureState('account-about');
  await phone.pressButton(t('account:licenses.title'));
  await captureState('account-licenses');
  await phone.findButton(/@babel\/runtime/).evaluate(row => row.scrollIntoView());
  await captureState('account-licenses-libraries');
  await phone.pressButton(/@hebcal\/core/);
  await captureState('account-license');
});

test('Privacy and deletion', async ({ phone, page, t, captureState }) => {
  await page.route('**/account/summary', route =>
    route.fulfill({ json: { recordCounts: { conversations: 12, memoryFacts: 4, recipes: 3 } } }),
  );
  await phone.launchSignedIn();
  await phone.openTab(t('tabs.more'));
  await phone.pressButton(t('account:privacy.title'));
  await expect(phone.findText(/12/)).toBeVisible();
  await captureState('account-privacy');

  await phone.pressButton(t('account:assistantData.title'));
  await captureState('account-assistant-data');
  await phone.pressButton(t('actions.back'));

  await phone.updateDevice({ isOnline: false });
  await phone.pressButton(t('account:export.title'));
  await expect(phone.findText(t('account:errors.offline'))).toBeVisible();
  await captureState('account-export-failed');

  await phone.pressButton(t('account:deletion.action'));
  await captureState('account-deletion-offline');
  await phone.updateDevice({ isOnline: true });
  await expect(phone.findText(t('account:errors.offline'))).toBeHidden({ timeout: 10_000 });
  await captureState('account-deletion');

  await page.route('**/api/account', route => route.abort());
  await phone.pressButton(t('account:deletion.confirm'));
  await expect(phone.findText(t('account:errors.offline'))).toBeVisible();
  await captureState('account-deletion-pending');

  await page.unroute('**/api/account');
  await phone.pressButton(t('actions.retry'));
  await expect(phone.findText(t('account:deletion.done.title'))).toBeVisible();
  await captureState('account-deleted');
});

test('recovery', async ({ phone, page, t, captureState }) => {
  await phone.launchSignedIn();
  await phone.updateDevice({ isKeychainReadable: false });
  await phone.restartApp();
  await expect(phone.findText(t('account:storageUnavailable.title'))).toBeVisible();
  await captureState('account-storage-unavailable');

  await page.evaluate(() => window.preview.services.keychain.removeItem('dataKey'));
  await phone.updateDevice({ isKeychainReadable: true });
  await expect(phone.findText(t('account:keyLost.title'))).toBeVisible();
  await captureState('account-key-lost');

  await page.route('**/api/**', route =>
    route.fulfill({ status: 401, json: { code: 'invalid_refresh_token', message: 'Ended.' } }),
  );
  await phone.pressButton(t('account:keyLost.action'));
  await expect(phone.findText(t('account:sessionEnded.title'))).toBeVisible();
  await captureState('account-session-ended');

  await phone.pressButton(t('account:erase.action'));
  await captureState('account-erase');
});

test('unsaved text in a sheet', async ({ phone, page, t, captureState }) => {
  await phone.launchSignedIn();
  await phone.openTab(t('tabs.more'));
  await phone.pressButton(t('memory:title'));
  await phone.pressButton(t('memory:add.action'));
  await page.getByRole('textbox', { name: t('memory:factLabel') }).fill('Miriam');
  await phone.pressButton(t('actions.close'));
  await expect(phone.findText(t('discard.title'))).toBeVisible();
  await captureState('account-discard-text');
});

test('render error', async ({ phone, page, t, captureState }) => {
  await phone.launchSignedIn();
  await page.evaluate(() => {
    window.preview.services.clock.getNow = () => {
      throw new Error('The clock is unavailable.');
    };
  });
  await phone.openTab(t('tabs.calendar'));
  await expect(phone.findText(t('states.crash'))).toBeVisible();
  await captureState('account-render-error');
});
