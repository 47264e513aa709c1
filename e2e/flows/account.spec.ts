import {
  completeIntroduction,
  exportData,
  listRecordKeys,
  openPrivacy,
  selectCity,
  verifyEmail,
} from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { createEmailAccount, createEmailAddress } from '../support/mail';
import type { Phone } from '../support/phone';

const readExport = async (phone: Phone) => JSON.parse(await exportData(phone));

async function confirmDeletion(phone: Phone) {
  await openPrivacy(phone);
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete everything');
}

test('a new user onboards anonymously and stays signed in after a restart', async ({
  phone,
  page,
}) => {
  await phone.launchApp();
  await completeIntroduction(phone);
  await phone.pressButton('Continue anonymously');
  await selectCity(phone, 'Sarcelles');

  await phone.restartApp();
  await openPrivacy(phone);
  await expect(page.getByText('You’re anonymous')).toBeVisible();
  expect(await readExport(phone)).toMatchObject({
    profile: { isAnonymous: true, movement: 'conservative', language: 'en' },
    phoneRecords: { place: { name: 'Sarcelles' } },
  });
});

test('a swipe moves between the welcome panels', async ({ phone, page }) => {
  await phone.launchApp();
  await expect(phone.findText('Ask anything')).toBeVisible();
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 10 });
  await page.mouse.up();
  await expect(phone.findText('Ready for Shabbat')).toBeVisible();
});

test('an e-mail keeps the account, and opens it again after sign-out', async ({ phone }) => {
  const email = createEmailAddress();
  await phone.launchSignedIn();
  await openPrivacy(phone);
  const { profile } = await readExport(phone);
  await phone.pressButton(/^Add an e-mail/);
  await verifyEmail(phone, email);
  await expect(phone.findText('Your account is private')).toBeVisible();

  await phone.pressButton('Back');
  await phone.pressButton('Sign out');
  await phone.pressButton('Sign out and erase');
  await completeIntroduction(phone);
  await phone.pressButton('Continue with e-mail');
  await verifyEmail(phone, email);
  await selectCity(phone, 'Sarcelles');

  await openPrivacy(phone);
  expect((await readExport(phone)).profile).toMatchObject({ id: profile.id, isAnonymous: false });
});

test('an address that has an account offers a switch to it', async ({ phone }) => {
  const email = createEmailAddress();
  const userId = await createEmailAccount(email);
  await phone.launchSignedIn();
  await openPrivacy(phone);
  await phone.pressButton(/^Add an e-mail/);
  await verifyEmail(phone, email);
  await phone.pressButton('Switch account');

  await openPrivacy(phone);
  expect((await readExport(phone)).profile.id).toBe(userId);
});

test('a lost refresh response does not cost the account', async ({ phone, page }) => {
  await phone.launchSignedIn();
  await openPrivacy(phone);
  await page.route('**/api/export', route => route.fulfill({ status: 401 }), { times: 2 });
  await page.route(
    '**/api/auth/refresh',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.pressButton(/^Export my data/);
  await expect(phone.findText(/can’t be reached/)).toBeVisible();

  expect((await readExport(phone)).profile.isAnonymous).toBe(true);
});

test('deletion erases the account and the phone', async ({ phone, page, request }) => {
  await phone.launchSignedIn();
  const deletionRequest = page.waitForRequest(sent => sent.method() === 'DELETE');
  await confirmDeletion(phone);
  await expect(phone.findText('Your account is deleted')).toBeVisible();

  const { authorization = '' } = (await deletionRequest).headers();
  expect((await request.get('/api/profile', { headers: { authorization } })).status()).toBe(401);
  expect(await listRecordKeys(phone)).toEqual(['keyCheck']);
});

test('a deletion whose response was lost finishes on the next launch', async ({ phone, page }) => {
  await phone.launchSignedIn();
  await page.route('**/api/account', async route => {
    await route.fetch();
    await route.abort();
  });
  await confirmDeletion(phone);
  await expect(phone.findText(/can’t be reached/)).toBeVisible();

  await page.unroute('**/api/account');
  await phone.restartApp();
  await expect(phone.findText('Your account is deleted')).toBeVisible();
  expect(await listRecordKeys(phone)).toEqual(['keyCheck']);
});
