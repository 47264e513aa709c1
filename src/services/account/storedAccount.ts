import { defineValue } from '../storage/definitions';

/** The last account that was signed in on this phone. It outlives a rejected session. */
export interface StoredAccount {
  userId: string | null;
  /** The server keeps only a hash of the address. */
  email: string | null;
  /** Set before `DELETE /account` is sent, so that a lost response cannot leave data behind. */
  isDeletionPending: boolean;
}

export const storedAccount = defineValue<StoredAccount>({
  name: 'account',
  defaultValue: { userId: null, email: null, isDeletionPending: false },
});
