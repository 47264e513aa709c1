import { randomUUID } from 'node:crypto';

import type { ReceivedMessage } from '../../dev/mailSink/mailSink';
import { STACK_URLS } from './stack';

/** The server limits the codes sent to one address, and the stack can outlive a test run. */
export const createEmailAddress = (): string => `miriam.${randomUUID().slice(0, 6)}@example.com`;

/** Returns the code in the last message that the mail sink received for `email`. */
export async function readEmailCode(email: string): Promise<string> {
  const response = await fetch(`${STACK_URLS.mailSink}/messages`);
  const messages: ReceivedMessage[] = await response.json();
  const code = messages.findLast(message => message.to.includes(email))?.text.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`The mail sink has no code for ${email}.`);
  }
  return code;
}

/** Creates an account that has `email`, as another phone would. Returns its id. */
export async function createEmailAccount(email: string): Promise<string> {
  const post = (path: string, body: object) =>
    fetch(STACK_URLS.api + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  await post('/auth/email/start', { email });
  const response = await post('/auth/email/verify', { email, code: await readEmailCode(email) });
  return (await response.json()).tokens.userId;
}
