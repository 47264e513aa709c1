import type { OpenStorage } from '../../../src/services/keyValueStorage';
import { getDeviceState } from '../deviceState';

const STORE_NAME = 'entries';
const STATUS_POLL_INTERVAL_MS = 100;

function openDatabase(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(`preview.${name}`);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function simulateStorageStatus(): Promise<void> {
  while (getDeviceState().storageStatus === 'slow') {
    await new Promise(resolve => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
  }
  if (getDeviceState().storageStatus === 'failing') {
    throw new Error('The simulated storage has storageStatus=failing.');
  }
}

/** Uses IndexedDB because the kosher dataset exceeds the quota of localStorage. */
export const openPreviewStorage: OpenStorage = name => {
  const database = openDatabase(name);

  async function runTransaction<Result>(
    createRequests: (store: IDBObjectStore) => IDBRequest<Result>[],
  ): Promise<Result[]> {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    const requests = createRequests(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map(request => request.result));
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values = await runTransaction<string>(store => keys.map(key => store.get(key)));
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  }

  async function setMany(entries: Record<string, string>): Promise<void> {
    await runTransaction(store =>
      Object.entries(entries).map(([key, value]) => store.put(value, key)),
    );
  }

  return {
    getMany,
    setMany,
    getItem: async key => (await getMany([key]))[key] ?? null,
    setItem: (key, value) => setMany({ [key]: value }),
    async getAllKeys() {
      await simulateStorageStatus();
      return (await runTransaction(store => [store.getAllKeys()])).flat().map(String);
    },
    async removeMany(keys) {
      await runTransaction(store => keys.map(key => store.delete(key)));
    },
    async clear() {
      await runTransaction(store => [store.clear()]);
    },
  };
};
