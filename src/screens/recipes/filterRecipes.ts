import type { RecipeCategory, SavedRecipe } from '../../services/recipes/recipe';

export interface RecipeFilter {
  query: string;
  category: RecipeCategory | null;
}

export const EMPTY_FILTER: RecipeFilter = { query: '', category: null };

/** Ignores case, accents and Hebrew vowel points. */
const foldText = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u0591-\u05c7]/g, '')
    .replace(/œ/g, 'oe');

/** Every word of `query` must occur in the title or in an ingredient. */
export function filterRecipes(recipes: SavedRecipe[], { query, category }: RecipeFilter) {
  const words = foldText(query).split(/\s+/).filter(Boolean);

  function matchesQuery({ title, ingredients }: SavedRecipe): boolean {
    const text = foldText([title, ...ingredients.map(({ name }) => name)].join(' '));
    return words.every(word => text.includes(word));
  }

  return recipes.filter(
    recipe =>
      (category === null || recipe.category === category) &&
      (words.length === 0 || matchesQuery(recipe)),
  );
}
