import type { DatasetSummary } from '../../domain/kosher/dataset';
import type { KeyValueStorage } from '../keyValueStorage';
import { getIndexKey, getProductsKey, type Shard, SHARD_KEY_PREFIX } from './shards';

const STATE_KEY = 'kosher/state';

export interface PendingUpdate {
  shards: Shard[];
  cursor: string;
  appliedChangeCount: number;
  /** When the first page arrived, in epoch milliseconds. */
  checkedAt: number;
}

/** Stored as one value, so that a single write records a page or activates a version. */
export interface DatasetState {
  formatVersion: 1;
  active: { summary: DatasetSummary; shards: Shard[] } | null;
  pending: PendingUpdate | null;
  nextShardNumber: number;
}

const EMPTY_STATE: DatasetState = {
  formatVersion: 1,
  active: null,
  pending: null,
  nextShardNumber: 0,
};

export async function readState(storage: KeyValueStorage): Promise<DatasetState> {
  const value = await storage.getItem(STATE_KEY);
  return value === null ? EMPTY_STATE : (JSON.parse(value) as DatasetState);
}

export async function writeState(storage: KeyValueStorage, state: DatasetState): Promise<void> {
  await storage.setItem(STATE_KEY, JSON.stringify(state));
}

export async function deleteUnreferencedShards(
  storage: KeyValueStorage,
  { active, pending }: DatasetState,
): Promise<void> {
  const shards = [...(active?.shards ?? []), ...(pending?.shards ?? [])];
  const referencedKeys = new Set([...shards.map(getProductsKey), ...shards.map(getIndexKey)]);
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(SHARD_KEY_PREFIX) && !referencedKeys.has(key)),
  );
}
