import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { getSession, type Session, type SessionStatus } from '../services/account/session';
import { bindQueriesToDevice } from '../services/query/queryClient';
import { useServices } from './ServicesContext';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const session = getSession(services);

  useEffect(() => bindQueriesToDevice(services), [services]);
  useEffect(() => session.start(), [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession requires a SessionProvider ancestor.');
  }
  return session;
}

export function useSessionStatus(): SessionStatus {
  const { status } = useSession();
  return useSyncExternalStore(status.subscribe, status.getValue);
}
