import { seedRecording, startRecorder } from '../../../test/factories/recordings';
import { SAMPLE_SUMMARY, SAMPLE_TRANSCRIPT } from '../../../test/fakes/api/recordingHandlers';
import type { Recording } from '../../domain/recorder/recording';
import { Session } from '../account/session';
import { RETRY_INTERVAL_MS } from './processingQueue';
import { Recorder } from './recorder';
import { storedRecordings } from './storedRecordings';

jest.useFakeTimers();

const SUBMIT = 'POST /recordings/process';

const runQueue = () => jest.advanceTimersByTimeAsync(4 * RETRY_INTERVAL_MS);

async function prepareQueue(changes: Partial<Recording> = {}) {
  const context = await startRecorder();
  const recording = await seedRecording(context, changes);
  return {
    ...context,
    ...context.services,
    recording,
    readRecording: () => context.recordings.get(recording.id),
    async requestSummary() {
      await context.recorder.queue.addRequest(recording.id, 'summarize');
      await runQueue();
    },
  };
}

afterEach(() => jest.clearAllTimers());

it('stores the transcript and the summary', async () => {
  const { requestSummary, readRecording } = await prepareQueue();

  await requestSummary();

  expect(await readRecording()).toMatchObject({
    transcript: SAMPLE_TRANSCRIPT,
    summary: SAMPLE_SUMMARY,
  });
});

it('deletes a delivered job from the server', async () => {
  const { requestSummary, http } = await prepareQueue();

  await requestSummary();

  expect([http.getRequests(SUBMIT).length, http.recordings.jobs.size]).toEqual([1, 0]);
});

it('repeats a deletion that the server did not receive', async () => {
  const { requestSummary, http } = await prepareQueue();
  http.drop('DELETE /recordings/jobs/{jobId}', { times: 1 });

  await requestSummary();

  expect(http.recordings.jobs.size).toBe(0);
});

it('keeps the job on the server while its result cannot be stored', async () => {
  const { requestSummary, http, store } = await prepareQueue();
  http.recordings.outcome = 'processing';
  await requestSummary();
  jest.spyOn(store.storage, 'write').mockRejectedValue(new Error('Disk full'));

  http.recordings.outcome = 'done';
  await runQueue();

  expect(http.recordings.jobs.size).toBe(1);
});

it('sends an existing transcript instead of the audio', async () => {
  const { requestSummary, http } = await prepareQueue({ transcript: 'Earlier text.' });

  await requestSummary();

  expect(http.getRequests(SUBMIT)).toMatchObject([
    { form: undefined, body: { transcript: 'Earlier text.' } },
  ]);
});

it('keeps the results of earlier jobs', async () => {
  const { requestSummary, readRecording } = await prepareQueue({ keyPoints: ['Earlier point.'] });

  await requestSummary();

  expect(await readRecording()).toMatchObject({ keyPoints: ['Earlier point.'] });
});

it('runs an offline request on reconnection', async () => {
  const { requestSummary, readRecording, network } = await prepareQueue();
  network.setOnline(false);
  await requestSummary();

  network.setOnline(true);
  await runQueue();

  expect(await readRecording()).toMatchObject({ summary: SAMPLE_SUMMARY });
});

it('picks a submitted job up after a restart, without another upload', async () => {
  const { requestSummary, stopRecorder, services, http, recording } = await prepareQueue();
  http.recordings.outcome = 'processing';
  await requestSummary();
  stopRecorder();
  http.recordings.outcome = 'done';

  const session = new Session({ ...services });
  await session.restore();
  new Recorder(services, session.api, session.store).start();
  await runQueue();

  const stored = await session.store.getCollection(storedRecordings).get(recording.id);
  expect([stored?.summary, http.getRequests(SUBMIT).length]).toEqual([SAMPLE_SUMMARY, 1]);
});

it('repeats an unanswered upload with the same job id', async () => {
  const { requestSummary, http } = await prepareQueue();
  http.dropResponse(SUBMIT, { times: 1 });

  await requestSummary();

  const [firstId, ...laterIds] = http.getRequests(SUBMIT).map(({ form }) => form?.fields.jobId);
  expect(laterIds).toEqual([firstId]);
});

it('submits an expired job again', async () => {
  const { requestSummary, readRecording, http } = await prepareQueue();
  http.recordings.outcome = 'processing';
  await requestSummary();

  http.recordings.jobs.clear();
  http.recordings.outcome = 'done';
  await runQueue();

  expect(await readRecording()).toMatchObject({ summary: SAMPLE_SUMMARY });
});

it.each([
  ['the API', { status: 503, body: '{"code":"service_unavailable","message":"Unavailable."}' }],
  ['a proxy', { status: 502, body: 'Bad Gateway' }],
])('uploads again after %s reports an outage', async (_sender, response) => {
  const { requestSummary, readRecording, http } = await prepareQueue();
  http.respondWith(SUBMIT, response, { times: 1 });

  await requestSummary();

  expect(await readRecording()).toMatchObject({ summary: SAMPLE_SUMMARY });
});

it.each([413, 422, 500])('stores the message of status %i and keeps the audio', async status => {
  const { requestSummary, readRecording, http, audio } = await prepareQueue();
  http.refuse(SUBMIT, { status, message: 'Not possible.' });

  await requestSummary();

  expect((await readRecording())?.failure).toEqual({ mode: 'summarize', message: 'Not possible.' });
  expect(audio.files.fileNames.size).toBe(1);
});

it('stores the error of a failed job', async () => {
  const { requestSummary, readRecording, http } = await prepareQueue();
  http.recordings.outcome = { code: 'no_speech', message: 'No speech.' };

  await requestSummary();

  expect((await readRecording())?.failure?.message).toBe('No speech.');
});

it('fails a request whose audio file is missing', async () => {
  const { requestSummary, readRecording, audio } = await prepareQueue();
  await audio.files.deleteAll();

  await requestSummary();

  expect((await readRecording())?.failure).toEqual({ mode: 'summarize' });
});

it('makes one job of two quick requests', async () => {
  const { recorder, recording, requestSummary, http } = await prepareQueue();

  await Promise.all([recorder.queue.addRequest(recording.id, 'summarize'), requestSummary()]);

  expect(http.getRequests(SUBMIT)).toHaveLength(1);
});

it('aborts the upload of a cancelled request', async () => {
  const { recorder, recording, http } = await prepareQueue();
  http.delay(SUBMIT);
  await recorder.queue.addRequest(recording.id, 'summarize');
  await jest.advanceTimersByTimeAsync(0);

  await recorder.queue.cancelRequest(recording.id);
  await jest.advanceTimersByTimeAsync(0);

  expect([http.getRequests(SUBMIT).length, recorder.queue.upload.getValue()]).toEqual([1, null]);
});

it('deletes the job of a recording that was deleted offline', async () => {
  const { recorder, recording, requestSummary, http, network } = await prepareQueue();
  http.recordings.outcome = 'processing';
  await requestSummary();
  network.setOnline(false);
  await recorder.deleteRecording(recording);

  network.setOnline(true);
  await runQueue();

  expect(http.recordings.jobs.size).toBe(0);
});

it('sets no timer once the backlog is empty', async () => {
  const { requestSummary } = await prepareQueue();

  await requestSummary();

  expect(jest.getTimerCount()).toBe(0);
});
