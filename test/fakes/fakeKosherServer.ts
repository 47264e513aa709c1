import type { DatasetPage, ListDate } from '../../src/domain/kosher/dataset';
import { AUTHORITIES, type KosherProduct } from '../../src/domain/kosher/product';
import type { PageRequest } from '../../src/services/kosher/datasetUpdate';

/** Versions and paged deltas of `GET /kosher/dataset`, in memory. */
export class FakeKosherServer {
  lists: ListDate[] = AUTHORITIES.map(authority => ({ authority, importedOn: '2027-02-01' }));

  private readonly versions = [new Map<string, KosherProduct>()];
  private readonly changedIdsByRange = new Map<string, string[]>();

  constructor(public pageSize = 2000) {}

  publish(products: KosherProduct[]): void {
    this.versions.push(new Map(products.map(product => [product.id, product])));
  }

  getPage(request: PageRequest): DatasetPage {
    const knownSince = request.since && this.versions[request.since] ? request.since : 0;
    const [since = knownSince, version = this.versions.length - 1, offset = 0] =
      request.cursor?.split('.').map(Number) ?? [];
    const productById = this.versions[version];
    const changedIds = this.getChangedIds(since, version);
    const end = offset + this.pageSize;
    const pageIds = changedIds.slice(offset, end);
    return {
      version,
      isFull: since === 0,
      lists: version === 0 ? [] : this.lists,
      changeCount: changedIds.length,
      products: pageIds.flatMap(id => productById?.get(id) ?? []),
      removedIds: pageIds.filter(id => !productById?.has(id)),
      nextCursor: end < changedIds.length ? `${since}.${version}.${end}` : null,
    };
  }

  private getChangedIds(since: number, version: number): string[] {
    const before = this.versions[since] ?? new Map();
    const after = this.versions[version] ?? new Map();
    const ids =
      this.changedIdsByRange.get(`${since}.${version}`) ??
      [...new Set([...before.keys(), ...after.keys()])]
        .filter(id => JSON.stringify(before.get(id)) !== JSON.stringify(after.get(id)))
        .sort();
    this.changedIdsByRange.set(`${since}.${version}`, ids);
    return ids;
  }
}
