import type { StopReason } from '../../domain/recorder/recording';
import { Observable } from '../observable';
import { createTaskQueue } from '../taskQueue';
import type { AudioDevice, RecorderOptions, RecorderProgress } from './audio';

export const LEVEL_COUNT = 40;
/** Leaves the space to close the file and to store its record. */
export const MIN_FREE_BYTES = 5_000_000;
const CHECKPOINT_INTERVAL_MS = 5000;
const SILENCE_DECIBELS = -55;

export class CaptureError extends Error {
  constructor(readonly reason: 'busy' | 'storageFull' | 'microphoneFailed') {
    super(`Audio capture did not start: reason=${reason}.`);
  }
}

export interface CaptureState {
  status: 'idle' | 'starting' | 'recording' | 'paused' | 'stopping';
  fileName?: string;
}

export interface CaptureProgress {
  elapsedMs: number;
  /** The last LEVEL_COUNT input levels from 0 to 1, oldest first. */
  levels: readonly number[];
}

interface CaptureRequest {
  fileName: string;
  maxDurationMs: number;
  notification?: RecorderOptions['notification'];
  /** Runs once the microphone is on. Its rejection ends the capture. */
  onStart?: () => Promise<void>;
  onCheckpoint?: (elapsedMs: number) => void;
}

export interface CaptureResult {
  durationMs: number;
  stopReason: StopReason;
}

const INITIAL_PROGRESS: CaptureProgress = { elapsedMs: 0, levels: Array(LEVEL_COUNT).fill(0) };

/** Owns the microphone, for one recording or dictation at a time. */
export class AudioCapture {
  readonly state = new Observable<CaptureState>({ status: 'idle' });
  readonly progress = new Observable(INITIAL_PROGRESS);

  private readonly enqueue = createTaskQueue();
  private resolveStopReason: (reason: StopReason) => void = () => undefined;

  constructor(private readonly audio: AudioDevice) {}

  /** Resolves when the capture has ended and its file is closed. */
  async record(request: CaptureRequest): Promise<CaptureResult> {
    if (this.isActive()) {
      throw new CaptureError('busy');
    }
    this.state.setValue({ status: 'starting', fileName: request.fileName });
    const stopRequested = new Promise<StopReason>(resolve => (this.resolveStopReason = resolve));
    try {
      await this.startRecorder(request);
      await request.onStart?.();
      this.setStatus('recording');
      const stopReason = await stopRequested;
      return { durationMs: this.progress.getValue().elapsedMs, stopReason };
    } finally {
      this.setStatus('stopping');
      await this.enqueue(() => this.audio.recorder.stop());
      this.state.setValue({ status: 'idle' });
      this.progress.setValue(INITIAL_PROGRESS);
    }
  }

  isActive(): boolean {
    return this.state.getValue().status !== 'idle';
  }

  readonly stop = (reason: StopReason = 'user'): void => this.resolveStopReason(reason);

  readonly pause = (): Promise<void> =>
    this.changeStatus('recording', 'paused', () => this.audio.recorder.pause());

  readonly resume = (): Promise<void> =>
    this.changeStatus('paused', 'recording', () => this.audio.recorder.resume());

  private async startRecorder(request: CaptureRequest): Promise<void> {
    if (await this.isStorageFull()) {
      throw new CaptureError('storageFull');
    }
    try {
      await this.audio.recorder.start(request.fileName, {
        notification: request.notification,
        onProgress: progress => this.handleProgress(request, progress),
        onInterruption: () => this.stop('interruption'),
        onWriteFailure: () => this.stop('storageFull'),
      });
    } catch {
      throw new CaptureError('microphoneFailed');
    }
  }

  /** The limits depend on the recorder's events, because timers may not run in the background. */
  private handleProgress(request: CaptureRequest, { elapsedMs, decibels }: RecorderProgress): void {
    const previous = this.progress.getValue();
    const level = Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
    this.progress.setValue({
      elapsedMs: Math.min(elapsedMs, request.maxDurationMs),
      levels: [...previous.levels.slice(1), level],
    });

    if (elapsedMs >= request.maxDurationMs) {
      this.stop('limit');
    } else if (countCheckpoints(elapsedMs) > countCheckpoints(previous.elapsedMs)) {
      request.onCheckpoint?.(elapsedMs);
      void this.isStorageFull().then(isFull => isFull && this.stop('storageFull'));
    }
  }

  private async isStorageFull(): Promise<boolean> {
    return (await this.audio.files.getFreeBytes()) < MIN_FREE_BYTES;
  }

  /** A recorder that refuses the change has lost the microphone, so the capture ends. */
  private changeStatus(
    requiredStatus: CaptureState['status'],
    nextStatus: CaptureState['status'],
    operation: () => Promise<void>,
  ): Promise<void> {
    return this.enqueue(async () => {
      if (this.state.getValue().status === requiredStatus) {
        this.setStatus(nextStatus);
        await operation().catch(() => this.stop('interruption'));
      }
    });
  }

  private setStatus(status: CaptureState['status']): void {
    this.state.setValue({ ...this.state.getValue(), status });
  }
}

function countCheckpoints(elapsedMs: number): number {
  return Math.floor(elapsedMs / CHECKPOINT_INTERVAL_MS);
}
