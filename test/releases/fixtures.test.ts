import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { QueryObserver } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { Session } from '../../src/services/account/session';
import { TokenStore } from '../../src/services/auth/tokenStore';
import { openDataset } from '../../src/services/kosher/datasetReader';
import { KOSHER_STORAGE_NAME } from '../../src/services/kosher/kosherDataset';
import {
  PUBLISHED_DECK_STORAGE_NAME,
  readPublishedDecks,
} from '../../src/services/learning/publishedDecks';
import { getRecordStore } from '../../src/services/storage/recordStore';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { renderApp } from '../renderApp';
import type { StorageFixture } from './createFixture';
import * as sample from './sampleData';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('the phone storage in %s', fileName => {
  let services: FakeServices;

  beforeEach(async () => {
    const text = readFileSync(path.join(FIXTURES_DIRECTORY, fileName), 'utf8');
    const fixture: StorageFixture = JSON.parse(text);
    services = createFakeServices();
    services.network.setOnline(false);
    for (const [name, secret] of Object.entries(fixture.keychain)) {
      await services.keychain.setItem(name, secret);
    }
    for (const [name, entries] of Object.entries(fixture.storages)) {
      await services.openStorage(name).setMany(entries);
    }
  });

  it('yields the newest tokens', async () => {
    const tokenStore = new TokenStore(services.keychain);

    await tokenStore.load();

    expect(tokenStore.getTokens()).toEqual(sample.TOKENS);
  });

  it('yields the token that is still to be revoked', async () => {
    services.network.setOnline(true);

    await new Session(services).revocations.retryAll();

    expect(services.http.getRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: sample.UNREVOKED_TOKEN } },
    ]);
  });

  it.each(sample.VALUES)('yields the value $definition.name', async ({ definition, value }) => {
    expect(await getRecordStore(services).readValue(definition)).toEqual(value);
  });

  it.each(sample.COLLECTIONS)(
    'yields the collection $definition.name, newest first',
    async ({ definition, records }) => {
      const store = getRecordStore(services);
      await store.open();

      expect(await store.getCollection(definition).getAll()).toEqual([...records].reverse());
    },
  );

  it.each(sample.CACHED_QUERIES)('yields the cached query %j', async (queryKey, data) => {
    const { store, offlineCache, queryClient } = new Session(services);
    await store.open();
    offlineCache.start();
    const options = { queryKey, enabled: false, gcTime: Infinity, meta: { isCachedOffline: true } };

    new QueryObserver(queryClient, options).subscribe(() => undefined);
    await store.enqueue(async () => undefined);

    expect(queryClient.getQueryData(queryKey)).toEqual(data);
  });

  it('yields the kosher products by id', async () => {
    const reader = await openDataset(services.openStorage(KOSHER_STORAGE_NAME));

    const products = await reader?.findProducts(sample.KOSHER_PRODUCTS.map(({ id }) => id));

    expect(products).toEqual(sample.KOSHER_PRODUCTS);
  });

  it('yields a kosher product by name', async () => {
    const reader = await openDataset(services.openStorage(KOSHER_STORAGE_NAME));

    expect(await reader?.searchProducts('creme')).toMatchObject([{ name: 'Crème brûlée' }]);
  });

  it('yields the published decks', async () => {
    const decks = await readPublishedDecks(services.openStorage(PUBLISHED_DECK_STORAGE_NAME));

    expect(decks).toEqual([sample.PUBLISHED_DECK]);
  });

  it('launches the app signed in, with a conversation readable offline', async () => {
    renderApp(services);

    fireEvent.press(await screen.findByText('Fire on Shabbat'));

    expect(await screen.findByText('No fire is lit.')).toBeOnTheScreen();
  });
});
