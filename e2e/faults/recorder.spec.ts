import { controlNextReply, fetchModelRequests } from '../support/fakeModel';
import type { Phone } from '../support/phone';
import { openRecorder, saveRecording } from '../support/recorder';
import { expect, test } from './support/faultFixtures';

/** Covers the worker's requeue interval and the app's retry interval. */
const RECOVERY_TIMEOUT = { timeout: 90_000 };
const TRANSCRIBE_BUTTON = /Every word/;

async function isTranscriptionOpen(): Promise<boolean> {
  const requests = await fetchModelRequests();
  return requests.some(({ path, isOpen }) => isOpen && path.endsWith('/transcriptions'));
}

/** Resolves while the worker is waiting for the model. */
async function startSlowJob(phone: Phone, delayMs: number): Promise<void> {
  await controlNextReply({ match: 'audio.wav', firstTokenDelayMs: delayMs });
  await phone.pressButton(TRANSCRIBE_BUTTON);
  await expect.poll(isTranscriptionOpen).toBe(true);
}

async function expectTranscript(phone: Phone): Promise<void> {
  await expect(phone.findText(/Shabbat begins before sunset/)).toBeVisible(RECOVERY_TIMEOUT);
}

test.beforeEach(async ({ phone, t }) => {
  await phone.launchSignedIn();
  await openRecorder(phone, t);
  await saveRecording(phone, t, 10);
});

test('a job finishes after SIGKILL of the whole worker', async ({ phone, stack }) => {
  await startSlowJob(phone, 60_000);

  await stack.worker.kill();
  await expect(phone.findText('Writing the transcript')).toBeVisible();
  await stack.worker.start();

  await expectTranscript(phone);
});

test('a job finishes after Redis has lost its task', async ({ phone, stack }) => {
  await stack.worker.stop();
  await phone.pressButton(TRANSCRIBE_BUTTON);
  await expect(phone.findText('Writing the transcript')).toBeVisible();

  await stack.redis.kill();
  await stack.redis.start();
  await stack.worker.start();

  await expectTranscript(phone);
});

test('a job that was accepted without Redis finishes once it is back', async ({ phone, stack }) => {
  await stack.redis.kill();
  await phone.pressButton(TRANSCRIBE_BUTTON);
  await expect(phone.findText('Writing the transcript')).toBeVisible();

  await stack.redis.start();

  await expectTranscript(phone);
});

test('an upload waits while the API is down', async ({ phone, stack }) => {
  await stack.api.kill();
  const upload = phone.page.waitForResponse(/\/recordings\/process/);
  await phone.pressButton(TRANSCRIBE_BUTTON);
  await upload;
  await expect(phone.findText('Waiting to upload')).toBeVisible();

  await stack.api.start();

  await expectTranscript(phone);
});

test('a job finishes when PostgreSQL is down at its end', async ({ phone, stack }) => {
  await startSlowJob(phone, 4000);

  await stack.postgres.stop('SIGINT');
  await expect.poll(isTranscriptionOpen).toBe(false);
  await stack.postgres.start();

  await expectTranscript(phone);
});

test('a job finishes after a restart of the model', async ({ phone, stack }) => {
  await startSlowJob(phone, 60_000);

  await stack.model.kill();
  await stack.model.start();

  await expectTranscript(phone);
});
