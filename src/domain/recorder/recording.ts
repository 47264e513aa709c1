export const MAX_RECORDING_MS = 30 * 60_000;
export const MAX_TITLE_LENGTH = 80;

export const PROCESSING_MODES = ['transcribe', 'summarize', 'keypoints'] as const;
export type ProcessingMode = (typeof PROCESSING_MODES)[number];

export type StopReason = 'user' | 'limit' | 'interruption' | 'storageFull' | 'appClosed';

export interface Recording {
  id: string;
  title: string;
  /** Not a URI, because iOS moves the app's directory on an update. */
  fileName: string;
  durationSec: number;
  /** ISO instant. */
  createdAt: string;
  stopReason: StopReason;
  transcript?: string;
  summary?: string;
  keyPoints?: string[];
  /** The outcome of the last request. `message` is the server's. */
  failure?: { mode: ProcessingMode; message?: string };
}

/** What the user asked for, kept until its result is stored. */
export interface ProcessingRequest {
  recordingId: string;
  jobId: string;
  mode: ProcessingMode;
  /** True once the server has accepted the job. */
  isSubmitted: boolean;
}

/** `waiting` and `uploading` are the two steps from `recorded` to `processing`. */
export type RecordingState =
  'recorded' | 'waiting' | 'uploading' | 'processing' | 'done' | 'failed';

export function getRecordingState(
  recording: Recording,
  request: ProcessingRequest | undefined,
  isUploading: boolean,
): RecordingState {
  if (request?.isSubmitted) {
    return 'processing';
  }
  if (request) {
    return isUploading ? 'uploading' : 'waiting';
  }
  if (recording.failure) {
    return 'failed';
  }
  return recording.transcript === undefined ? 'recorded' : 'done';
}

/** Returns the result of `mode` as plain text, or undefined when there is none. */
export function getResultText(recording: Recording, mode: ProcessingMode): string | undefined {
  return {
    transcribe: recording.transcript,
    summarize: recording.summary,
    keypoints: recording.keyPoints?.map(point => `• ${point}`).join('\n'),
  }[mode];
}

/** In the order of display. */
export function listCompletedModes(recording: Recording): ProcessingMode[] {
  return (['summarize', 'keypoints', 'transcribe'] as const).filter(
    mode => getResultText(recording, mode) !== undefined,
  );
}

/** Returns a numbered title that none of `recordings` has. */
export function createDefaultTitle(
  recordings: readonly Recording[],
  formatTitle: (number: number) => string,
): string {
  const titles = new Set(recordings.map(recording => recording.title));
  let number = recordings.length + 1;
  while (titles.has(formatTitle(number))) {
    number += 1;
  }
  return formatTitle(number);
}
