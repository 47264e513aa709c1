import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { splitIntoBatches } from '../domain/batches';
import type { OpenStorage } from '../services/keyValueStorage';

/** SQLite before Android 12 accepts at most 999 parameters in a statement. */
const MAX_KEYS_PER_STATEMENT = 900;

export const openNativeStorage: OpenStorage = name => {
  const storage = createAsyncStorage(name);
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    setMany: entries => storage.setMany(entries),
    getAllKeys: () => storage.getAllKeys(),
    clear: () => storage.clear(),

    async getMany(keys) {
      const batches = splitIntoBatches(keys, MAX_KEYS_PER_STATEMENT);
      return Object.assign(
        {},
        ...(await Promise.all(batches.map(batch => storage.getMany(batch)))),
      );
    },

    async removeMany(keys) {
      const batches = splitIntoBatches(keys, MAX_KEYS_PER_STATEMENT);
      await Promise.all(batches.map(batch => storage.removeMany(batch)));
    },
  };
};
