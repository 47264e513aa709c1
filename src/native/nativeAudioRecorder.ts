import { Platform } from 'react-native';
import { stat } from 'react-native-fs';
import { createSound, OutputFormatAndroidType, type AudioSet } from 'react-native-nitro-sound';

import type { AudioRecorder, RecorderOptions } from '../services/recorder/audio';
import { createTaskQueue } from '../services/taskQueue';
import { startMicrophoneService } from './microphoneService';
import { prepareAudioPath } from './nativeAudioFiles';

/**
 * Mono AAC at 22,050 Hz and 64 kbit/s, in ADTS frames. An MP4 file gets its index only on a clean
 * stop, so a kill or a full disk would make all of it unreadable. iOS takes the container from the
 * file's extension, `.aac`.
 */
const AUDIO_SETTINGS: AudioSet = {
  AudioQuality: 'low',
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};
const PROGRESS_INTERVAL_SECONDS = 0.1;
export const PROGRESS_TIMEOUT_MS = 3000;
export const SIZE_CHECK_INTERVAL_MS = 5000;

class NativeAudioRecorder implements AudioRecorder {
  private readonly sound = createSound();
  private readonly enqueue = createTaskQueue();
  private options: RecorderOptions | undefined;
  private isPaused = false;
  private progressTimer: ReturnType<typeof setTimeout> | undefined;
  private lastSizeCheck = { elapsedMs: 0, size: -1 };
  private stopService: (() => Promise<void>) | undefined;

  start(fileName: string, options: RecorderOptions): Promise<void> {
    return this.enqueue(async () => {
      this.options = options;
      this.isPaused = false;
      this.lastSizeCheck = { elapsedMs: 0, size: -1 };
      const path = await prepareAudioPath(fileName);
      this.sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      this.sound.addRecordBackListener(({ currentPosition, currentMetering = -160 }) => {
        this.restartProgressTimer();
        options.onProgress({ elapsedMs: currentPosition, decibels: currentMetering });
        if (Platform.OS === 'android') {
          this.checkFileGrowth(path, currentPosition).catch(options.onWriteFailure);
        }
      });
      this.stopService = await startMicrophoneService(options.notification);
      await this.sound.startRecorder(path, AUDIO_SETTINGS, true);
      this.restartProgressTimer();
    });
  }

  pause(): Promise<void> {
    return this.enqueue(async () => {
      this.isPaused = true;
      await this.sound.pauseRecorder();
    });
  }

  resume(): Promise<void> {
    return this.enqueue(async () => {
      await this.sound.resumeRecorder();
      this.isPaused = false;
      this.restartProgressTimer();
    });
  }

  stop(): Promise<void> {
    return this.enqueue(async () => {
      if (!this.options) {
        return;
      }
      this.options = undefined;
      clearTimeout(this.progressTimer);
      this.sound.removeRecordBackListener();
      // Android rejects after a write error. It has then released the microphone and kept the
      // file, but only another call stops its progress timer.
      await this.sound.stopRecorder().catch(() => this.sound.stopRecorder());
      await this.stopService?.();
      this.stopService = undefined;
    });
  }

  /** After a write error, nitro-sound on Android keeps reporting the time on the clock. */
  private async checkFileGrowth(path: string, elapsedMs: number): Promise<void> {
    const previous = this.lastSizeCheck;
    if (elapsedMs - previous.elapsedMs < SIZE_CHECK_INTERVAL_MS) {
      return;
    }
    this.lastSizeCheck = { ...previous, elapsedMs };
    const { size } = await stat(path);
    this.lastSizeCheck.size = size;
    if (size === previous.size) {
      throw new Error(`The audio file stopped growing at size=${size}.`);
    }
  }

  /** When a call interrupts iOS's recorder, nitro-sound's only sign is that its events end. */
  private restartProgressTimer(): void {
    clearTimeout(this.progressTimer);
    if (Platform.OS === 'ios') {
      this.progressTimer = setTimeout(
        () => this.enqueue(() => this.checkForInterruption()),
        PROGRESS_TIMEOUT_MS,
      );
    }
  }

  /** Events also end while a finger scrolls. Only a recorder that has stopped refuses to pause. */
  private async checkForInterruption(): Promise<void> {
    if (!this.options || this.isPaused) {
      return;
    }
    try {
      await this.sound.pauseRecorder();
      await this.sound.resumeRecorder();
      this.restartProgressTimer();
    } catch {
      this.options.onInterruption();
    }
  }
}

export const createNativeAudioRecorder = (): AudioRecorder => new NativeAudioRecorder();
