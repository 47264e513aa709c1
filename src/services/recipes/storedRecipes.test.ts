import { createFakeServices } from '../../../test/createFakeServices';
import { buildSavedRecipe } from '../../../test/factories/recipes';
import { seedAccount } from '../../../test/seedAccount';
import { downloadRecipes, storedRecipes } from './storedRecipes';

const KUGEL = buildSavedRecipe();

async function arrangeStoredKugel() {
  const services = createFakeServices();
  const { api, store } = await seedAccount(services);
  const collection = store.getCollection(storedRecipes);
  await collection.put(KUGEL);
  const download = () => downloadRecipes(api, collection, new AbortController().signal);
  return { http: services.http, collection, download };
}

test('downloads every page', async () => {
  const { http, collection, download } = await arrangeStoredKugel();
  http.recipes.saved = Array.from({ length: 150 }, (_, index) =>
    buildSavedRecipe({ id: `recipe-${index}` }),
  );

  await download();

  expect(await collection.getAll()).toHaveLength(150);
});

test('stores the recipes so that the newest loads first', async () => {
  const { http, collection, download } = await arrangeStoredKugel();
  const newest = buildSavedRecipe({ id: 'newest', createdAt: '2027-02-03T10:00:00Z' });
  const older = buildSavedRecipe({ id: 'older', createdAt: '2027-02-02T10:00:00Z' });
  http.recipes.saved = [newest, older];

  await download();

  expect(await collection.getAll()).toEqual([newest, older]);
});

test('takes an edit from another phone', async () => {
  const { http, collection, download } = await arrangeStoredKugel();
  http.recipes.saved = [{ ...KUGEL, title: 'Sweet kugel' }];

  await download();

  expect(await collection.getAll()).toEqual(http.recipes.saved);
});

test('removes a recipe that another phone deleted', async () => {
  const { collection, download } = await arrangeStoredKugel();

  await download();

  expect(await collection.getAll()).toEqual([]);
});

test('a failed download keeps the stored recipes', async () => {
  const { http, collection, download } = await arrangeStoredKugel();
  http.drop('GET /recipes');

  await expect(download()).rejects.toThrow();

  expect(await collection.getAll()).toEqual([KUGEL]);
});
