export interface Definition<Data> {
  /** Part of the storage key and the property name in the export. Never rename it. */
  name: string;
  /** Version of the data's shape, 1 by default. Raise it together with `migrate`. */
  version?: number;
  /** Converts data that was stored under an earlier `version`. */
  migrate?: (data: unknown, storedVersion: number) => Data;
}

export interface ValueDefinition<Value> extends Definition<Value> {
  defaultValue: Value;
}

export interface CollectionDefinition<Item> extends Definition<Item> {
  /** How many records are decrypted between two frames. Lower it for large records. */
  loadBatchSize?: number;
}

export interface StoredRecord {
  /** Stored unencrypted, so it must be random or otherwise impersonal. */
  id: string;
}

/** What is encrypted: JSON data with the version of its shape. */
export interface VersionedData {
  version: number;
  data: unknown;
}

/** Declares one encrypted JSON value, such as a group of settings. */
export function defineValue<Value>(definition: ValueDefinition<Value>): ValueDefinition<Value> {
  return definition;
}

/** Declares a collection of JSON records, each encrypted on its own. */
export function defineCollection<Item extends StoredRecord>(
  definition: CollectionDefinition<Item>,
): CollectionDefinition<Item> {
  return definition;
}

export function addVersion<Data>(definition: Definition<Data>, data: Data): VersionedData {
  return { version: definition.version ?? 1, data };
}

export function migrateData<Data>(definition: Definition<Data>, stored: VersionedData): Data {
  const { version = 1, migrate } = definition;
  return migrate && stored.version < version
    ? migrate(stored.data, stored.version)
    : (stored.data as Data);
}
