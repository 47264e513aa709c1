import { useCallback, useEffect, useSyncExternalStore } from 'react';

import type { CollectionDefinition, StoredRecord } from '../../services/storage/definitions';
import type { CollectionState, RecordCollection } from '../../services/storage/recordCollection';
import { useRecordStore } from './useRecordStore';

/** Returns the collection for writes and single reads, without decrypting its records. */
export function useCollection<Item extends StoredRecord>(
  definition: CollectionDefinition<Item>,
): RecordCollection<Item> {
  return useRecordStore().getCollection(definition);
}

/** Loads the newest `count` records, all by default, and renders again after each write. */
export function useStoredRecords<Item extends StoredRecord>(
  definition: CollectionDefinition<Item>,
  count = Infinity,
): CollectionState<Item> & { retry: () => void } {
  const collection = useCollection(definition);
  const state = useSyncExternalStore(collection.state.subscribe, collection.state.getValue);
  const load = useCallback(() => {
    // A failure is reported through `state.error`.
    collection.loadNewest(count).catch(() => undefined);
  }, [collection, count]);
  useEffect(load, [load]);
  return { ...state, retry: load };
}
