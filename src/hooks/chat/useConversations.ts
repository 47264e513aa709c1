import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAttempts, useChat } from '../../contexts/ChatContext';
import { useSession } from '../../contexts/SessionContext';
import { ignoreNotFound } from '../../services/api/ignoreNotFound';
import type { Conversation } from '../../services/chat/chatTypes';
import { updateListItems } from '../../services/query/pagedList';
import { queryKeys } from '../../services/query/queryKeys';
import { useApi } from '../useApi';
import { usePagedList } from '../usePagedList';

export type ListedConversation = Conversation & { isUnsent?: boolean };

/** The user's conversations, after any whose first question has not reached the server. */
export function useConversations() {
  const api = useApi();
  const attempts = useAttempts();
  const { items, ...list } = usePagedList(queryKeys.chat.conversations, (query, signal) =>
    api.get('/conversations', { params: { query }, signal }),
  );

  const conversations = useMemo((): ListedConversation[] => {
    const listedIds = new Set(items?.map(({ id }) => id));
    const unsent: ListedConversation[] = [];
    for (const { question, isAccepted } of attempts) {
      const { conversationId: id, text: title, createdAt } = question;
      if (!isAccepted && !listedIds.has(id)) {
        listedIds.add(id);
        unsent.unshift({
          id,
          title,
          createdAt,
          updatedAt: createdAt,
          sourceCount: 0,
          isUnsent: true,
        });
      }
    }
    return [...unsent, ...(items ?? [])];
  }, [items, attempts]);

  return { conversations, ...list };
}

export function useConversationSearch(query: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.chat.search, query],
    queryFn: ({ signal }) => api.post('/conversations/search', { body: { query }, signal }),
    enabled: query !== '',
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useRenameConversation() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ id, title }: Pick<Conversation, 'id' | 'title'>) =>
      api.patch('/conversations/{conversation_id}', {
        params: { path: { conversation_id: id } },
        body: { title },
      }),
    onSuccess: renamed => {
      updateListItems<Conversation>(queryClient, queryKeys.chat.conversations, items =>
        items.map(item => (item.id === renamed.id ? renamed : item)),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.chat.search });
    },
  });
}

export function useDeleteConversation() {
  const { api, queryClient, offlineCache } = useSession();
  const chat = useChat();
  return useMutation({
    mutationFn: (id: string) =>
      api
        .delete('/conversations/{conversation_id}', { params: { path: { conversation_id: id } } })
        .catch(ignoreNotFound),
    onSuccess: async (_, id) => {
      await offlineCache.remove(queryKeys.chat.messages(id));
      chat.discardAttempts(id);
      updateListItems<Conversation>(queryClient, queryKeys.chat.conversations, items =>
        items.filter(item => item.id !== id),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.chat.search });
      void queryClient.invalidateQueries({ queryKey: queryKeys.account.summary });
    },
  });
}
