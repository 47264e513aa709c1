import type { DatasetPage } from '../../domain/kosher/dataset';
import type { KosherProduct } from '../../domain/kosher/product';
import { buildSearchIndex } from '../../domain/kosher/searchIndex';
import type { KeyValueStorage } from '../keyValueStorage';

export const MAX_SHARD_PRODUCT_COUNT = 200;

/** A shard holds the products from `firstId` up to the next shard's `firstId`. It never changes. */
export interface Shard {
  number: number;
  firstId: string;
  productCount: number;
}

export class DamagedDatasetError extends Error {}

export const SHARD_KEY_PREFIX = 'kosher/shard/';
export const getProductsKey = (shard: Shard) => `${SHARD_KEY_PREFIX}${shard.number}/products`;
export const getIndexKey = (shard: Shard) => `${SHARD_KEY_PREFIX}${shard.number}/index`;

/** Returns the index of the shard whose range contains `id`; the first range has no lower bound. */
export function findShardIndex(shards: Shard[], id: string): number {
  let low = 0;
  let high = shards.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((shards[middle]?.firstId ?? '') <= id) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** A missing value throws, because treating it as empty would report products as not listed. */
export async function readValues(storage: KeyValueStorage, keys: string[]): Promise<string[]> {
  const valueByKey = await storage.getMany(keys);
  return keys.map(key => {
    const value = valueByKey[key];
    if (typeof value !== 'string') {
      throw new DamagedDatasetError(`Dataset key ${key} is missing.`);
    }
    return value;
  });
}

export async function readProducts(
  storage: KeyValueStorage,
  shard: Shard | undefined,
): Promise<KosherProduct[]> {
  const values = await readValues(storage, shard ? [getProductsKey(shard)] : []);
  return values.flatMap(value => JSON.parse(value) as KosherProduct[]);
}

/** A null product is a removal. */
type Changes = Map<string, KosherProduct | null>;

function groupChangesByShard(shards: Shard[], page: DatasetPage): Map<number, Changes> {
  const changesByShardIndex = new Map<number, Changes>();
  const addChange = (id: string, product: KosherProduct | null) => {
    const shardIndex = findShardIndex(shards, id);
    const changes = changesByShardIndex.get(shardIndex) ?? new Map();
    changesByShardIndex.set(shardIndex, changes.set(id, product));
  };
  page.removedIds.forEach(id => addChange(id, null));
  page.products.forEach(product => addChange(product.id, product));
  return changesByShardIndex;
}

function mergeChanges(products: KosherProduct[], changes: Changes): KosherProduct[] {
  return [
    ...products.filter(product => !changes.has(product.id)),
    ...[...changes.values()].filter(product => product !== null),
  ].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function splitEvenly(products: KosherProduct[]): KosherProduct[][] {
  const partCount = Math.ceil(products.length / MAX_SHARD_PRODUCT_COUNT);
  const getOffset = (partIndex: number) => Math.floor((partIndex * products.length) / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    products.slice(getOffset(index), getOffset(index + 1)),
  );
}

/**
 * Writes a changed copy of each shard that `page` touches, under the numbers that
 * `allocateNumber` returns, and returns the resulting shard list. `shards` stays readable.
 */
export async function writeChangedShards(
  storage: KeyValueStorage,
  shards: Shard[],
  page: DatasetPage,
  allocateNumber: () => number,
): Promise<Shard[]> {
  const replacements = shards.map(shard => [shard]);
  for (const [shardIndex, changes] of groupChangesByShard(shards, page)) {
    const products = mergeChanges(await readProducts(storage, shards[shardIndex]), changes);
    const entries: Record<string, string> = {};
    replacements[shardIndex] = splitEvenly(products).map(part => {
      const firstId = part[0]?.id ?? '';
      const shard = { number: allocateNumber(), firstId, productCount: part.length };
      entries[getProductsKey(shard)] = JSON.stringify(part);
      entries[getIndexKey(shard)] = buildSearchIndex(part);
      return shard;
    });
    await storage.setMany(entries);
  }
  return replacements.flat();
}
