import type { Clock } from '../../../src/services/clock';
import type {
  AudioFiles,
  AudioPlayer,
  AudioRecorder,
  RecorderOptions,
} from '../../../src/services/recorder/audio';
import { getDeviceState } from '../deviceState';
import { openPreviewStorage } from './previewStorage';
import { getAmplitude, synthesizeAudio } from './synthesizeAudio';

const PROGRESS_INTERVAL_MS = 100;

/** Holds each file's duration in milliseconds. Its audio is synthesized when it is read. */
const durations = openPreviewStorage('audio');

function createFiles(): AudioFiles {
  return {
    async getUri(fileName) {
      const durationMs = await durations.getItem(fileName);
      if (durationMs === null) {
        throw new Error(`No audio file has fileName=${fileName}.`);
      }
      return URL.createObjectURL(synthesizeAudio(Number(durationMs)));
    },
    getFreeBytes: async () => (getDeviceState().isStorageFull ? 0 : 1e9),
    deleteFile: fileName => durations.removeMany([fileName]),
    deleteAll: () => durations.clear(),
  };
}

/** Follows the simulated clock, so moving that clock forward lengthens the recording. */
class PreviewRecorder implements AudioRecorder {
  private capture: { fileName: string; options: RecorderOptions; elapsedMs: number } | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly clock: Clock) {}

  async start(fileName: string, options: RecorderOptions): Promise<void> {
    this.capture = { fileName, options, elapsedMs: 0 };
    await durations.setItem(fileName, '0');
    await this.resume();
  }

  async pause(): Promise<void> {
    clearInterval(this.timer);
  }

  async resume(): Promise<void> {
    const { capture, clock } = this;
    if (!capture) {
      return;
    }
    const startedAt = clock.getNow() - capture.elapsedMs;
    this.timer = setInterval(() => {
      const elapsedMs = clock.getNow() - startedAt;
      capture.elapsedMs = elapsedMs;
      void durations.setItem(capture.fileName, String(elapsedMs));
      const decibels = 20 * Math.log10(getAmplitude(elapsedMs / 1000));
      capture.options.onProgress({ elapsedMs, decibels });
    }, PROGRESS_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.capture = undefined;
  }

  simulatePhoneCall(): void {
    this.capture?.options.onInterruption();
  }
}

function createPlayer(): AudioPlayer {
  const element = new Audio();
  return {
    async start(uri, { onProgress, onEnd }) {
      element.src = uri;
      element.ontimeupdate = () => onProgress(element.currentTime * 1000);
      element.onended = onEnd;
      await element.play();
    },
    pause: async () => element.pause(),
    resume: () => element.play(),
    async seek(positionMs) {
      element.currentTime = positionMs / 1000;
    },
    async setSpeed(speed) {
      element.playbackRate = speed;
    },
    async stop() {
      element.ontimeupdate = element.onended = null;
      element.pause();
      URL.revokeObjectURL(element.src);
    },
  };
}

export function createPreviewAudio(clock: Clock) {
  return { recorder: new PreviewRecorder(clock), player: createPlayer(), files: createFiles() };
}
