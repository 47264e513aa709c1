import type { TFunction } from 'i18next';

import type { Language } from '../../domain/language';
import type { RecipeContent } from '../../services/recipes/recipe';

/** A recipe keeps its language when the app's changes. Its script sets font and direction. */
export function getTextLanguage(text: string, appLanguage: Language): Language {
  if (/[א-ת]/.test(text)) {
    return 'he';
  }
  return appLanguage === 'he' ? 'en' : appLanguage;
}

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
