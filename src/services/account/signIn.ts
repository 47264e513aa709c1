import type { Tokens } from '../auth/tokenStore';
import { queryKeys } from '../query/queryKeys';
import { savePreferences } from './preferences';
import type { Session } from './session';

export async function signInAnonymously(session: Session): Promise<void> {
  const { language, movement } = session.getPreferences();
  const tokens = await session.api.post('/auth/anonymous', { body: { language, movement } });
  await session.signIn(tokens, null);
}

/** The language on screen prevails over the one that the account last used. */
export async function signInWithEmail(
  session: Session,
  tokens: Tokens,
  email: string,
): Promise<void> {
  await savePreferences(session.store, { language: session.getPreferences().language });
  await session.signIn(tokens, email);
}

export type VerificationResult =
  | { outcome: 'signedIn' | 'linked' }
  /** The address belongs to another account. Nothing changes until `tokens` are used to sign in. */
  | { outcome: 'switchOffered'; tokens: Tokens };

/** Signs in with `email`, or adds it to the current account. */
export async function verifyEmailCode(
  session: Session,
  email: string,
  code: string,
): Promise<VerificationResult> {
  const { language, movement } = session.getPreferences();
  const result = await session.api.post('/auth/email/verify', {
    body: { email, code, language, movement },
  });
  if (result.outcome === 'linked') {
    await session.updateAccount({ email });
    void session.queryClient.invalidateQueries({ queryKey: queryKeys.account.profile });
    return { outcome: 'linked' };
  }
  if (session.status.getValue() === 'signedIn') {
    return { outcome: 'switchOffered', tokens: result.tokens };
  }
  await signInWithEmail(session, result.tokens, email);
  return { outcome: 'signedIn' };
}
