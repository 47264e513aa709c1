import type { i18n as I18n } from 'i18next';

import { askQuestion, sendQuestion } from '../support/ask';
import { controlNextReply } from '../support/fakeModel';
import type { Phone } from '../support/phone';
import { expect, test } from './support/faultFixtures';

const QUESTION = 'May I take a taxi on Shabbat?';
const ANSWER_START = /^The Torah/;
const ANSWER_END = 'For your own situation, ask your rabbi.';
const UNAVAILABLE_MESSAGE = /Shamash is briefly unavailable/;

async function startSlowAnswer(phone: Phone, t: I18n['t']): Promise<void> {
  await controlNextReply({ match: QUESTION, tokenDelayMs: 60 });
  await sendQuestion(phone, t, QUESTION);
  await expect(phone.findText(ANSWER_START)).toBeVisible();
}

/** Reads the thread from the server, because the screen could come from the phone's cache. */
async function expectOneStoredExchange(phone: Phone): Promise<void> {
  await expect(phone.findText(ANSWER_END)).toBeVisible();
  await phone.restartApp();
  const download = phone.page.waitForResponse(/\/messages\?/);
  await phone.pressButton(QUESTION);

  expect((await (await download).json()).items).toMatchObject([
    { role: 'assistant', status: 'sent' },
    { role: 'user', status: 'sent', text: QUESTION },
  ]);
}

test.beforeEach(({ phone }) => phone.launchSignedIn());

test('a question asked without PostgreSQL is kept for Retry', async ({ phone, stack, t }) => {
  await stack.postgres.stop('SIGINT');
  await sendQuestion(phone, t, QUESTION);
  await expect(phone.findText(UNAVAILABLE_MESSAGE)).toBeVisible();

  await stack.postgres.start();
  await phone.pressButton('Retry');

  await expectOneStoredExchange(phone);
});

test('an answer that PostgreSQL could not store is shown as failed', async ({
  phone,
  stack,
  t,
}) => {
  await startSlowAnswer(phone, t);
  await stack.postgres.stop('SIGINT');
  await expect(phone.findText(UNAVAILABLE_MESSAGE)).toBeVisible();

  await stack.postgres.start();
  await phone.pressButton('Retry');

  await expectOneStoredExchange(phone);
});

test('an acknowledged answer survives a crash of PostgreSQL', async ({ phone, stack, t }) => {
  await askQuestion(phone, t, QUESTION);

  // SIGQUIT skips the checkpoint, so the next start recovers from the write-ahead log.
  await stack.postgres.stop('SIGQUIT');
  await stack.postgres.start();

  await expectOneStoredExchange(phone);
});

test('a screen that failed without PostgreSQL loads by itself', async ({ phone, stack }) => {
  await stack.postgres.stop('SIGINT');
  await phone.openTab('More');
  await phone.pressButton(/^Memory/);
  await expect(phone.findButton('Retry')).toBeVisible();

  await stack.postgres.start();

  await expect(phone.findText('Nothing remembered yet')).toBeVisible();
});

test('a question is answered without Redis', async ({ phone, stack, t }) => {
  await stack.redis.kill();

  await sendQuestion(phone, t, QUESTION);

  await expectOneStoredExchange(phone);
});

test('a fact is remembered once the stopped worker is back', async ({ phone, stack, t }) => {
  await stack.worker.stop();
  await askQuestion(phone, t, "I'm vegetarian");

  await stack.worker.start();

  await expect(async () => {
    await phone.restartApp();
    await phone.openTab('More');
    await phone.pressButton(/^Memory/);
    await expect(phone.findButton(/^Vegetarian/)).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
});

test('an open answer finishes when the API gets SIGTERM', async ({ phone, stack, t }) => {
  await startSlowAnswer(phone, t);

  await stack.api.stop();
  await stack.api.start();

  await expectOneStoredExchange(phone);
});

for (const name of ['api', 'model'] as const) {
  test(`Retry completes an answer after SIGKILL of the ${name}`, async ({ phone, stack, t }) => {
    await startSlowAnswer(phone, t);
    await stack[name].kill();
    await expect(phone.findButton('Retry')).toBeVisible();

    await stack[name].start();
    await phone.pressButton('Retry');

    await expectOneStoredExchange(phone);
  });
}

test('a launch without the API keeps the account and its answers', async ({ phone, stack, t }) => {
  await askQuestion(phone, t, QUESTION);
  await stack.api.kill();

  await phone.restartApp();
  await phone.pressButton(QUESTION);
  await expect(phone.findText(ANSWER_END)).toBeVisible();

  await stack.api.start();
  await expectOneStoredExchange(phone);
});
