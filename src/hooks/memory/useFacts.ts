import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import type { Schemas } from '../../services/api/apiClient';
import { ignoreNotFound } from '../../services/api/ignoreNotFound';
import { queryKeys } from '../../services/query/queryKeys';
import { useApi } from '../useApi';

export type Fact = Schemas['Fact'];

export const MAX_FACT_COUNT = 100;
export const MAX_FACT_LENGTH = 200;

export function useFacts() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.memory,
    queryFn: async ({ signal }) => (await api.get('/memory', { signal })).items,
    meta: { isCachedOffline: true },
  });
}

/** Shows a confirmed change at once, then refetches, since the server may have dropped a fact. */
function useUpdateFacts(): (updateFacts: (facts: Fact[]) => Fact[]) => void {
  const { queryClient } = useSession();
  return updateFacts => {
    queryClient.setQueryData<Fact[]>(queryKeys.memory, facts => facts && updateFacts(facts));
    void queryClient.invalidateQueries({ queryKey: queryKeys.memory });
    void queryClient.invalidateQueries({ queryKey: queryKeys.account.summary });
  };
}

export function useAddFact() {
  const api = useApi();
  const updateFacts = useUpdateFacts();
  return useMutation({
    mutationFn: (body: Schemas['FactCreation']) => api.post('/memory', { body }),
    onSuccess: added => updateFacts(facts => [added, ...facts.filter(({ id }) => id !== added.id)]),
  });
}

export function useEditFact() {
  const api = useApi();
  const updateFacts = useUpdateFacts();
  return useMutation({
    mutationFn: ({ id, text }: Pick<Fact, 'id' | 'text'>) =>
      api.patch('/memory/{fact_id}', { params: { path: { fact_id: id } }, body: { text } }),
    onSuccess: edited => updateFacts(facts => facts.map(f => (f.id === edited.id ? edited : f))),
  });
}

export function useDeleteFact() {
  const api = useApi();
  const updateFacts = useUpdateFacts();
  return useMutation({
    mutationFn: (id: string) =>
      api.delete('/memory/{fact_id}', { params: { path: { fact_id: id } } }).catch(ignoreNotFound),
    onSuccess: (_, id) => updateFacts(facts => facts.filter(fact => fact.id !== id)),
  });
}

export function useForgetEverything() {
  const api = useApi();
  const updateFacts = useUpdateFacts();
  return useMutation({
    mutationFn: () => api.delete('/memory'),
    onSuccess: () => updateFacts(() => []),
  });
}
