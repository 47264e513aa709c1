import fc from 'fast-check';

import { buildProduct } from '../../../test/factories/kosher';
import { FakeKosherServer } from '../../../test/fakes/fakeKosherServer';
import { FakeKeyValueStorage } from '../../../test/fakes/fakeStorage';
import { openDataset } from './datasetReader';
import { ExpiredCursorError, type PageRequest, updateDataset } from './datasetUpdate';
import { DamagedDatasetError, MAX_SHARD_PRODUCT_COUNT } from './shards';

const PAGE_SIZE = 150;
const ALL_IDS = Array.from(
  { length: 3 * MAX_SHARD_PRODUCT_COUNT },
  (_, index) => `n${1000 + index}`,
);

class Interruption extends Error {}

/** Fails every request and write after `remainingOperationCount` of them, like a killed app. */
class InterruptibleStorage extends FakeKeyValueStorage {
  remainingOperationCount = Infinity;

  countOperation() {
    if (this.remainingOperationCount-- <= 0) {
      throw new Interruption();
    }
  }

  override async setMany(entries: Record<string, string>) {
    this.countOperation();
    await super.setMany(entries);
  }
}

const buildProducts = (ids: string[], name = 'Tea') => ids.map(id => buildProduct({ id, name }));

function createPhone() {
  const server = new FakeKosherServer(PAGE_SIZE);
  const storage = new InterruptibleStorage();
  const onProgress = jest.fn();
  const fetchPage = jest.fn(async (request: PageRequest) => {
    storage.countOperation();
    return server.getPage(request);
  });

  async function update(operationLimit = Infinity) {
    storage.remainingOperationCount = operationLimit;
    await updateDataset({ storage, fetchPage, onProgress, clock: { getNow: () => 1 } }).catch(
      error => expect(error).toBeInstanceOf(Interruption),
    );
  }
  const readAll = async () => (await (await openDataset(storage))?.findProducts(ALL_IDS)) ?? [];
  return { server, storage, fetchPage, onProgress, update, readAll };
}

const versions = fc
  .record({
    start: fc.nat(ALL_IDS.length),
    end: fc.nat(ALL_IDS.length),
    step: fc.integer({ min: 1, max: 3 }),
    name: fc.constantFrom('Tea', 'Jam'),
  })
  .map(({ start, end, step, name }) =>
    buildProducts(
      ALL_IDS.filter((_, index) => index % step === 0 && (index < start || index >= end)),
      name,
    ),
  );
const histories = fc.array(
  fc.record({ products: versions, operationLimits: fc.array(fc.nat(14), { maxLength: 3 }) }),
  { minLength: 1, maxLength: 4 },
);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

test('any sequence of deltas, interrupted anywhere, ends equal to a full download', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async history => {
      const { server, update, readAll } = createPhone();
      for (const { products, operationLimits } of history) {
        server.publish(products);
        for (const operationLimit of operationLimits) {
          await update(operationLimit);
        }
      }

      await update();

      expect(await readAll()).toEqual(history.at(-1)?.products);
    }),
    PROPERTY_OPTIONS,
  );
});

test('after any interruption the stored products are exactly one published version', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async history => {
      const { server, storage, update, readAll } = createPhone();
      for (const { products, operationLimits } of history) {
        server.publish(products);
        for (const operationLimit of operationLimits) {
          await update(operationLimit);

          const version = (await openDataset(storage))?.summary.version ?? 0;
          expect(await readAll()).toEqual(history[version - 1]?.products ?? []);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('reports progress after each page but the last', async () => {
  const { server, update, onProgress } = createPhone();
  server.publish(buildProducts(ALL_IDS));

  await update();

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
});

test('resumes at the page after the last stored one', async () => {
  const { server, update, fetchPage } = createPhone();
  server.publish(buildProducts(ALL_IDS));
  await update(3);
  fetchPage.mockClear();

  await update();

  expect(fetchPage).toHaveBeenNthCalledWith(1, { cursor: server.getPage({}).nextCursor });
});

test('starts again when the cursor has expired', async () => {
  const { server, update, fetchPage, readAll } = createPhone();
  server.publish(buildProducts(ALL_IDS));
  await update(3);
  fetchPage.mockRejectedValueOnce(new ExpiredCursorError());

  await update();

  expect(await readAll()).toHaveLength(ALL_IDS.length);
});

test('the next update deletes replaced shards', async () => {
  const { server, storage, update } = createPhone();
  server.publish(buildProducts(ALL_IDS, 'Tea'));
  await update();
  server.publish(buildProducts(ALL_IDS, 'Jam'));
  await update();

  await update();

  expect([...storage.entries.values()].filter(value => value.includes('Tea'))).toEqual([]);
});

test('a lookup reads the state and one shard', async () => {
  const { server, storage, update } = createPhone();
  server.publish(buildProducts(ALL_IDS));
  await update();
  const readEntry = jest.spyOn(storage.entries, 'get');

  await (await openDataset(storage))?.findProducts(['n1300']);

  expect(readEntry).toHaveBeenCalledTimes(2);
});

test('the search finds a product that a delta renamed', async () => {
  const { server, storage, update } = createPhone();
  server.publish(buildProducts(ALL_IDS));
  await update();
  server.publish([...buildProducts(ALL_IDS), ...buildProducts(['n1300'], 'Jam')]);
  await update();

  const products = await (await openDataset(storage))?.searchProducts('jam');

  expect(products).toEqual(buildProducts(['n1300'], 'Jam'));
});

test('a search repeats a failed read of the name indexes', async () => {
  const { server, storage, update } = createPhone();
  server.publish(buildProducts(['n1000']));
  await update();
  const reader = (await openDataset(storage))!;
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Interruption());
  await expect(reader.loadIndexes()).rejects.toThrow(Interruption);

  expect(await reader.searchProducts('tea')).toEqual(buildProducts(['n1000']));
});

describe('with a missing shard', () => {
  async function createDamagedPhone() {
    const phone = createPhone();
    phone.server.publish(buildProducts(['n1000', 'n1001']));
    await phone.update();
    phone.storage.entries.delete('kosher/shard/0/products');
    return phone;
  }

  test('a lookup fails instead of finding nothing', async () => {
    const { readAll } = await createDamagedPhone();

    await expect(readAll()).rejects.toThrow(DamagedDatasetError);
  });

  test('a delta falls back to a full download', async () => {
    const { server, update, readAll } = await createDamagedPhone();
    server.publish(buildProducts(['n1000']));

    await update();

    expect(await readAll()).toEqual(buildProducts(['n1000']));
  });
});
