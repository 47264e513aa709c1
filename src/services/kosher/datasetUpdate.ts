import type { DatasetPage } from '../../domain/kosher/dataset';
import type { Clock } from '../clock';
import type { KeyValueStorage } from '../keyValueStorage';
import { type DatasetState, deleteUnreferencedShards, readState, writeState } from './datasetState';
import { DamagedDatasetError, writeChangedShards } from './shards';

export interface PageRequest {
  since?: number;
  cursor?: string;
}

export interface UpdateOptions {
  storage: KeyValueStorage;
  fetchPage: (request: PageRequest) => Promise<DatasetPage>;
  clock: Clock;
  /** Requests the whole dataset instead of a delta, which repairs a damaged one. */
  isFull?: boolean;
  /** Receives the applied fraction of the changes, from 0 to 1, while more pages remain. */
  onProgress?: (fraction: number) => void;
}

/** `fetchPage` throws this when the server no longer has the version of the cursor. */
export class ExpiredCursorError extends Error {}

/**
 * Brings the stored dataset to the server's newest version. Readers see the previous version
 * until the last page is stored, and a call after an interruption continues at the next page.
 * Calls must not overlap.
 */
export async function updateDataset(options: UpdateOptions): Promise<void> {
  const { storage } = options;
  let state = await readState(storage);
  // Replaced shards are deleted here, not on activation, when a lookup may still be reading them.
  await deleteUnreferencedShards(storage, state);

  try {
    if (state.pending) {
      state = await resumeDownload(state, options);
    }
    // This runs after a resumed download too, because its version may have been superseded.
    await downloadPages(state, options);
  } catch (error) {
    if (!(error instanceof DamagedDatasetError)) {
      throw error;
    }
    state = { ...(await readState(storage)), pending: null };
    await downloadPages(state, { ...options, isFull: true });
  }
}

async function resumeDownload(state: DatasetState, options: UpdateOptions): Promise<DatasetState> {
  try {
    return await downloadPages(state, options);
  } catch (error) {
    if (error instanceof ExpiredCursorError) {
      return { ...(await readState(options.storage)), pending: null };
    }
    throw error;
  }
}

async function downloadPages(initialState: DatasetState, options: UpdateOptions) {
  const since = options.isFull ? undefined : initialState.active?.summary.version;
  let state = initialState;
  do {
    const page = await options.fetchPage(
      state.pending ? { cursor: state.pending.cursor } : { since },
    );
    state = await applyPage(state, page, options);
    await writeState(options.storage, state);
    if (state.pending) {
      options.onProgress?.(state.pending.appliedChangeCount / page.changeCount);
    }
  } while (state.pending);
  return state;
}

async function applyPage(
  state: DatasetState,
  page: DatasetPage,
  { storage, clock }: UpdateOptions,
): Promise<DatasetState> {
  let { nextShardNumber } = state;
  const checkedAt = state.pending?.checkedAt ?? clock.getNow();
  const baseShards = state.pending?.shards ?? (page.isFull ? [] : (state.active?.shards ?? []));
  const shards = await writeChangedShards(storage, baseShards, page, () => nextShardNumber++);

  if (page.nextCursor !== null) {
    const appliedChangeCount =
      (state.pending?.appliedChangeCount ?? 0) + page.products.length + page.removedIds.length;
    const pending = { shards, cursor: page.nextCursor, appliedChangeCount, checkedAt };
    return { ...state, pending, nextShardNumber };
  }
  const summary = {
    version: page.version,
    lists: page.lists,
    productCount: shards.reduce((count, shard) => count + shard.productCount, 0),
    checkedAt,
  };
  return { ...state, active: { summary, shards }, pending: null, nextShardNumber };
}
