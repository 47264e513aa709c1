import type { RecipeContent } from '../../services/recipes/recipe';

const collapseWhitespace = (text: string) => text.trim().replace(/[ \n]+/g, ' ');

/** Trims the text and drops the rows that are blank. */
export function cleanRecipe(recipe: RecipeContent): RecipeContent {
  const { servings, category, holiday, allowsKitniyot } = recipe;
  return {
    servings,
    category,
    holiday,
    allowsKitniyot,
    title: recipe.title.trim(),
    ingredients: recipe.ingredients
      .map(({ name, qty }) => ({ name: collapseWhitespace(name), qty: collapseWhitespace(qty) }))
      .filter(({ name, qty }) => name !== '' || qty !== ''),
    steps: recipe.steps.map(step => step.trim()).filter(Boolean),
  };
}

/** `recipe` is the result of `cleanRecipe`. */
export function findRecipeError({ title, ingredients, steps }: RecipeContent) {
  if (title === '') {
    return 'missingTitle';
  }
  if (ingredients.length === 0) {
    return 'missingIngredient';
  }
  if (ingredients.some(({ name }) => name === '')) {
    return 'missingIngredientName';
  }
  return steps.length === 0 ? 'missingStep' : undefined;
}

export function replaceItem<Item>(items: Item[], index: number, replacement: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** `index` is at least 1. */
export function moveItemUp<Item>(items: Item[], index: number): Item[] {
  const swappedPair = items.slice(index - 1, index + 1).reverse();
  return [...items.slice(0, index - 1), ...swappedPair, ...items.slice(index + 1)];
}
