import {
  RECIPE_LIMITS,
  type RecipeOptions,
  type RecipeRequest,
} from '../../services/recipes/recipe';

export interface BuilderForm extends RecipeOptions {
  dishType: string;
  avoidText: string;
}

export interface RequestErrors {
  isDishMissing: boolean;
  isAvoidTooLong: boolean;
}

export const INITIAL_BUILDER_FORM: BuilderForm = {
  dishType: '',
  servings: 4,
  category: 'pareve',
  holiday: null,
  allowsKitniyot: false,
  avoidText: '',
};

export function buildRequest({ dishType, avoidText, ...options }: BuilderForm): RecipeRequest {
  const avoid = avoidText
    .split(/[,;\n]/)
    .map(name => name.trim())
    .filter(Boolean);
  return { ...options, dishType: dishType.trim(), avoid };
}

export function findRequestErrors({ dishType, avoid }: RecipeRequest): RequestErrors {
  return {
    isDishMissing: dishType === '',
    isAvoidTooLong:
      avoid.length > RECIPE_LIMITS.avoidedCount ||
      avoid.some(name => name.length > RECIPE_LIMITS.nameLength),
  };
}
