import { splitIntoBatches } from '../../domain/batches';
import { Observable } from '../observable';
import type { EnqueueTask } from '../taskQueue';
import {
  addVersion,
  migrateData,
  type CollectionDefinition,
  type StoredRecord,
} from './definitions';
import type { EncryptedStorage } from './encryptedStorage';

/** Keys are `collection/<name>/<sequence number>/<id>`: their order needs no decryption. */
export const COLLECTION_PREFIX = 'collection/';
const SEQUENCE_DIGIT_COUNT = 10;
/** Decryption blocks the JavaScript thread, so a large collection loads in batches. */
export const LOAD_BATCH_SIZE = 50;

export interface CollectionState<Item> {
  /** Newest first, by first insertion. While `isLoading`, only the newest are present. */
  records: readonly Item[];
  isLoading: boolean;
  error: Error | null;
}

export class RecordCollection<Item extends StoredRecord> {
  readonly state = new Observable<CollectionState<Item>>({
    records: [],
    isLoading: true,
    error: null,
  });

  private readonly keyPrefix: string;
  private readonly recordsById = new Map<string, Item>();
  /** In insertion order; null until the keys have been listed. */
  private keysById: Map<string, string> | null = null;
  private nextSequenceNumber = 0;

  constructor(
    private readonly definition: CollectionDefinition<Item>,
    private readonly storage: EncryptedStorage,
    private readonly enqueue: EnqueueTask,
  ) {
    this.keyPrefix = `${COLLECTION_PREFIX}${definition.name}/`;
  }

  /** Resolves to every record, newest first. Records are decrypted once and then kept in memory. */
  readonly getAll = (): Promise<readonly Item[]> => this.loadNewest(Infinity);

  /** Decrypts the newest `count` records, and resolves to all that are in memory, newest first. */
  readonly loadNewest = async (count: number): Promise<readonly Item[]> => {
    try {
      const ids = await this.enqueue(async () => [...(await this.loadKeys()).keys()].reverse());
      const unloadedIds = ids.slice(0, count).filter(id => !this.recordsById.has(id));
      const { loadBatchSize = LOAD_BATCH_SIZE } = this.definition;
      for (const batch of splitIntoBatches(unloadedIds, loadBatchSize)) {
        await this.enqueue(() => this.loadRecords(batch));
        this.publish({ error: null });
      }
      this.publish({ isLoading: false, error: null });
      return this.state.getValue().records;
    } catch (error) {
      this.publish({ isLoading: false, error: error as Error });
      throw error;
    }
  };

  readonly get = (id: string): Promise<Item | undefined> =>
    this.enqueue(async () => {
      await this.loadRecords([id]);
      return this.recordsById.get(id);
    });

  /** Inserts `record`, or replaces the record with its id. */
  readonly put = (record: Item): Promise<void> => this.putMany([record]);

  /** Writes in one transaction. The last of `records` becomes the newest. */
  readonly putMany = (records: readonly Item[]): Promise<void> =>
    this.enqueue(() => this.writeRecords(records));

  /** Replaces a record with `transform(record)`. Does nothing when the record has been removed. */
  readonly update = (id: string, transform: (record: Item) => Item): Promise<void> =>
    this.enqueue(async () => {
      await this.loadRecords([id]);
      const record = this.recordsById.get(id);
      if (record) {
        await this.writeRecords([transform(record)]);
      }
    });

  readonly remove = (id: string): Promise<void> => this.removeMany([id]);

  readonly removeMany = (ids: readonly string[]): Promise<void> =>
    this.enqueue(() => this.removeRecords(ids));

  readonly clear = (): Promise<void> =>
    this.enqueue(async () => this.removeRecords([...(await this.loadKeys()).keys()]));

  /** Empties the memory copy after the storage has been erased. */
  reset(): void {
    this.keysById = null;
    this.recordsById.clear();
    this.publish();
  }

  private async loadKeys(): Promise<Map<string, string>> {
    if (!this.keysById) {
      const keys = (await this.storage.listKeys(this.keyPrefix)).sort();
      const idOffset = this.keyPrefix.length + SEQUENCE_DIGIT_COUNT + 1;
      this.keysById = new Map(keys.map(key => [key.slice(idOffset), key]));
      this.nextSequenceNumber =
        Number(keys.at(-1)?.slice(this.keyPrefix.length, idOffset - 1) ?? 0) + 1;
    }
    return this.keysById;
  }

  private async loadRecords(ids: readonly string[]): Promise<void> {
    const keysById = await this.loadKeys();
    const keys = ids.filter(id => !this.recordsById.has(id)).flatMap(id => keysById.get(id) ?? []);
    for (const entry of (await this.storage.read(keys)).values()) {
      const record = migrateData(this.definition, entry);
      this.recordsById.set(record.id, record);
    }
  }

  private async writeRecords(records: readonly Item[]): Promise<void> {
    const keysById = await this.loadKeys();
    const uniqueRecords = new Map(records.map(record => [record.id, record])).values();
    const entries = [...uniqueRecords].map(record => ({
      key: keysById.get(record.id) ?? this.createKey(record.id),
      record,
    }));
    await this.storage.write(
      entries.map(({ key, record }) => [key, addVersion(this.definition, record)]),
    );
    for (const { key, record } of entries) {
      keysById.set(record.id, key);
      this.recordsById.set(record.id, record);
    }
    this.publish();
  }

  private async removeRecords(ids: readonly string[]): Promise<void> {
    const keysById = await this.loadKeys();
    await this.storage.remove(ids.flatMap(id => keysById.get(id) ?? []));
    for (const id of ids) {
      keysById.delete(id);
      this.recordsById.delete(id);
    }
    this.publish();
  }

  private createKey(id: string): string {
    const sequence = String(this.nextSequenceNumber++).padStart(SEQUENCE_DIGIT_COUNT, '0');
    return `${this.keyPrefix}${sequence}/${id}`;
  }

  private publish(changes: Partial<CollectionState<Item>> = {}): void {
    const ids = [...(this.keysById?.keys() ?? [])].reverse();
    const records = ids.map(id => this.recordsById.get(id)).filter(record => record !== undefined);
    this.state.setValue({ ...this.state.getValue(), ...changes, records });
  }
}
