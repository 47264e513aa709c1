import { useMutation } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { ignoreNotFound } from '../../services/api/ignoreNotFound';
import { queryKeys } from '../../services/query/queryKeys';
import type { RecipeContent } from '../../services/recipes/recipe';
import { storedRecipes } from '../../services/recipes/storedRecipes';
import { useCollection } from '../storage/useStoredCollection';
import { useApi } from '../useApi';

/** A download that started before the change would undo it, so it is cancelled first. */
function useStoreChange(): (write: () => Promise<void>) => Promise<void> {
  const { queryClient } = useSession();
  return async write => {
    await queryClient.cancelQueries({ queryKey: queryKeys.recipes });
    await write();
    void queryClient.invalidateQueries({ queryKey: queryKeys.recipes });
    void queryClient.invalidateQueries({ queryKey: queryKeys.account.summary });
  };
}

export function useSaveRecipe(recipeId: string) {
  const api = useApi();
  const collection = useCollection(storedRecipes);
  const storeChange = useStoreChange();
  return useMutation({
    mutationFn: async (body: RecipeContent) => {
      const params = { path: { recipe_id: recipeId } };
      const saved = await api.put('/recipes/{recipe_id}', { params, body });
      await storeChange(() => collection.put(saved));
    },
  });
}

export function useDeleteRecipe(recipeId: string) {
  const api = useApi();
  const collection = useCollection(storedRecipes);
  const storeChange = useStoreChange();
  return useMutation({
    mutationFn: async () => {
      const params = { path: { recipe_id: recipeId } };
      await api.delete('/recipes/{recipe_id}', { params }).catch(ignoreNotFound);
      await storeChange(() => collection.remove(recipeId));
    },
  });
}
