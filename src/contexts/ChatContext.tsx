import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { ChatClient } from '../services/chat/chatClient';
import type { Attempt } from '../services/chat/chatTypes';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const ChatContext = createContext<ChatClient | null>(null);

export function ChatProvider({ children }: PropsWithChildren) {
  const session = useSession();
  const { clock } = useServices();
  const [chat] = useState(() => new ChatClient(session, clock));
  useEffect(() => () => chat.dispose(), [chat]);
  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChat(): ChatClient {
  const chat = useContext(ChatContext);
  if (chat === null) {
    throw new Error('useChat requires a ChatProvider ancestor.');
  }
  return chat;
}

export function useAttempts(): Attempt[] {
  const { attempts } = useChat();
  return useSyncExternalStore(attempts.subscribe, attempts.getValue);
}
