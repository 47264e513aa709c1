import { QueryObserver, type QueryKey } from '@tanstack/react-query';

import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { seedAccount } from '../../../test/seedAccount';
import { Session } from '../account/session';
import { MAX_PLAINTEXT_BYTE_COUNT } from '../storage/cipher';
import { RECORD_STORAGE_NAME } from '../storage/recordStore';
import { MAX_CACHED_QUERY_COUNT } from './offlineCache';

const meta = { isCachedOffline: true };
const flushWrites = (session: Session) => session.store.enqueue(async () => undefined);

async function createCache() {
  const services = createFakeServices();
  const session = await seedAccount(services);
  session.offlineCache.start();
  const fetchQuery = async (queryKey: QueryKey, data: string, options: object = { meta }) => {
    await session.queryClient.fetchQuery({ queryKey, queryFn: () => data, ...options });
    await flushWrites(session);
  };
  return { services, session, fetchQuery };
}

async function readAfterRestart(services: FakeServices, queryKey: QueryKey) {
  const session = new Session({ ...services });
  await session.restore();
  session.offlineCache.start();
  const observer = new QueryObserver(session.queryClient, { queryKey, meta, enabled: false });
  const unsubscribe = observer.subscribe(() => undefined);
  await flushWrites(session);
  unsubscribe();
  return observer.getCurrentResult().data;
}

it('restores the data of an opted-in query after a restart', async () => {
  const { services, fetchQuery } = await createCache();
  await fetchQuery(['messages', 1], 'Answer');
  expect(await readAfterRestart(services, ['messages', 1])).toBe('Answer');
});

it('restores data that is larger than one encrypted entry', async () => {
  const { services, fetchQuery } = await createCache();
  const text = '€🕯"'.repeat(MAX_PLAINTEXT_BYTE_COUNT / 8);
  await fetchQuery(['messages', 1], text);
  expect((await readAfterRestart(services, ['messages', 1])) === text).toBe(true);
});

it('leaves no entry of data that it has replaced', async () => {
  const { services, session, fetchQuery } = await createCache();
  const { entries } = services.openStorage(RECORD_STORAGE_NAME);
  await fetchQuery(['messages', 1], 'First');
  const entryCount = entries.size;
  session.queryClient.setQueryData(['messages', 1], 'Second');
  await flushWrites(session);
  expect(entries.size).toBe(entryCount);
});

it('does not write unchanged data again', async () => {
  const { services, session, fetchQuery } = await createCache();
  const { entries } = services.openStorage(RECORD_STORAGE_NAME);
  await fetchQuery(['messages', 1], 'Answer');
  const storageKeys = [...entries.keys()];
  session.queryClient.setQueryData(['messages', 1], 'Answer');
  await flushWrites(session);
  expect([...entries.keys()]).toEqual(storageKeys);
  expect(await readAfterRestart(services, ['messages', 1])).toBe('Answer');
});

it('stores no other query', async () => {
  const { services, fetchQuery } = await createCache();
  await fetchQuery(['search'], 'Result', {});
  expect(await readAfterRestart(services, ['search'])).toBeUndefined();
});

it('stores neither the key nor the data as plaintext', async () => {
  const { services, fetchQuery } = await createCache();
  await fetchQuery(['search', 'MarkerKey'], 'MarkerData');
  expect([...services.openStorage(RECORD_STORAGE_NAME).entries].join()).not.toContain('Marker');
});

it('removes the queries under a prefix and no others', async () => {
  const { services, session, fetchQuery } = await createCache();
  await fetchQuery(['messages', 1], 'Deleted');
  await fetchQuery(['recipes', 1], 'Kept');
  await session.offlineCache.remove(['messages']);
  expect(await readAfterRestart(services, ['messages', 1])).toBeUndefined();
  expect(await readAfterRestart(services, ['recipes', 1])).toBe('Kept');
});

it('evicts the least recently updated query', async () => {
  const { services, fetchQuery } = await createCache();
  for (let index = 0; index <= MAX_CACHED_QUERY_COUNT; index++) {
    await fetchQuery([index], `Data ${index}`);
  }
  expect(await readAfterRestart(services, [0])).toBeUndefined();
  expect(await readAfterRestart(services, [1])).toBe('Data 1');
});

it('is emptied when another account signs in', async () => {
  const { services, session, fetchQuery } = await createCache();
  await fetchQuery(['messages', 1], 'Answer');
  await session.signIn(await session.api.post('/auth/anonymous', { body: {} }), null);
  expect(await readAfterRestart(services, ['messages', 1])).toBeUndefined();
});
