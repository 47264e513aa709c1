import type { Recording } from '../../domain/recorder/recording';
import { Observable } from '../observable';
import { createTaskQueue } from '../taskQueue';
import type { AudioDevice } from './audio';

const SPEEDS = [1, 1.5, 2];
/** Playback that ends earlier than this before the recording's end was interrupted. */
const END_TOLERANCE_MS = 2000;

export interface PlaybackState {
  recordingId?: string;
  isPlaying: boolean;
  positionMs: number;
  speed: number;
}

/** Plays one recording at a time. Operations run in call order. */
export class Playback {
  readonly state = new Observable<PlaybackState>({ isPlaying: false, positionMs: 0, speed: 1 });

  private readonly enqueue = createTaskQueue();
  private isLoaded = false;

  constructor(private readonly audio: AudioDevice) {}

  /** Rejects when the file cannot be played. */
  readonly toggle = (recording: Recording): Promise<void> =>
    this.enqueue(async () => {
      await this.select(recording.id);
      try {
        await (this.state.getValue().isPlaying ? this.pause() : this.play(recording));
      } catch (error) {
        await this.unload();
        throw error;
      }
    });

  readonly seek = (recording: Recording, positionMs: number): Promise<void> =>
    this.enqueue(async () => {
      await this.select(recording.id);
      this.update({ positionMs: Math.min(Math.max(positionMs, 0), recording.durationSec * 1000) });
      if (this.isLoaded) {
        await this.audio.player.seek(this.state.getValue().positionMs);
      }
    });

  readonly cycleSpeed = (): Promise<void> =>
    this.enqueue(async () => {
      const { speed, isPlaying } = this.state.getValue();
      const nextSpeed = SPEEDS.find(candidate => candidate > speed) ?? 1;
      this.update({ speed: nextSpeed });
      if (isPlaying) {
        await this.audio.player.setSpeed(nextSpeed);
      }
    });

  readonly stop = (): Promise<void> => this.enqueue(() => this.select(undefined));

  private async select(recordingId: string | undefined): Promise<void> {
    if (this.state.getValue().recordingId !== recordingId) {
      await this.unload();
      this.update({ recordingId, positionMs: 0 });
    }
  }

  private async play(recording: Recording): Promise<void> {
    const { player, files } = this.audio;
    const { positionMs, speed } = this.state.getValue();
    if (this.isLoaded) {
      await player.resume();
    } else {
      await player.start(await files.getUri(recording.fileName), {
        onProgress: position => this.isLoaded && this.update({ positionMs: position }),
        onEnd: () => this.enqueue(() => this.handleEnd(recording)),
      });
      await player.seek(positionMs);
      this.isLoaded = true;
    }
    await player.setSpeed(speed);
    this.update({ isPlaying: true });
  }

  private async pause(): Promise<void> {
    await this.audio.player.pause();
    this.update({ isPlaying: false });
  }

  private async handleEnd(recording: Recording): Promise<void> {
    await this.unload();
    if (this.state.getValue().positionMs >= recording.durationSec * 1000 - END_TOLERANCE_MS) {
      this.update({ positionMs: 0 });
    }
  }

  private async unload(): Promise<void> {
    this.isLoaded = false;
    this.update({ isPlaying: false });
    await this.audio.player.stop();
  }

  private update(changes: Partial<PlaybackState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
