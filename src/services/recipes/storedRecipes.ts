import type { ApiClient } from '../api/apiClient';
import { defineCollection } from '../storage/definitions';
import type { RecordCollection } from '../storage/recordCollection';
import type { SavedRecipe } from './recipe';

const PAGE_SIZE = 100;

/** A copy of the server's recipes. Unlike a cached query, it is never evicted. */
export const storedRecipes = defineCollection<SavedRecipe>({ name: 'offlineRecipes' });

async function fetchAllRecipes(api: ApiClient, signal: AbortSignal): Promise<SavedRecipe[]> {
  const recipes: SavedRecipe[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: PAGE_SIZE };
    const page = await api.get('/recipes', { params: { query }, signal });
    recipes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return recipes;
}

/** Makes `collection` equal to the server's recipes, and returns their count. */
export async function downloadRecipes(
  api: ApiClient,
  collection: RecordCollection<SavedRecipe>,
  signal: AbortSignal,
): Promise<number> {
  const stored = await collection.getAll();
  const recipes = await fetchAllRecipes(api, signal);
  const storedJson = new Set(stored.map(recipe => JSON.stringify(recipe)));
  const ids = new Set(recipes.map(recipe => recipe.id));
  const changedRecipes = recipes.filter(recipe => !storedJson.has(JSON.stringify(recipe)));

  await Promise.all([
    // The server lists the newest first, and the collection decrypts the last inserted first.
    collection.putMany(changedRecipes.reverse()),
    collection.removeMany(stored.map(recipe => recipe.id).filter(id => !ids.has(id))),
  ]);
  return recipes.length;
}
