import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { FakeKeyValueStorage } from '../../test/fakes/fakeStorage';
import { openNativeStorage } from './nativeStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const ENTRIES = Object.fromEntries(
  Array.from({ length: 2000 }, (_, index) => [`key-${index}`, `${index}`]),
);

async function openFilledStorage() {
  const database = new FakeKeyValueStorage();
  jest.mocked(createAsyncStorage).mockReturnValue(database as never);
  const storage = openNativeStorage('records');
  await storage.setMany(ENTRIES);
  return { database, storage };
}

it('reads many keys in statements of fewer than 999 parameters', async () => {
  const { database, storage } = await openFilledStorage();
  const getMany = jest.spyOn(database, 'getMany');
  expect(await storage.getMany(Object.keys(ENTRIES))).toEqual(ENTRIES);
  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([900, 900, 200]);
});

it('removes many keys in statements of fewer than 999 parameters', async () => {
  const { database, storage } = await openFilledStorage();
  const removeMany = jest.spyOn(database, 'removeMany');
  await storage.removeMany(Object.keys(ENTRIES));
  expect(await storage.getAllKeys()).toEqual([]);
  expect(removeMany.mock.calls.map(([keys]) => keys.length)).toEqual([900, 900, 200]);
});
