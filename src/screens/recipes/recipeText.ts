import type { TFunction } from 'i18next';

import type { RecipeContent } from '../../services/recipes/recipe';

type Translate = TFunction<['recipes', 'common']>;

/** "Dairy · 4 servings · Shavuot" */
export function formatSummary(
  { category, servings, holiday }: Pick<RecipeContent, 'category' | 'servings' | 'holiday'>,
  t: Translate,
): string {
  return [
    t(`common:kosherCategories.${category}`),
    t('servings', { count: servings }),
    holiday && t(`holidays.${holiday}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getDisclaimer({ holiday }: RecipeContent, t: Translate): string {
  return t(holiday === 'passover' ? 'recipe.passoverDisclaimer' : 'recipe.disclaimer');
}

export function formatSharedText(recipe: RecipeContent, t: Translate): string {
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
    '',
    getDisclaimer(recipe, t),
  ].join('\n');
}
