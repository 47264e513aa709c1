import type { RecipeContent, SavedRecipe } from '../../src/services/recipes/recipe';

export function buildRecipeContent(overrides: Partial<RecipeContent> = {}): RecipeContent {
  return {
    title: 'Noodle kugel',
    servings: 4,
    category: 'dairy',
    holiday: null,
    allowsKitniyot: false,
    ingredients: [
      { name: 'Egg noodles', qty: '225 g' },
      { name: 'Cottage cheese', qty: '250 g' },
    ],
    steps: ['Boil the noodles.', 'Mix and bake.'],
    ...overrides,
  };
}

export function buildSavedRecipe(overrides: Partial<SavedRecipe> = {}): SavedRecipe {
  return { ...buildRecipeContent(), id: 'kugel', createdAt: '2027-02-01T10:00:00Z', ...overrides };
}
