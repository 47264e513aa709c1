import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';
import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { MAX_PLAINTEXT_BYTE_COUNT } from '../storage/cipher';
import type { VersionedData } from '../storage/definitions';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import type { RecordStore } from '../storage/recordStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's JSON data, encrypted, for reading offline and after a restart. */
      isCachedOffline?: boolean;
    };
  }
}

const INDEX_KEY = 'cache/index';
/** Raise this when a cached response changes shape. Entries of another version are ignored. */
const CACHE_VERSION = 1;
export const MAX_CACHED_QUERY_COUNT = 200;
/** A character takes at most 3 bytes, so a chunk of JSON text always fits in one entry. */
const CHUNK_LENGTH = MAX_PLAINTEXT_BYTE_COUNT / 4;

/** The index is encrypted, and storage keys are random, because a query key can hold user input. */
interface IndexEntry {
  queryHash: string;
  queryKey: QueryKey;
  /** The keys of the chunks of the data's JSON text, in order. */
  storageKeys: string[];
  updatedAt: number;
}

function splitIntoChunks(text: string): Map<string, VersionedData> {
  const chunksByKey = new Map<string, VersionedData>();
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    const data = text.slice(offset, offset + CHUNK_LENGTH);
    chunksByKey.set(`cache/${bytesToHex(randomBytes(8))}`, { version: CACHE_VERSION, data });
  }
  return chunksByKey;
}

/** Saves the data of opted-in queries, and restores it when a screen first observes the query. */
export class OfflineCache {
  private readonly storage: EncryptedStorage;
  /** A refetch that changes nothing keeps the reference of the data, which is then not encrypted again. */
  private readonly storedDataByQuery = new WeakMap<Query, unknown>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: RecordStore,
  ) {
    this.storage = store.storage;
  }

  /** Returns the function that stops the cache. */
  start(): () => void {
    return this.queryClient.getQueryCache().subscribe(event => {
      const { query } = event;
      if (!query.meta?.isCachedOffline) {
        return;
      }
      if (event.type === 'observerAdded' && query.state.data === undefined) {
        this.runOptionalTask(() => this.restore(query));
      } else if (event.type === 'updated' && event.action.type === 'success') {
        this.runOptionalTask(() => this.save(query));
      }
    });
  }

  /** Removes the queries whose key starts with `queryKey`, from memory and from storage. */
  remove(queryKey: QueryKey): Promise<void> {
    this.queryClient.removeQueries({ queryKey });
    return this.store.enqueue(async () => {
      const index = await this.readIndex();
      const removed = index.filter(entry => partialMatchKey(entry.queryKey, queryKey));
      const remaining = index.filter(entry => !removed.includes(entry));
      await this.storage.remove(removed.flatMap(entry => entry.storageKeys));
      await this.storage.write([[INDEX_KEY, { version: 1, data: remaining }]]);
    });
  }

  /** The server has the data, so a failed cache read or write costs only offline reading. */
  private runOptionalTask(task: () => Promise<void>): void {
    this.store.enqueue(task).catch(() => undefined);
  }

  /** A removed query may belong to a deleted record or to the previous user. */
  private isCurrent(query: Query): boolean {
    return this.queryClient.getQueryCache().get(query.queryHash) === query;
  }

  private async readIndex(): Promise<IndexEntry[]> {
    return ((await this.storage.read([INDEX_KEY])).get(INDEX_KEY)?.data ?? []) as IndexEntry[];
  }

  private async restore(query: Query): Promise<void> {
    const entry = (await this.readIndex()).find(({ queryHash }) => queryHash === query.queryHash);
    if (!entry) {
      return;
    }
    const chunksByKey = await this.storage.read(entry.storageKeys);
    const chunks = entry.storageKeys.map(key => chunksByKey.get(key));
    const isComplete = chunks.every(chunk => chunk?.version === CACHE_VERSION);
    if (isComplete && query.state.data === undefined && this.isCurrent(query)) {
      const data: unknown = JSON.parse(chunks.map(chunk => chunk?.data).join(''));
      // `setState` rather than `setQueryData`, whose success event would save the data again.
      query.setState({ data, dataUpdatedAt: entry.updatedAt, status: 'success' });
      this.storedDataByQuery.set(query, data);
    }
  }

  private async save(query: Query): Promise<void> {
    const index = await this.readIndex();
    if (!this.isCurrent(query)) {
      return;
    }
    const { queryHash, queryKey, state } = query;
    const unchangedEntry = index.find(
      entry => entry.queryHash === queryHash && this.storedDataByQuery.get(query) === state.data,
    );
    const chunksByKey = splitIntoChunks(unchangedEntry ? '' : JSON.stringify(state.data));
    const storageKeys = unchangedEntry?.storageKeys ?? [...chunksByKey.keys()];
    const entries = [
      { queryHash, queryKey, storageKeys, updatedAt: state.dataUpdatedAt },
      ...index.filter(entry => entry.queryHash !== queryHash),
    ].slice(0, MAX_CACHED_QUERY_COUNT);
    // The outdated chunks go first, so that a failed write leaves none that the index has lost.
    const outdated = index.filter(entry => entry !== unchangedEntry && !entries.includes(entry));
    await this.storage.remove(outdated.flatMap(entry => entry.storageKeys));
    await this.storage.write([...chunksByKey, [INDEX_KEY, { version: 1, data: entries }]]);
    this.storedDataByQuery.set(query, state.data);
  }
}
