import type { ProcessingMode, Recording } from '../../domain/recorder/recording';
import type { ApiClient, Schemas } from '../api/apiClient';

export type Job = Schemas['RecordingJobState'];

interface AudioUpload {
  jobId: string;
  mode: ProcessingMode;
  uri: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export const createAudioPart = (uri: string) => ({ uri, name: 'audio.aac', type: 'audio/aac' });

export function uploadAudio(
  api: ApiClient,
  { jobId, mode, uri, ...options }: AudioUpload,
): Promise<Job> {
  return api.upload('/recordings/process', {
    fields: { jobId, mode },
    files: { audio: createAudioPart(uri) },
    ...options,
  });
}

export function fetchJob(api: ApiClient, jobId: string): Promise<Job> {
  return api.get('/recordings/jobs/{jobId}', { params: { path: { jobId } } });
}

export async function deleteJob(api: ApiClient, jobId: string): Promise<void> {
  await api.delete('/recordings/jobs/{jobId}', { params: { path: { jobId } } });
}

/** Returns the fields that a finished job changes. Results of earlier jobs are not among them. */
export function readOutcome({
  mode,
  transcript,
  summary,
  keyPoints,
  error,
}: Job): Partial<Recording> {
  return {
    ...(transcript && { transcript }),
    ...(summary && { summary }),
    ...(keyPoints && { keyPoints }),
    ...(error && { failure: { mode, message: error.message } }),
  };
}
