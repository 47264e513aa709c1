/**
 * Saves a sample phone in the current format: npx tsx test/releases/createFixture.ts VERSION
 * Run it once per release, and never for a version that has shipped.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../../src/services/api/apiClient';
import { ApiError } from '../../src/services/api/apiError';
import { PendingRevocations } from '../../src/services/auth/pendingRevocations';
import { TokenStore } from '../../src/services/auth/tokenStore';
import { updateDataset } from '../../src/services/kosher/datasetUpdate';
import { KOSHER_STORAGE_NAME } from '../../src/services/kosher/kosherDataset';
import { PUBLISHED_DECK_STORAGE_NAME } from '../../src/services/learning/publishedDecks';
import { OfflineCache } from '../../src/services/query/offlineCache';
import { RECORD_STORAGE_NAME, RecordStore } from '../../src/services/storage/recordStore';
import { createFakeClock } from '../fakes/fakeClock';
import { FakeKeychain } from '../fakes/fakeKeychain';
import { FakeKosherServer } from '../fakes/fakeKosherServer';
import { createFakeOpenStorage } from '../fakes/fakeStorage';
import * as sample from './sampleData';

export interface StorageFixture {
  keychain: Record<string, string>;
  storages: Record<string, Record<string, string>>;
}

const STORAGE_NAMES = [RECORD_STORAGE_NAME, KOSHER_STORAGE_NAME, PUBLISHED_DECK_STORAGE_NAME];

const keychain = new FakeKeychain();
const openStorage = createFakeOpenStorage();

async function storePersonalData(): Promise<void> {
  const tokenStore = new TokenStore(keychain);
  await tokenStore.save({ ...sample.TOKENS, refreshToken: 'superseded' });
  await tokenStore.save(sample.TOKENS);

  const offlineApi = {
    post: () => Promise.reject(new ApiError('offline')),
  } as unknown as ApiClient;
  await new PendingRevocations(keychain, offlineApi).add(sample.UNREVOKED_TOKEN);

  const store = new RecordStore({ keychain, openStorage });
  await store.initialize();
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, meta: { isCachedOffline: true } } },
  });
  new OfflineCache(queryClient, store).start();
  // The store runs its operations in order, so the writes below also wait for the cache's.
  sample.CACHED_QUERIES.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  for (const { definition, value } of sample.VALUES) {
    await store.setValue(definition, value);
  }
  for (const { definition, records } of sample.COLLECTIONS) {
    await store.getCollection(definition).putMany(records);
  }
}

async function storePublicData(): Promise<void> {
  const server = new FakeKosherServer();
  server.publish(sample.KOSHER_PRODUCTS);
  await updateDataset({
    storage: openStorage(KOSHER_STORAGE_NAME),
    clock: createFakeClock(),
    fetchPage: async request => server.getPage(request),
  });
  const deck = sample.PUBLISHED_DECK;
  await openStorage(PUBLISHED_DECK_STORAGE_NAME).setItem(deck.id, JSON.stringify(deck));
}

async function createFixture(version: string | undefined): Promise<void> {
  if (!version) {
    throw new Error('The VERSION argument is missing.');
  }
  await storePersonalData();
  await storePublicData();
  const fixture: StorageFixture = {
    keychain: Object.fromEntries(keychain.items),
    storages: Object.fromEntries(
      STORAGE_NAMES.map(name => [name, Object.fromEntries(openStorage(name).entries)]),
    ),
  };
  const fixturePath = path.join(__dirname, 'fixtures', `${version}.json`);
  writeFileSync(fixturePath, `${JSON.stringify(fixture, null, 2)}\n`);
}

void createFixture(process.argv[2]);
