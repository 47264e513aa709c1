import type { DatasetSummary } from '../../domain/kosher/dataset';
import type { KosherProduct } from '../../domain/kosher/product';
import { searchIndexes } from '../../domain/kosher/searchIndex';
import type { KeyValueStorage } from '../keyValueStorage';
import { readState } from './datasetState';
import { findShardIndex, getIndexKey, readProducts, readValues, type Shard } from './shards';

export const MAX_SEARCH_RESULT_COUNT = 50;

/** Reads one version of the dataset. Open a new reader after an update. */
export class DatasetReader {
  private indexes: Promise<string[]> | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly shards: Shard[],
    readonly summary: DatasetSummary,
  ) {}

  /** Returns the listed products among `ids`. A barcode's key is its product's id. */
  async findProducts(ids: string[]): Promise<KosherProduct[]> {
    const productById = new Map<string, KosherProduct>();
    const shardIndexes = ids.map(id => findShardIndex(this.shards, id));
    for (const products of (await this.readShards(shardIndexes)).values()) {
      products.forEach(product => productById.set(product.id, product));
    }
    return ids.flatMap(id => productById.get(id) ?? []);
  }

  /** Reads the name indexes once. A failed read is repeated by the next call. */
  loadIndexes(): Promise<string[]> {
    this.indexes ??= readValues(this.storage, this.shards.map(getIndexKey)).catch(error => {
      this.indexes = null;
      throw error;
    });
    return this.indexes;
  }

  async searchProducts(query: string): Promise<KosherProduct[]> {
    const matches = searchIndexes(await this.loadIndexes(), query, MAX_SEARCH_RESULT_COUNT);
    const productsByShardIndex = await this.readShards(matches.map(match => match.shardIndex));
    return matches.flatMap(
      ({ shardIndex, productIndex }) => productsByShardIndex.get(shardIndex)?.[productIndex] ?? [],
    );
  }

  private async readShards(shardIndexes: number[]): Promise<Map<number, KosherProduct[]>> {
    const entries = [...new Set(shardIndexes)].map(
      async index => [index, await readProducts(this.storage, this.shards[index])] as const,
    );
    return new Map(await Promise.all(entries));
  }
}

/** Returns null until a download has completed and the server has published a list. */
export async function openDataset(storage: KeyValueStorage): Promise<DatasetReader | null> {
  const { active } = await readState(storage);
  return active?.summary.lists.length
    ? new DatasetReader(storage, active.shards, active.summary)
    : null;
}
