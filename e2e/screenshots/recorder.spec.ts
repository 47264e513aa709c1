import type { i18n as I18n } from 'i18next';

import type { Phone } from '../support/phone';
import { advanceRecording, openRecorder, saveRecording, startRecording } from '../support/recorder';
import { expect, test } from '../support/screenshotFixtures';

const JOB_TIMEOUT = { timeout: 45_000 };
const SUBMISSION_URL = '**/api/recordings/process';
const DICTATION_URL = '**/api/recordings/dictate';
const JOB_URL = '**/api/recordings/jobs/*';

const TITLES = {
  en: ['Tuesday Talmud class', 'Notes for a d’var Torah', 'Grandma’s challah'],
  fr: ['Cours de Talmud du mardi', 'Notes pour un dvar Torah', 'La halla de mamie'],
  he: ['שיעור הגמרא של יום שלישי', 'רעיונות לדבר תורה', 'החלה של סבתא'],
} as const;

test.slow();

const pressMode = (phone: Phone, t: I18n['t'], mode: 'transcribe' | 'summarize' | 'keypoints') =>
  phone.pressButton(t(`recorder:modes.${mode}.action`));

async function renameRecording(phone: Phone, t: I18n['t'], title: string): Promise<void> {
  await phone.pressButton(t('common:actions.moreOptions'));
  await phone.pressButton(t('common:actions.rename'));
  await phone.page.getByRole('textbox').fill(title);
  await phone.page.getByRole('button', { name: t('common:actions.save'), exact: true }).click();
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function goBack(phone: Phone, t: I18n['t']): Promise<void> {
  await phone.page.getByRole('button', { name: t('common:actions.back'), exact: true }).click();
}

test('recording', async ({ phone, t, language, captureState }) => {
  await phone.launchSignedIn();
  await openRecorder(phone, t);
  await phone.findText(t('recorder:list.emptyTitle')).waitFor();
  await captureState('recorder-empty');

  await phone.updateDevice({ isOnline: false });
  await saveRecording(phone, t, 36);
  await renameRecording(phone, t, TITLES[language][2]);
  await captureState('recorder-detail-offline');
  await phone.pressButton(t('recorder:processing.whenOnline'));
  await captureState('recorder-process-when-online');
  await pressMode(phone, t, 'transcribe');
  await phone.findText(t('recorder:processing.offlineTitle')).waitFor();
  await captureState('recorder-detail-waiting');
  await goBack(phone, t);
  await captureState('recorder-offline');

  await phone.page.route(JOB_URL, route => route.abort());
  await phone.updateDevice({ isOnline: true });
  await phone.findText(t('recorder:states.processing')).waitFor();
  await saveRecording(phone, t, 222);
  await renameRecording(phone, t, TITLES[language][1]);
  await goBack(phone, t);
  await startRecording(phone, t, 760);
  await phone.page.waitForTimeout(4000);
  await captureState('recorder-recording');
  await phone.pressButton(t('recorder:capture.pause'));
  await captureState('recorder-paused');

  await phone.findText(TITLES[language][1]).click();
  await phone.findText(t('recorder:player.unavailable')).waitFor();
  await captureState('recorder-detail-while-recording');
  await goBack(phone, t);

  await phone.page.evaluate(() => window.preview.services.audio.recorder.simulatePhoneCall());
  await phone.findText(t('recorder:stopReasons.interruption')).waitFor();
  await captureState('recorder-detail-interrupted');
});

test('processing', async ({ phone, t, language, captureState }) => {
  await phone.launchSignedIn();
  await openRecorder(phone, t);
  await saveRecording(phone, t, 95);
  await renameRecording(phone, t, TITLES[language][0]);
  await phone.pressButton(t('recorder:player.skipForward'));
  await captureState('recorder-detail-recorded');

  await phone.page.route(SUBMISSION_URL, () => undefined);
  await pressMode(phone, t, 'summarize');
  await phone.findText(t('recorder:processing.uploading')).waitFor();
  await captureState('recorder-detail-uploading');
  await phone.pressButton(t('common:actions.cancel'));

  const json = { code: 'processing_failed', message: t('recorder:processing.failed') };
  await phone.page.route(SUBMISSION_URL, route => route.fulfill({ status: 500, json }));
  await pressMode(phone, t, 'summarize');
  await phone.findText(t('recorder:processing.failed')).waitFor();
  await captureState('recorder-detail-failed');

  await phone.page.unroute(SUBMISSION_URL);
  await phone.page.route(JOB_URL, route => route.fulfill({ json: { status: 'processing' } }));
  await phone.pressButton(t('common:actions.retry'));
  await phone.findText(t('recorder:modes.summarize.processing')).waitFor();
  await captureState('recorder-detail-processing');

  await phone.page.unroute(JOB_URL);
  await expect(phone.findText(t('recorder:results.notice'))).toBeVisible(JOB_TIMEOUT);
  await captureState('recorder-summary');
  await pressMode(phone, t, 'keypoints');
  await expect(phone.page.getByRole('radio')).toHaveCount(3, JOB_TIMEOUT);
  await captureState('recorder-key-points');
  await phone.page.getByRole('radio').last().click();
  await captureState('recorder-transcript');

  await phone.pressButton(t('common:actions.moreOptions'));
  await captureState('recorder-menu');
  await phone.pressButton(t('common:actions.rename'));
  await phone.page.getByRole('textbox').waitFor();
  await captureState('recorder-rename');
  await phone.pressButton(t('common:actions.cancel'));
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.pressButton(t('common:actions.moreOptions'));
  await phone.pressButton(t('common:actions.delete'));
  await phone.findText(t('recorder:delete.message')).waitFor();
  await captureState('recorder-delete');
});

test('refusals', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn({ microphone: 'denied' });
  await openRecorder(phone, t);
  await phone.findText(t('recorder:microphone.denied.title')).waitFor();
  await captureState('recorder-denied');

  await phone.updateDevice({ microphone: 'unavailable' });
  await phone.findText(t('recorder:microphone.unavailable.title')).waitFor();
  await captureState('recorder-no-microphone');

  await phone.updateDevice({ microphone: 'granted', isStorageFull: true });
  await phone.pressButton(t('recorder:capture.start'));
  await phone.findText(t('recorder:errors.storageFull')).waitFor();
  await captureState('recorder-storage-full');
});

test('unreadable storage', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn();
  await phone.findText(t('common:tabs.more')).waitFor();
  await phone.updateDevice({ storageStatus: 'slow' });
  await openRecorder(phone, t);
  await phone.findButton(t('recorder:capture.start')).waitFor();
  await captureState('recorder-loading');

  await phone.updateDevice({ storageStatus: 'failing' });
  await phone.findText(t('recorder:list.error')).waitFor();
  await captureState('recorder-error');
});

test('dictation', async ({ phone, t, captureState }) => {
  await phone.launchSignedIn({ microphone: 'denied' });
  await phone.pressButton(t('recorder:dictation.title'));
  await phone.findText(t('recorder:microphone.denied.title')).waitFor();
  await captureState('recorder-dictation-denied');
  await phone.pressButton(t('common:actions.cancel'));

  await phone.updateDevice({ microphone: 'granted' });
  await phone.pressButton(t('recorder:dictation.title'));
  await phone.page.waitForTimeout(3000);
  await advanceRecording(phone, 3);
  await captureState('recorder-dictation');

  await phone.page.route(DICTATION_URL, route => route.abort());
  await phone.pressButton(t('common:actions.done'));
  await phone.findButton(t('common:actions.retry')).waitFor();
  await captureState('recorder-dictation-failed');

  await phone.page.route(DICTATION_URL, () => undefined);
  await phone.pressButton(t('common:actions.retry'));
  await captureState('recorder-dictation-transcribing');
});
