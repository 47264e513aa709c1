import type { ApiClient } from '../api/apiClient';
import type { AudioFiles } from './audio';
import type { AudioCapture } from './audioCapture';
import { createAudioPart } from './jobs';

export const MAX_DICTATION_MS = 2 * 60_000;
const FILE_NAME = 'dictation.aac';
const TIMEOUT_MS = 60_000;

/** Turns a short capture into text. Unlike a recording, nothing of it is kept. */
export class Dictation {
  constructor(
    private readonly files: AudioFiles,
    private readonly api: ApiClient,
    private readonly capture: AudioCapture,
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
    const { transcript } = await this.api.upload('/recordings/dictate', {
      fields: {},
      files: { audio: createAudioPart(await this.files.getUri(FILE_NAME)) },
      signal,
      timeoutMs: TIMEOUT_MS,
    });
    return transcript;
  }

  deleteAudio(): Promise<void> {
    return this.files.deleteFile(FILE_NAME);
  }
}
