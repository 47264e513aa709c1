import type { ProcessingRequest, Recording } from '../../domain/recorder/recording';
import { defineCollection, defineValue } from '../storage/definitions';

/** The transcript of a long recording has about 30 kB. */
export const storedRecordings = defineCollection<Recording>({
  name: 'recordings',
  loadBatchSize: 5,
});

export interface ProcessingBacklog {
  /** At most one per recording, oldest first. */
  requests: ProcessingRequest[];
  /** Delivered or cancelled jobs that the server has yet to delete. */
  obsoleteJobIds: string[];
}

/** Separate from the recordings, so that a launch decrypts no transcript. */
export const storedProcessingBacklog = defineValue<ProcessingBacklog>({
  name: 'recordingProcessing',
  defaultValue: { requests: [], obsoleteJobIds: [] },
});
