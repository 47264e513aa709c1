import type { Recording } from '../../src/domain/recorder/recording';
import { Recorder } from '../../src/services/recorder/recorder';
import { storedRecordings } from '../../src/services/recorder/storedRecordings';
import type { RecordStore } from '../../src/services/storage/recordStore';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { seedAccount } from '../seedAccount';

/** Stores a one-minute recording and its audio file. */
export async function seedRecording(
  { services, store }: { services: FakeServices; store: RecordStore },
  changes: Partial<Recording> = {},
): Promise<Recording> {
  const id = changes.id ?? 'recording-1';
  const recording: Recording = {
    id,
    title: 'Talmud class',
    fileName: `${id}.aac`,
    durationSec: 60,
    createdAt: '2027-02-02T18:00:00.000Z',
    stopReason: 'user',
    ...changes,
  };
  services.audio.files.fileNames.add(recording.fileName);
  await store.getCollection(storedRecordings).put(recording);
  return recording;
}

/** A signed-in user's started recorder, without screens. */
export async function startRecorder() {
  const services = createFakeServices();
  const session = await seedAccount(services);
  const recorder = new Recorder(services, session.api, session.store);
  return {
    services,
    session,
    store: session.store,
    recordings: session.store.getCollection(storedRecordings),
    recorder,
    stopRecorder: recorder.start(),
  };
}
