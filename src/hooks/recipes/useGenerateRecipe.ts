import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { RecipeRequest } from '../../services/recipes/recipe';
import { useApi } from '../useApi';

/** The server allows each of its two attempts 45 seconds. */
const GENERATION_TIMEOUT_MS = 100_000;

/** `cancel` and unmounting abort the request. */
export function useGenerateRecipe() {
  const api = useApi();
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (body: RecipeRequest) => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      return api.post('/recipes/generate', { body, signal, timeoutMs: GENERATION_TIMEOUT_MS });
    },
  });

  function cancel() {
    mutation.reset();
    controller.current?.abort();
  }

  return { ...mutation, cancel };
}
