import { splitIntoBatches } from '../../domain/batches';
import type { AppServices } from '../appServices';
import { memoizeByOwner } from '../memoizeByOwner';
import { Observable } from '../observable';
import { createTaskQueue } from '../taskQueue';
import {
  addVersion,
  migrateData,
  type CollectionDefinition,
  type StoredRecord,
  type ValueDefinition,
  type VersionedData,
} from './definitions';
import { EncryptedStorage, type StorageStatus } from './encryptedStorage';
import { COLLECTION_PREFIX, RecordCollection } from './recordCollection';

export const RECORD_STORAGE_NAME = 'records';
const VALUE_PREFIX = 'value/';
/** Small, because the export does not know the size of a collection's records. */
const EXPORT_BATCH_SIZE = 10;

type StorageServices = Pick<AppServices, 'keychain' | 'openStorage'>;
export type ValueUpdate<Value> = Value | ((currentValue: Value) => Value);

/** The user's encrypted values and collections. Operations run one at a time, in call order. */
export class RecordStore {
  readonly storage: EncryptedStorage;
  readonly enqueue = createTaskQueue();
  /** Every stored value by storage key. Values are few, so `open` loads them all. */
  readonly values = new Observable(new Map<string, VersionedData>());

  private readonly collections = new Map<string, RecordCollection<StoredRecord>>();
  private isOpen = false;

  constructor({ keychain, openStorage }: StorageServices) {
    this.storage = new EncryptedStorage(keychain, openStorage(RECORD_STORAGE_NAME));
  }

  /** Writes nothing. Rejects when the keychain or the storage is unreadable. */
  open(): Promise<StorageStatus> {
    return this.enqueue(async () => {
      const status = this.isOpen ? 'ready' : await this.storage.open();
      if (status === 'ready' && !this.isOpen) {
        this.values.setValue(await this.storage.read(await this.storage.listKeys(VALUE_PREFIX)));
        this.isOpen = true;
      }
      return status;
    });
  }

  /** Opens an uninitialized store, or one whose key is lost, as empty and with a new key. */
  initialize(): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.initialize();
      this.resetMemory();
      this.isOpen = true;
    });
  }

  erase(): Promise<void> {
    return this.enqueue(async () => {
      this.isOpen = false;
      this.resetMemory();
      await this.storage.erase();
    });
  }

  /** Returns the default until the store is open. Code that runs outside the app uses `readValue`. */
  getValue<Value>(definition: ValueDefinition<Value>): Value {
    const entry = this.values.getValue().get(VALUE_PREFIX + definition.name);
    if (!entry) {
      return definition.defaultValue;
    }
    // Keeping the migrated data gives every caller the same reference.
    Object.assign(entry, addVersion(definition, migrateData(definition, entry)));
    return entry.data as Value;
  }

  /** Opens the store if necessary, as a background task must. */
  async readValue<Value>(definition: ValueDefinition<Value>): Promise<Value> {
    await this.open();
    return this.getValue(definition);
  }

  /** The value changes only after it has been written. */
  setValue<Value>(definition: ValueDefinition<Value>, update: ValueUpdate<Value>): Promise<void> {
    return this.enqueue(async () => {
      const key = VALUE_PREFIX + definition.name;
      const value = update instanceof Function ? update(this.getValue(definition)) : update;
      const entry = addVersion(definition, value);
      await this.storage.write([[key, entry]]);
      this.values.setValue(new Map(this.values.getValue()).set(key, entry));
    });
  }

  getCollection<Item extends StoredRecord>(
    definition: CollectionDefinition<Item>,
  ): RecordCollection<Item> {
    const collection =
      this.collections.get(definition.name) ??
      new RecordCollection<StoredRecord>(definition, this.storage, this.enqueue);
    this.collections.set(definition.name, collection);
    return collection as unknown as RecordCollection<Item>;
  }

  /**
   * Returns every value and collection in the storage by name, whichever feature declared it.
   * `onProgress` receives the decrypted fraction of the records, from 0 to 1.
   */
  async exportAll(onProgress?: (fraction: number) => void): Promise<Record<string, unknown>> {
    const exported: Record<string, unknown> = {};
    for (const [key, entry] of this.values.getValue()) {
      exported[key.slice(VALUE_PREFIX.length)] = entry.data;
    }
    const keys = await this.enqueue(() => this.storage.listKeys(COLLECTION_PREFIX));
    const batches = splitIntoBatches(keys.sort(), EXPORT_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      for (const [key, entry] of await this.enqueue(() => this.storage.read(batch))) {
        const [, name = ''] = key.split('/');
        ((exported[name] ??= []) as unknown[]).push(entry.data);
      }
      onProgress?.((index + 1) / batches.length);
    }
    return exported;
  }

  private resetMemory(): void {
    this.values.setValue(new Map());
    this.collections.forEach(collection => collection.reset());
  }
}

/** The screens and the background tasks share one store, so neither reads a stale memory copy. */
export const getRecordStore = memoizeByOwner(
  (services: StorageServices) => new RecordStore(services),
);
