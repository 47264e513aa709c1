import uuid from 'react-native-uuid';

import type { ProcessingMode, ProcessingRequest, Recording } from '../../domain/recorder/recording';
import type { ApiClient } from '../api/apiClient';
import { ApiError, isApiError, isOutage } from '../api/apiError';
import { ignoreNotFound } from '../api/ignoreNotFound';
import type { AppServices } from '../appServices';
import { Observable } from '../observable';
import type { RecordCollection } from '../storage/recordCollection';
import type { RecordStore } from '../storage/recordStore';
import { createTaskQueue } from '../taskQueue';
import { deleteJob, fetchJob, readOutcome, uploadAudio } from './jobs';
import {
  storedProcessingBacklog,
  storedRecordings,
  type ProcessingBacklog,
} from './storedRecordings';

export const POLL_INTERVAL_MS = 1500;
export const RETRY_INTERVAL_MS = 15_000;

interface Upload {
  jobId: string;
  fraction: number;
  controller: AbortController;
}

/** Takes each stored request through upload, polling and delivery, across restarts. */
export class ProcessingQueue {
  readonly upload = new Observable<Upload | null>(null);

  private readonly recordings: RecordCollection<Recording>;
  private readonly enqueue = createTaskQueue();
  private isRunning = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<AppServices, 'audio' | 'lifecycle' | 'network'>,
    private readonly api: ApiClient,
    private readonly store: RecordStore,
  ) {
    this.recordings = store.getCollection(storedRecordings);
  }

  /** Returns the function that stops the queue. */
  start(): () => void {
    const unsubscribeFromNetwork = this.services.network.subscribe(this.schedulePass);
    const unsubscribeFromForeground = this.services.lifecycle.subscribeToForeground(
      this.schedulePass,
    );
    this.isRunning = true;
    this.schedulePass();
    return () => {
      this.isRunning = false;
      clearTimeout(this.timer);
      this.upload.getValue()?.controller.abort();
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
    };
  }

  /** Resolves once the request is stored. Does nothing when the recording already has one. */
  async addRequest(recordingId: string, mode: ProcessingMode): Promise<void> {
    await this.recordings.update(recordingId, recording => ({ ...recording, failure: undefined }));
    await this.updateRequests(requests =>
      requests.some(request => request.recordingId === recordingId)
        ? requests
        : [...requests, { recordingId, mode, jobId: uuid.v4(), isSubmitted: false }],
    );
    this.schedulePass();
  }

  async cancelRequest(recordingId: string): Promise<void> {
    const request = this.getBacklog().requests.find(item => item.recordingId === recordingId);
    if (request) {
      await this.discardJob(request.jobId);
    }
  }

  /** Removes the job's request, if any, and deletes the job on the server as soon as possible. */
  private async discardJob(jobId: string): Promise<void> {
    await this.store.setValue(storedProcessingBacklog, ({ requests, obsoleteJobIds }) => ({
      requests: requests.filter(request => request.jobId !== jobId),
      obsoleteJobIds: [...obsoleteJobIds, jobId],
    }));
    const upload = this.upload.getValue();
    if (upload?.jobId === jobId) {
      upload.controller.abort();
    }
    this.schedulePass();
  }

  private readonly schedulePass = (): void => {
    void this.enqueue(() => this.runPass());
  };

  /** A step that rejects leaves its entry in the backlog, for a later pass. */
  private async runPass(): Promise<void> {
    clearTimeout(this.timer);
    const { requests, obsoleteJobIds } = this.getBacklog();
    const steps = [
      ...obsoleteJobIds.map(jobId => () => this.deleteObsoleteJob(jobId)),
      ...requests.map(request => () => this.advanceRequest(request)),
    ];
    let delayMs = POLL_INTERVAL_MS;
    for (const runStep of steps) {
      if (!this.isRunning || !this.services.network.isOnline()) {
        return;
      }
      await runStep().catch(() => (delayMs = RETRY_INTERVAL_MS));
    }
    if (this.isRunning && steps.length > 0) {
      this.timer = setTimeout(this.schedulePass, delayMs);
    }
  }

  private async advanceRequest(request: ProcessingRequest): Promise<void> {
    const recording = await this.recordings.get(request.recordingId);
    if (!this.getBacklog().requests.some(({ jobId }) => jobId === request.jobId)) {
      return;
    }
    if (!recording) {
      await this.discardJob(request.jobId);
    } else if (request.isSubmitted) {
      await this.pollJob(request);
    } else {
      await this.submitJob(request, recording);
    }
  }

  private async submitJob(request: ProcessingRequest, recording: Recording): Promise<void> {
    try {
      await this.sendRecording(request, recording);
    } catch (error) {
      if (isOutage(error) || isApiError(error, 'aborted')) {
        throw error;
      }
      const message = error instanceof ApiError ? error.serverMessage : undefined;
      await this.finishRequest(request, { failure: { mode: request.mode, message } });
      return;
    }
    await this.updateRequest(request.jobId, { isSubmitted: true });
  }

  private async sendRecording(
    { jobId, mode }: ProcessingRequest,
    { transcript, fileName }: Recording,
  ): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) => this.upload.setValue({ jobId, fraction, controller });
    onProgress(0);
    try {
      if (transcript !== undefined && mode !== 'transcribe') {
        await this.api.post('/recordings/process', { body: { jobId, mode, transcript }, signal });
      } else {
        const uri = await this.services.audio.files.getUri(fileName);
        await uploadAudio(this.api, { jobId, mode, uri, signal, onProgress });
      }
    } finally {
      this.upload.setValue(null);
    }
  }

  private async pollJob(request: ProcessingRequest): Promise<void> {
    try {
      const job = await fetchJob(this.api, request.jobId);
      if (job.status !== 'processing') {
        await this.finishRequest(request, readOutcome(job));
      }
    } catch (error) {
      ignoreNotFound(error);
      // The job has expired, or belongs to the account that was signed in before.
      await this.updateRequest(request.jobId, { jobId: uuid.v4(), isSubmitted: false });
    }
  }

  /** Stores the outcome before the server's copy is deleted. */
  private async finishRequest(
    request: ProcessingRequest,
    outcome: Partial<Recording>,
  ): Promise<void> {
    await this.recordings.update(request.recordingId, recording => ({ ...recording, ...outcome }));
    await this.discardJob(request.jobId);
  }

  private async deleteObsoleteJob(jobId: string): Promise<void> {
    await deleteJob(this.api, jobId).catch(ignoreNotFound);
    await this.store.setValue(storedProcessingBacklog, backlog => ({
      ...backlog,
      obsoleteJobIds: backlog.obsoleteJobIds.filter(id => id !== jobId),
    }));
  }

  private getBacklog(): ProcessingBacklog {
    return this.store.getValue(storedProcessingBacklog);
  }

  private updateRequest(jobId: string, changes: Partial<ProcessingRequest>): Promise<void> {
    return this.updateRequests(requests =>
      requests.map(request => (request.jobId === jobId ? { ...request, ...changes } : request)),
    );
  }

  private updateRequests(
    transform: (requests: ProcessingRequest[]) => ProcessingRequest[],
  ): Promise<void> {
    return this.store.setValue(storedProcessingBacklog, backlog => ({
      ...backlog,
      requests: transform(backlog.requests),
    }));
  }
}
