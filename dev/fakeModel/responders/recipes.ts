import type { Language } from '../../../src/domain/language';
import type { RecipeRequest } from '../../../src/services/recipes/recipe';
import type { JsonResponder } from '../responder';
import { DESSERT, DESSERT_PATTERN, SAVORY_DISHES, type SampleIngredient } from './recipeDishes';

interface RecipeData extends RecipeRequest {
  language: Language;
  previousProblems: string[];
}

const WITH = { en: 'with', fr: 'avec', he: 'עם' };
const GRAMS = { en: 'g', fr: 'g', he: 'גרם' };

function isAllowed({ name, groups, isChametz }: SampleIngredient, data: RecipeData): boolean {
  const localName = name[data.language];
  const isAvoided = data.avoid.some(
    avoided => groups?.test(avoided) || localName.toLowerCase().startsWith(avoided.toLowerCase()),
  );
  const wasRejected = data.previousProblems.some(problem => problem.includes(`“${localName}”`));
  return !isAvoided && !wasRejected && !(isChametz && data.holiday === 'passover');
}

/**
 * Scales a sample dish and titles it with the requested one. A dish such as "shrimp" stays in the
 * title on the retry too, which shows the server's refusal.
 */
export const recipeResponder: JsonResponder<RecipeData> = {
  schemaName: 'RecipeText',
  createReply: data => {
    const { dishType, category, servings, language } = data;
    const dish = DESSERT_PATTERN.test(dishType) ? DESSERT : SAVORY_DISHES[category];
    const ingredients = dish.ingredients
      .filter(ingredient => isAllowed(ingredient, data))
      .map(({ name, grams }) => ({
        name: name[language],
        qty: `${grams * servings} ${GRAMS[language]}`,
      }));
    const names = ingredients.map(({ name }) => name.toLowerCase());
    const dishName = dishType.charAt(0).toUpperCase() + dishType.slice(1, 80);

    return {
      title: `${dishName} ${WITH[language]} ${names[0]}`,
      ingredients,
      steps: dish.steps.map(step => step[language].replace('{ingredients}', names.join(', '))),
    };
  },
};
