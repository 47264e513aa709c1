export interface RecorderProgress {
  /** Excludes pauses. */
  elapsedMs: number;
  /** Decibels below full scale: 0 is the loudest and -160 is silence. */
  decibels: number;
}

export interface RecorderOptions {
  /** Keeps the microphone on in the background, for which Android shows this notification. */
  notification?: { channelName: string; title: string; body: string };
  /** Called about ten times a second while recording, in the background too. */
  onProgress: (progress: RecorderProgress) => void;
  /** Called when the system has taken the microphone away, as for a phone call. */
  onInterruption: () => void;
  /** Called when the file no longer grows, as on a full disk. */
  onWriteFailure: () => void;
}

export interface AudioRecorder {
  /** The file is playable up to its last write, also when `stop` is never called. */
  start(fileName: string, options: RecorderOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Releases the microphone and keeps the file. Does nothing when idle. */
  stop(): Promise<void>;
}

export interface PlayerListeners {
  onProgress: (positionMs: number) => void;
  /** Called at the end of the audio, and when the system stops playback. */
  onEnd: () => void;
}

/** `pause`, `resume` and `seek` need a started file, and `setSpeed` a playing one. */
export interface AudioPlayer {
  start(uri: string, listeners: PlayerListeners): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  /** Does nothing when idle. */
  stop(): Promise<void>;
}

/** The app's private directory of recordings. */
export interface AudioFiles {
  /** Rejects when the file does not exist. */
  getUri(fileName: string): Promise<string>;
  /** On Android this includes the blocks reserved for the system, which the app cannot use. */
  getFreeBytes(): Promise<number>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteAll(): Promise<void>;
}

export interface AudioDevice {
  recorder: AudioRecorder;
  player: AudioPlayer;
  files: AudioFiles;
}

export async function eraseAudio({ audio }: { audio: AudioDevice }): Promise<void> {
  await audio.recorder.stop();
  await audio.player.stop();
  await audio.files.deleteAll();
}
