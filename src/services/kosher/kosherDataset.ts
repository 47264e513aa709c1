import { isUpdateDue } from '../../domain/kosher/dataset';
import type { ApiClient } from '../api/apiClient';
import { isApiError } from '../api/apiError';
import type { AppServices } from '../appServices';
import type { KeyValueStorage } from '../keyValueStorage';
import { memoizeByOwner } from '../memoizeByOwner';
import { Observable } from '../observable';
import { type DatasetReader, openDataset } from './datasetReader';
import { ExpiredCursorError, type PageRequest, updateDataset } from './datasetUpdate';

export const KOSHER_STORAGE_NAME = 'kosher';

type DatasetServices = Pick<AppServices, 'clock' | 'network' | 'openStorage'>;
/** `ifDue` checks at most once a day, `now` always checks, and `repair` downloads everything. */
export type RefreshMode = 'ifDue' | 'now' | 'repair';

export interface DatasetStatus {
  /** Undefined until the storage has been read; null while the phone has no dataset. */
  reader: DatasetReader | null | undefined;
  /** From 0 to 1 during an update, otherwise null. */
  progress: number | null;
  /** The cause of the last update's failure. */
  error: unknown;
}

async function fetchPage(api: ApiClient, query: PageRequest) {
  try {
    return await api.get('/kosher/dataset', { params: { query } });
  } catch (error) {
    const isExpired = isApiError(error, 'refusal') && error.code === 'expired_cursor';
    throw isExpired ? new ExpiredCursorError(`Cursor ${query.cursor} has expired.`) : error;
  }
}

/** Holds the current reader and runs one update at a time. */
export class KosherDataset {
  readonly status = new Observable<DatasetStatus>({
    reader: undefined,
    progress: null,
    error: null,
  });

  private readonly storage: KeyValueStorage;
  private runningRefresh: Promise<void> | null = null;

  constructor(private readonly services: DatasetServices) {
    this.storage = services.openStorage(KOSHER_STORAGE_NAME);
  }

  /** Joins a running refresh. Never rejects: a failure is reported through `status`. */
  refresh(api: ApiClient, mode: RefreshMode): Promise<void> {
    this.runningRefresh ??= this.runRefresh(api, mode).finally(() => {
      this.runningRefresh = null;
    });
    return this.runningRefresh;
  }

  private async runRefresh(api: ApiClient, mode: RefreshMode): Promise<void> {
    try {
      const reader = this.status.getValue().reader ?? (await openDataset(this.storage));
      if (mode === 'ifDue' && !this.needsUpdate(reader)) {
        this.publish({ reader });
        return;
      }
      this.publish({ reader, progress: 0, error: null });
      await updateDataset({
        storage: this.storage,
        clock: this.services.clock,
        isFull: mode === 'repair',
        fetchPage: request => fetchPage(api, request),
        onProgress: progress => this.publish({ progress }),
      });
      this.publish({ reader: await openDataset(this.storage), progress: null });
    } catch (error) {
      // A resumed download may have been activated before the failure.
      const reader = await openDataset(this.storage).catch(() => null);
      this.publish({ reader, progress: null, error });
    }
  }

  private needsUpdate(reader: DatasetReader | null): boolean {
    const { clock, network } = this.services;
    const hasFailed = this.status.getValue().error !== null;
    return (
      network.isOnline() && (hasFailed || isUpdateDue(reader?.summary ?? null, clock.getNow()))
    );
  }

  private publish(changes: Partial<DatasetStatus>): void {
    this.status.setValue({ ...this.status.getValue(), ...changes });
  }
}

export const getKosherDataset = memoizeByOwner(
  (services: DatasetServices) => new KosherDataset(services),
);
