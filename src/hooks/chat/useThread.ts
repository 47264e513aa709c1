import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAttempts } from '../../contexts/ChatContext';
import type { Schemas } from '../../services/api/apiClient';
import { buildExchanges } from '../../services/chat/buildExchanges';
import { queryKeys } from '../../services/query/queryKeys';
import { useApi } from '../useApi';
import { usePagedList } from '../usePagedList';

export function useThread(conversationId: string) {
  const api = useApi();
  const allAttempts = useAttempts();
  const { items, ...list } = usePagedList(
    queryKeys.chat.messages(conversationId),
    (query, signal) =>
      api.get('/conversations/{conversation_id}/messages', {
        params: { path: { conversation_id: conversationId }, query },
        signal,
      }),
  );
  const exchanges = useMemo(() => {
    const attempts = allAttempts.filter(
      ({ question }) => question.conversationId === conversationId,
    );
    return buildExchanges(items ?? [], attempts);
  }, [items, allAttempts, conversationId]);

  const isAnswering = exchanges.some(({ attempt }) => attempt?.status === 'sending');
  return { exchanges, isAnswering, ...list };
}

export function useReportAnswer(messageId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ReportRequest']) =>
      api.put('/messages/{message_id}/report', {
        params: { path: { message_id: messageId } },
        body,
      }),
  });
}
