import uuid from 'react-native-uuid';

import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { AppServices } from '../appServices';
import type { AudioCapture } from './audioCapture';
import { fetchJob, uploadAudio } from './jobs';
import type { ProcessingQueue } from './processingQueue';

export const MAX_DICTATION_MS = 2 * 60_000;
const FILE_NAME = 'dictation.aac';
const POLL_INTERVAL_MS = 400;
const TIMEOUT_MS = 60_000;

/** Turns a short capture into text. Unlike a recording, nothing of it is kept. */
export class Dictation {
  constructor(
    private readonly services: Pick<AppServices, 'audio' | 'clock'>,
    private readonly api: ApiClient,
    private readonly capture: AudioCapture,
    private readonly queue: ProcessingQueue,
  ) {}

  /** Resolves when the capture has ended. */
  async record(): Promise<void> {
    await this.capture.record({ fileName: FILE_NAME, maxDurationMs: MAX_DICTATION_MS });
  }

  /** Leaves the capture of a recording running. */
  stop(): void {
    if (this.capture.state.getValue().fileName === FILE_NAME) {
      this.capture.stop();
    }
  }

  /** Keeps the audio, so that the caller can retry after a failure. */
  async transcribe(signal: AbortSignal): Promise<string> {
    const { audio, clock } = this.services;
    const uri = await audio.files.getUri(FILE_NAME);
    const jobId = uuid.v4();
    try {
      let job = await uploadAudio(this.api, { jobId, mode: 'transcribe', uri, signal });
      const deadline = clock.getNow() + TIMEOUT_MS;
      while (job.status === 'processing') {
        if (clock.getNow() > deadline) {
          throw new ApiError('timeout');
        }
        await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
        job = await fetchJob(this.api, jobId, signal);
      }
      if (job.transcript === null) {
        throw new ApiError('server', { code: job.error?.code, serverMessage: job.error?.message });
      }
      return job.transcript;
    } finally {
      // If this write fails, the server deletes the job when it expires.
      await this.queue.discardJob(jobId).catch(() => undefined);
    }
  }

  deleteAudio(): Promise<void> {
    return this.services.audio.files.deleteFile(FILE_NAME);
  }
}
