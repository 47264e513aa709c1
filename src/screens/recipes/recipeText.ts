import type { TFunction } from 'i18next';

import type { RecipeContent } from '../../services/recipes/recipe';

/** "Dairy · 4 servings · Shavuot" */
export function formatSummary(
  { category, servings, holiday }: Pick<RecipeContent, 'category' | 'servings' | 'holiday'>,
  t: TFunction<['recipes', 'common']>,
): string {
  return [
    t(`common:kosherCategories.${category}`),
    t('servings', { count: servings }),
    holiday && t(`holidays.${holiday}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatSharedText(
  recipe: RecipeContent,
  t: TFunction<['recipes', 'common']>,
): string {
  const hasKitniyot = recipe.holiday === 'passover' && recipe.allowsKitniyot;
  return [
    recipe.title,
    formatSummary(recipe, t) + (hasKitniyot ? ` · ${t('recipe.kitniyot')}` : ''),
    '',
    t('recipe.ingredients'),
    ...recipe.ingredients.map(({ name, qty }) => (qty ? `• ${name} – ${qty}` : `• ${name}`)),
    '',
    t('recipe.steps'),
    ...recipe.steps.map((step, index) => `${index + 1}. ${step}`),
  ].join('\n');
}
