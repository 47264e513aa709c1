import type {
  AudioFiles,
  AudioPlayer,
  AudioRecorder,
  PlayerListeners,
  RecorderOptions,
} from '../../src/services/recorder/audio';

class FakeAudioFiles implements AudioFiles {
  readonly fileNames = new Set<string>();
  freeBytes = 1e9;

  async getUri(fileName: string): Promise<string> {
    if (!this.fileNames.has(fileName)) {
      throw new Error(`No audio file has fileName=${fileName}.`);
    }
    return `file:///recordings/${fileName}`;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async deleteFile(fileName: string): Promise<void> {
    this.fileNames.delete(fileName);
  }

  async deleteAll(): Promise<void> {
    this.fileNames.clear();
  }
}

class FakeAudioRecorder implements AudioRecorder {
  status: 'idle' | 'recording' | 'paused' = 'idle';
  options: RecorderOptions | undefined;
  private elapsedMs = 0;

  constructor(private readonly files: FakeAudioFiles) {}

  async start(fileName: string, options: RecorderOptions): Promise<void> {
    this.files.fileNames.add(fileName);
    this.options = options;
    this.elapsedMs = 0;
    this.status = 'recording';
  }

  async pause(): Promise<void> {
    this.status = 'paused';
  }

  async resume(): Promise<void> {
    this.status = 'recording';
  }

  async stop(): Promise<void> {
    this.status = 'idle';
  }

  /** Reports `durationMs` of sound, unless the recorder is paused or idle. */
  advance(durationMs: number, decibels = -20): void {
    if (this.status === 'recording') {
      this.elapsedMs += durationMs;
      this.options?.onProgress({ elapsedMs: this.elapsedMs, decibels });
    }
  }
}

class FakeAudioPlayer implements AudioPlayer {
  status: 'idle' | 'playing' | 'paused' = 'idle';
  uri: string | undefined;
  positionMs = 0;
  speed = 1;
  listeners: PlayerListeners | undefined;

  async start(uri: string, listeners: PlayerListeners): Promise<void> {
    Object.assign(this, { uri, listeners, status: 'playing', positionMs: 0 });
  }

  async pause(): Promise<void> {
    this.status = 'paused';
  }

  async resume(): Promise<void> {
    this.status = 'playing';
  }

  async seek(positionMs: number): Promise<void> {
    this.positionMs = positionMs;
  }

  /** As on Android, setting a speed also starts a paused player. */
  async setSpeed(speed: number): Promise<void> {
    this.speed = speed;
    this.status = 'playing';
  }

  async stop(): Promise<void> {
    this.status = 'idle';
  }
}

export function createFakeAudio() {
  const files = new FakeAudioFiles();
  return { files, recorder: new FakeAudioRecorder(files), player: new FakeAudioPlayer() };
}
