import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { shareExport } from '../../services/account/exportData';
import { signInAnonymously, signInWithEmail, verifyEmailCode } from '../../services/account/signIn';
import type { Tokens } from '../../services/auth/tokenStore';

export function useAnonymousSignIn() {
  const session = useSession();
  return useMutation({ mutationFn: () => signInAnonymously(session) });
}

export function useSendEmailCode() {
  const { api } = useSession();
  return useMutation({
    mutationFn: (email: string) =>
      api.post('/auth/email/start', { body: { email }, omitToken: true }),
  });
}

export function useVerifyEmailCode(email: string) {
  const session = useSession();
  return useMutation({ mutationFn: (code: string) => verifyEmailCode(session, email, code) });
}

export function useSwitchAccount(email: string) {
  const session = useSession();
  return useMutation({ mutationFn: (tokens: Tokens) => signInWithEmail(session, tokens, email) });
}

/** `percent` is the decrypted share of the phone's records. It is 0 until the server has answered. */
export function useExportData() {
  const services = useServices();
  const { api } = useSession();
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    mutationFn: () =>
      shareExport(services, api, fraction => setPercent(Math.floor(fraction * 100))),
    onSettled: () => setPercent(0),
  });
  return { ...mutation, percent };
}

export function useDeleteAccount() {
  const session = useSession();
  return useMutation({ mutationFn: () => session.deleteAccount() });
}
