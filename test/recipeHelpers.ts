import type { SavedRecipe } from '../src/services/recipes/recipe';
import { createFakeServices } from './createFakeServices';
import { renderSignedInApp } from './renderApp';
import { openTab, pressButton } from './userActions';

export async function openRecipeList(): Promise<void> {
  await openTab('More');
  await pressButton(/^Recipes/);
}

/** Launches the app with `recipes` on the server, and opens their list. */
export async function launchWithRecipes(recipes: SavedRecipe[], services = createFakeServices()) {
  services.http.recipes.saved = recipes;
  await renderSignedInApp({ services });
  await openRecipeList();
  return services;
}
