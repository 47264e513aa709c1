import type { Job } from '../../../src/services/recorder/jobs';
import { HttpError, type Handlers } from './types';

export const SAMPLE_TRANSCRIPT = 'When do we light the candles?';
export const SAMPLE_SUMMARY = 'A class on candle lighting.';
export const SAMPLE_KEY_POINTS = ['Light before sunset.', 'Say the blessing.'];

export class FakeRecordingJobs {
  readonly jobs = new Map<string, Job>();
  /** What becomes of a job by the time it is next read. */
  outcome: 'done' | 'processing' | NonNullable<Job['error']> = 'done';

  readonly handlers: Handlers = {
    'POST /recordings/process': ({ body, form }) => {
      const { jobId, mode } = (form?.fields ?? body) as typeof body;
      const job: Job = this.jobs.get(jobId) ?? {
        id: jobId,
        mode,
        status: 'processing',
        transcript: form ? null : body.transcript,
        summary: null,
        keyPoints: null,
        error: null,
      };
      this.jobs.set(jobId, job);
      return job;
    },
    'POST /recordings/dictate': () => ({ transcript: SAMPLE_TRANSCRIPT }),
    'GET /recordings/jobs/{jobId}': ({ params }) => this.applyOutcome(this.getJob(params.jobId)),
    'DELETE /recordings/jobs/{jobId}': ({ params }) => {
      this.jobs.delete(this.getJob(params.jobId).id);
    },
  };

  private getJob(jobId = ''): Job {
    const job = this.jobs.get(jobId);
    if (!job) {
      throw new HttpError(404, 'not_found', 'The job does not exist.');
    }
    return job;
  }

  private applyOutcome(job: Job): Job {
    if (this.outcome === 'processing') {
      return job;
    }
    if (this.outcome !== 'done') {
      return { ...job, status: 'failed', error: this.outcome };
    }
    return {
      ...job,
      status: 'done',
      transcript: job.transcript ?? SAMPLE_TRANSCRIPT,
      summary: job.mode === 'summarize' ? SAMPLE_SUMMARY : null,
      keyPoints: job.mode === 'keypoints' ? SAMPLE_KEY_POINTS : null,
    };
  }
}
