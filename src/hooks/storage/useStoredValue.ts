import { useCallback, useSyncExternalStore } from 'react';

import type { ValueDefinition } from '../../services/storage/definitions';
import type { ValueUpdate } from '../../services/storage/recordStore';
import { useRecordStore } from './useRecordStore';

/** Like `useState`, but encrypted and persistent. The setter rejects when the write fails. */
export function useStoredValue<Value>(
  definition: ValueDefinition<Value>,
): [Value, (update: ValueUpdate<Value>) => Promise<void>] {
  const store = useRecordStore();
  const value = useSyncExternalStore(store.values.subscribe, () => store.getValue(definition));
  const setValue = useCallback(
    (update: ValueUpdate<Value>) => store.setValue(definition, update),
    [store, definition],
  );
  return [value, setValue];
}
