import uuid from 'react-native-uuid';

import { MAX_RECORDING_MS, type Recording, type StopReason } from '../../domain/recorder/recording';
import type { ApiClient } from '../api/apiClient';
import type { AppServices } from '../appServices';
import { createEmitter } from '../emitter';
import type { RecordCollection } from '../storage/recordCollection';
import type { RecordStore } from '../storage/recordStore';
import type { RecorderOptions } from './audio';
import { AudioCapture } from './audioCapture';
import { Dictation } from './dictation';
import { Playback } from './playback';
import { ProcessingQueue } from './processingQueue';
import { storedRecordings } from './storedRecordings';

const MIN_RECORDING_MS = 500;

/** The recorder's state for one signed-in user. It outlives the screens that show it. */
export class Recorder {
  readonly capture: AudioCapture;
  readonly playback: Playback;
  readonly queue: ProcessingQueue;
  readonly dictation: Dictation;
  /** Emits the id of each recording that has stopped. */
  readonly savedRecordings = createEmitter<string>();

  private readonly recordings: RecordCollection<Recording>;

  constructor(
    private readonly services: Pick<AppServices, 'audio' | 'clock' | 'lifecycle' | 'network'>,
    api: ApiClient,
    store: RecordStore,
  ) {
    this.recordings = store.getCollection(storedRecordings);
    this.capture = new AudioCapture(services.audio);
    this.playback = new Playback(services.audio);
    this.queue = new ProcessingQueue(services, api, store);
    this.dictation = new Dictation(services.audio.files, api, this.capture);
  }

  /** Starts the background work, and returns the function that ends it and any capture. */
  start(): () => void {
    // A dictation's audio remains when the app was killed during it.
    void this.dictation.deleteAudio();
    const stopQueue = this.queue.start();
    return () => {
      stopQueue();
      this.capture.stop('appClosed');
      void this.playback.stop();
    };
  }

  /**
   * Resolves when the recording has stopped, to false if it was too short to keep.
   *
   * The record is stored at the start, as it must read if the app is killed, and then updated.
   */
  async record(title: string, notification: RecorderOptions['notification']): Promise<boolean> {
    const id = uuid.v4();
    const recording: Recording = {
      id,
      title,
      fileName: `${id}.aac`,
      durationSec: 0,
      createdAt: new Date(this.services.clock.getNow()).toISOString(),
      stopReason: 'appClosed',
    };
    await this.playback.stop();
    const { durationMs, stopReason } = await this.capture.record({
      fileName: recording.fileName,
      maxDurationMs: MAX_RECORDING_MS,
      notification,
      onStart: () =>
        this.recordings.put(recording).catch(async error => {
          await this.services.audio.files.deleteFile(recording.fileName);
          throw error;
        }),
      onCheckpoint: elapsedMs => this.saveProgress(id, elapsedMs, 'appClosed'),
    });

    if (durationMs < MIN_RECORDING_MS) {
      await this.deleteRecording(recording);
      return false;
    }
    await this.saveProgress(id, durationMs, stopReason);
    this.savedRecordings.emit(id);
    return true;
  }

  renameRecording(id: string, title: string): Promise<void> {
    return this.recordings.update(id, recording => ({ ...recording, title }));
  }

  /** The record goes last, so that a failure leaves no audio that the user cannot see. */
  async deleteRecording({ id, fileName }: Recording): Promise<void> {
    if (this.playback.state.getValue().recordingId === id) {
      await this.playback.stop();
    }
    await this.services.audio.files.deleteFile(fileName);
    await this.queue.cancelRequest(id);
    await this.recordings.remove(id);
  }

  /** When the write fails, as on a full disk, the last checkpoint's record keeps the audio listed. */
  private saveProgress(id: string, durationMs: number, stopReason: StopReason): Promise<void> {
    const durationSec = Math.max(1, Math.floor(durationMs / 1000));
    return this.recordings
      .update(id, recording => ({ ...recording, durationSec, stopReason }))
      .catch(() => undefined);
  }
}
