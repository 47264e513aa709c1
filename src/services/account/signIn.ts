import type { Tokens } from '../auth/tokenStore';
import { queryKeys } from '../query/queryKeys';
import type { Session } from './session';

export async function signInAnonymously(session: Session): Promise<void> {
  const { language, movement } = session.getPreferences();
  const tokens = await session.api.post('/auth/anonymous', { body: { language, movement } });
  await session.signIn(tokens, null);
}

/**
 * Signs in, or adds `email` to the current account. When the address belongs to another account,
 * nothing changes, and the result is that account's tokens for a switch. Otherwise it is null.
 */
export async function verifyEmailCode(
  session: Session,
  email: string,
  code: string,
): Promise<Tokens | null> {
  const { language, movement } = session.getPreferences();
  const result = await session.api.post('/auth/email/verify', {
    body: { email, code, language, movement },
  });
  if (result.outcome === 'linked') {
    await session.updateAccount({ email });
    void session.queryClient.invalidateQueries({ queryKey: queryKeys.account.profile });
    return null;
  }
  if (session.status.getValue() === 'signedIn') {
    return result.tokens;
  }
  await session.signIn(result.tokens, email);
  return null;
}
