import type { SavedRecipe } from '../../../src/services/recipes/recipe';
import { buildRecipeContent, buildSavedRecipe } from '../../factories/recipes';
import { HttpError, type Handlers } from './types';

export class FakeRecipes {
  saved: SavedRecipe[] = [];

  readonly handlers: Handlers = {
    'POST /recipes/generate': ({ body: { servings, category, holiday, allowsKitniyot } }) =>
      buildRecipeContent({ servings, category, holiday: holiday ?? null, allowsKitniyot }),
    'GET /recipes': ({ query }) => {
      const start = Number(query.cursor ?? 0);
      const end = start + Number(query.limit);
      const nextCursor = end < this.saved.length ? String(end) : null;
      return { items: this.saved.slice(start, end), nextCursor };
    },
    'PUT /recipes/{recipe_id}': ({ params, body }) => {
      const recipe = buildSavedRecipe({ ...body, id: params.recipe_id });
      this.saved = [recipe, ...this.saved.filter(({ id }) => id !== recipe.id)];
      return recipe;
    },
    'DELETE /recipes/{recipe_id}': ({ params }) => {
      if (!this.saved.some(({ id }) => id === params.recipe_id)) {
        throw new HttpError(404, 'not_found', 'We couldn’t find that.');
      }
      this.saved = this.saved.filter(({ id }) => id !== params.recipe_id);
    },
  };
}
