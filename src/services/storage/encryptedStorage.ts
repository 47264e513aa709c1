import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';

import type { Keychain } from '../keychain';
import type { KeyValueStorage } from '../keyValueStorage';
import { decryptText, encryptText, generateDataKey } from './cipher';
import type { VersionedData } from './definitions';

const DATA_KEY_ITEM = 'dataKey';
/** Present once the storage is initialized. It decrypts only with the matching data key. */
const KEY_CHECK_KEY = 'keyCheck';

export type StorageStatus = 'ready' | 'uninitialized' | 'keyLost';

/** Key-value storage whose entries are encrypted with a data key from the keychain. */
export class EncryptedStorage {
  private dataKey: Uint8Array | null = null;

  constructor(
    private readonly keychain: Keychain,
    private readonly storage: KeyValueStorage,
  ) {}

  /** Loads the data key and writes nothing. Rejects when the keychain or storage is unreadable. */
  async open(): Promise<StorageStatus> {
    const keyCheck = await this.storage.getItem(KEY_CHECK_KEY);
    if (keyCheck === null) {
      return 'uninitialized';
    }
    const hexKey = await this.keychain.getItem(DATA_KEY_ITEM);
    if (hexKey === null || decryptText(hexToBytes(hexKey), KEY_CHECK_KEY, keyCheck) === null) {
      return 'keyLost';
    }
    this.dataKey = hexToBytes(hexKey);
    return 'ready';
  }

  /** Replaces the data key and removes every entry. An interruption leaves the status as it was. */
  async initialize(): Promise<void> {
    const dataKey = generateDataKey();
    await this.keychain.setItem(DATA_KEY_ITEM, bytesToHex(dataKey));
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(keys.filter(key => key !== KEY_CHECK_KEY));
    await this.storage.setItem(KEY_CHECK_KEY, encryptText(dataKey, KEY_CHECK_KEY, ''));
    this.dataKey = dataKey;
  }

  /** Removes every entry and the data key, which leaves the storage uninitialized. */
  async erase(): Promise<void> {
    await this.storage.clear();
    this.dataKey = null;
    await this.keychain.removeItem(DATA_KEY_ITEM);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  /** Omits absent and corrupt entries, so one damaged entry does not hide the others. */
  async read(keys: string[]): Promise<Map<string, VersionedData>> {
    const entries = new Map<string, VersionedData>();
    const encryptedByKey = await this.storage.getMany(keys);
    for (const key of keys) {
      const encrypted = encryptedByKey[key];
      const text = encrypted && decryptText(this.getDataKey(), key, encrypted);
      if (text) {
        entries.set(key, JSON.parse(text));
      }
    }
    return entries;
  }

  /** Writes all entries in one transaction. */
  async write(entries: [key: string, entry: VersionedData][]): Promise<void> {
    const dataKey = this.getDataKey();
    await this.storage.setMany(
      Object.fromEntries(
        entries.map(([key, entry]) => [key, encryptText(dataKey, key, JSON.stringify(entry))]),
      ),
    );
  }

  remove(keys: string[]): Promise<void> {
    return this.storage.removeMany(keys);
  }

  private getDataKey(): Uint8Array {
    if (!this.dataKey) {
      throw new Error('The encrypted storage is not open.');
    }
    return this.dataKey;
  }
}
