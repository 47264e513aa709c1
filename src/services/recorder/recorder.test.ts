import { seedRecording, startRecorder } from '../../../test/factories/recordings';
import { MAX_RECORDING_MS } from '../../domain/recorder/recording';
import { MIN_FREE_BYTES } from './audioCapture';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startRecording() {
  const context = await startRecorder();
  const saved = context.recorder.record('Class', undefined);
  await flushPromises();
  const readRecording = async () => {
    await flushPromises();
    return (await context.recordings.getAll())[0];
  };
  const { recorder: microphone, files } = context.services.audio;
  return { ...context, microphone, files, capture: context.recorder.capture, saved, readRecording };
}

it('stores the duration without the pauses', async () => {
  const { microphone, capture, readRecording } = await startRecording();
  microphone.advance(10_000);
  await capture.pause();
  microphone.advance(60_000);
  await capture.resume();
  microphone.advance(2000);

  capture.stop();

  expect(await readRecording()).toMatchObject({ durationSec: 12, stopReason: 'user' });
});

it('stops at 30 minutes', async () => {
  const { microphone, readRecording } = await startRecording();

  microphone.advance(MAX_RECORDING_MS + 300);

  expect(await readRecording()).toMatchObject({ durationSec: 1800, stopReason: 'limit' });
  expect(microphone.status).toBe('idle');
});

it('keeps what was recorded before a phone call', async () => {
  const { microphone, readRecording } = await startRecording();
  microphone.advance(42_000);

  microphone.options?.onInterruption();

  expect(await readRecording()).toMatchObject({ durationSec: 42, stopReason: 'interruption' });
});

it('keeps what was recorded when the recorder refuses to resume', async () => {
  const { microphone, capture, readRecording } = await startRecording();
  microphone.advance(42_000);
  await capture.pause();
  jest.spyOn(microphone, 'resume').mockRejectedValue(new Error('No microphone'));

  await capture.resume();

  expect(await readRecording()).toMatchObject({ durationSec: 42, stopReason: 'interruption' });
});

it('stops and saves before the disk is full', async () => {
  const { microphone, files, readRecording } = await startRecording();
  files.freeBytes = MIN_FREE_BYTES - 1;

  microphone.advance(6000);

  expect(await readRecording()).toMatchObject({ durationSec: 6, stopReason: 'storageFull' });
});

it('stops and saves when the file can no longer be written', async () => {
  const { microphone, readRecording } = await startRecording();
  microphone.advance(6000);

  microphone.options?.onWriteFailure();

  expect(await readRecording()).toMatchObject({ durationSec: 6, stopReason: 'storageFull' });
});

it('keeps the last checkpoint when the final write fails', async () => {
  const { microphone, capture, store, readRecording } = await startRecording();
  microphone.advance(10_000);
  await flushPromises();
  jest.spyOn(store.storage, 'write').mockRejectedValue(new Error('Disk full'));
  microphone.advance(2000);

  capture.stop();

  expect(await readRecording()).toMatchObject({ durationSec: 10 });
});

it('has stored a running recording as a killed app would find it', async () => {
  const { microphone, readRecording } = await startRecording();

  microphone.advance(15_000);

  expect(await readRecording()).toMatchObject({ durationSec: 15, stopReason: 'appClosed' });
});

it('discards a recording without sound', async () => {
  const { capture, files, saved, readRecording } = await startRecording();

  capture.stop();

  expect([await saved, await readRecording(), files.fileNames.size]).toEqual([false, undefined, 0]);
});

it('refuses to start on a full disk', async () => {
  const { recorder, services } = await startRecorder();
  services.audio.files.freeBytes = 0;

  await expect(recorder.record('Class', undefined)).rejects.toMatchObject({
    reason: 'storageFull',
  });
});

it('releases the microphone and deletes the audio when the record cannot be stored', async () => {
  const { recorder, services, store } = await startRecorder();
  jest.spyOn(store.storage, 'write').mockRejectedValue(new Error('Disk full'));

  await expect(recorder.record('Class', undefined)).rejects.toThrow('Disk full');

  expect([services.audio.recorder.status, services.audio.files.fileNames.size]).toEqual([
    'idle',
    0,
  ]);
});

it('keeps a recording running when a dictation is refused and stopped', async () => {
  const { recorder, services } = await startRecorder();
  void recorder.record('Class', undefined);
  await flushPromises();

  await expect(recorder.dictation.record()).rejects.toMatchObject({ reason: 'busy' });
  recorder.dictation.stop();
  await flushPromises();

  expect(services.audio.recorder.status).toBe('recording');
});

it('stops playback before it records', async () => {
  const context = await startRecorder();
  await context.recorder.playback.toggle(await seedRecording(context));

  void context.recorder.record('Class', undefined);
  await flushPromises();

  expect(context.services.audio.player.status).toBe('idle');
});

it('releases the microphone and deletes all audio at sign-out', async () => {
  const { session, microphone, files } = await startRecording();

  await session.signOut();

  expect([microphone.status, files.fileNames.size]).toEqual(['idle', 0]);
});

it('deletes all audio with the account', async () => {
  const context = await startRecorder();
  await seedRecording(context);

  await context.session.deleteAccount();

  expect(context.services.audio.files.fileNames.size).toBe(0);
});

it('exports recordings with their texts', async () => {
  const context = await startRecorder();
  const recording = await seedRecording(context, { transcript: 'Shabbat shalom.' });

  expect(await context.store.exportAll()).toMatchObject({ recordings: [recording] });
});
