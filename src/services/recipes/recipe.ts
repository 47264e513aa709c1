import type { Schemas } from '../api/apiClient';

export type RecipeRequest = Schemas['RecipeRequest'];
export type RecipeContent = Schemas['RecipeContent-Output'];
export type SavedRecipe = Schemas['SavedRecipe'];
export type RecipeCategory = Schemas['RecipeCategory'];
export type Ingredient = Schemas['Ingredient'];
export type RecipeOptions = Pick<
  RecipeContent,
  'servings' | 'category' | 'holiday' | 'allowsKitniyot'
>;

export const RECIPE_CATEGORIES: RecipeCategory[] = ['meat', 'dairy', 'pareve'];

export const RECIPE_HOLIDAYS: Schemas['RecipeHoliday'][] = [
  'shabbat',
  'rosh_hashanah',
  'sukkot',
  'hanukkah',
  'tu_bishvat',
  'purim',
  'passover',
  'shavuot',
];

/** The limits of the server's recipe schemas. */
export const RECIPE_LIMITS = {
  servings: 20,
  nameLength: 120,
  quantityLength: 40,
  stepLength: 1000,
  ingredientCount: 40,
  stepCount: 30,
  avoidedCount: 20,
};
