import { normalizeSearchText } from '../../domain/kosher/searchIndex';
import type { RecipeCategory, SavedRecipe } from '../../services/recipes/recipe';

export interface RecipeFilter {
  query: string;
  category: RecipeCategory | null;
}

export const EMPTY_FILTER: RecipeFilter = { query: '', category: null };

/** Every word of `query` must occur in the title or in an ingredient. */
export function filterRecipes(recipes: SavedRecipe[], { query, category }: RecipeFilter) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);

  function matchesQuery({ title, ingredients }: SavedRecipe): boolean {
    const text = normalizeSearchText([title, ...ingredients.map(({ name }) => name)].join(' '));
    return words.every(word => text.includes(word));
  }

  return recipes.filter(
    recipe =>
      (category === null || recipe.category === category) &&
      (words.length === 0 || matchesQuery(recipe)),
  );
}
