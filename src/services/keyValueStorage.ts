/** Unencrypted persistent strings. Keep each value well under 2 MB, Android's row limit. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Maps each absent key to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** Returns the storage called `name`. Storages with different names share no keys. */
export type OpenStorage = (name: string) => KeyValueStorage;
