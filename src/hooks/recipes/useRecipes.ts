import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '../../services/query/queryKeys';
import { downloadRecipes, storedRecipes } from '../../services/recipes/storedRecipes';
import { useCollection, useStoredRecords } from '../storage/useStoredCollection';
import { useApi } from '../useApi';

/** The recipes on the phone, newest first, which it refreshes from the server while online. */
export function useRecipes() {
  const api = useApi();
  const collection = useCollection(storedRecipes);
  const stored = useStoredRecords(storedRecipes);
  const download = useQuery({
    queryKey: queryKeys.recipes,
    queryFn: ({ signal }) => downloadRecipes(api, collection, signal),
  });
  const recipes = useMemo(
    () =>
      [...stored.records].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [stored.records],
  );

  return {
    recipes,
    isLoading: stored.isLoading || download.isLoading,
    error: stored.error ?? download.error,
    retry: () => {
      stored.retry();
      void download.refetch();
    },
  };
}

export function useSavedRecipe(recipeId: string) {
  return useStoredRecords(storedRecipes).records.find(recipe => recipe.id === recipeId);
}
