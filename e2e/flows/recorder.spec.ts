import { expect, test } from '../support/fixtures';
import { advanceRecording, openRecorder, saveRecording, startRecording } from '../support/recorder';

const FAKE_MODEL_TEXT = /Shabbat begins before sunset/;
const JOB_TIMEOUT = { timeout: 45_000 };

test.beforeEach(({ phone }) => phone.launchSignedIn());

test('acceptance check 12: an offline recording is summarized once online', async ({
  phone,
  t,
}) => {
  await phone.updateDevice({ isOnline: false });
  await openRecorder(phone, t);
  await saveRecording(phone, t, 60);
  await expect(phone.findText(/^Recorded$/)).toBeVisible();
  await expect(phone.findButton('Process when online')).toBeVisible();

  await phone.updateDevice({ isOnline: true });
  const jobDeletion = phone.page.waitForResponse(
    response => response.request().method() === 'DELETE',
    JOB_TIMEOUT,
  );
  await phone.pressButton(/^Summarize/);

  await expect(phone.findText(/^Done$/)).toBeVisible(JOB_TIMEOUT);
  await expect(phone.page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  await expect(phone.findText(FAKE_MODEL_TEXT)).toBeVisible();
  expect((await jobDeletion).status()).toBe(204);
});

test('"Process when online" runs after a restart and a reconnection', async ({ phone, t }) => {
  await phone.updateDevice({ isOnline: false });
  await openRecorder(phone, t);
  await saveRecording(phone, t, 10);
  await phone.pressButton('Process when online');
  await phone.pressButton(/^Extract key points/);
  await phone.findText('Waiting for a connection').waitFor();
  await phone.restartApp();
  await openRecorder(phone, t);

  await phone.updateDevice({ isOnline: true });

  await expect(phone.findText(/^Key points$/)).toBeVisible(JOB_TIMEOUT);
});

test('a recording can be transcribed after the app was killed during it', async ({ phone, t }) => {
  await openRecorder(phone, t);
  await startRecording(phone, t, 20);
  await phone.restartApp();
  await openRecorder(phone, t);
  await phone.pressButton(/^Recording 1/);

  await phone.pressButton(/Every word/);

  await expect(phone.findText(FAKE_MODEL_TEXT)).toBeVisible(JOB_TIMEOUT);
});

test('playback continues from a position on the seek bar', async ({ phone, t }) => {
  await openRecorder(phone, t);
  await saveRecording(phone, t, 100);
  const slider = phone.page.getByRole('slider');

  await slider.click();
  await phone.pressButton(/^Play$/);

  await expect(slider).toHaveAttribute('aria-valuetext', /^0:5[3-9]$/);
});

test('a dictated question is editable before it is sent', async ({ phone }) => {
  await phone.pressButton('Dictate a question');
  await phone.findText(/^Recording$/).waitFor();
  await advanceRecording(phone, 4);

  await phone.pressButton('Done');

  const composer = phone.page.getByRole('textbox');
  await expect(composer).toHaveValue(FAKE_MODEL_TEXT, JOB_TIMEOUT);
  await expect(composer).toBeEditable();
});
