import type { Keychain } from '../keychain';
import { createTaskQueue } from '../taskQueue';

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

interface TokenItem {
  version: 1;
  sequenceNumber: number;
  tokens: Tokens;
}

/**
 * On iOS a keychain write deletes the item and then inserts it, so a failure in between would lose
 * an anonymous user's only credential. Writes alternate between two items, and the newer one counts.
 */
const ITEM_NAMES = ['tokens.even', 'tokens.odd'] as const;

export class TokenStore {
  private readonly enqueue = createTaskQueue();
  private item: TokenItem | null = null;

  constructor(private readonly keychain: Keychain) {}

  getTokens(): Tokens | null {
    return this.item?.tokens ?? null;
  }

  /** Rejects when either item is unreadable: the other may hold a token that counts as a replay. */
  load(): Promise<void> {
    return this.enqueue(async () => {
      const secrets = await Promise.all(ITEM_NAMES.map(name => this.keychain.getItem(name)));
      const items = secrets.flatMap(secret => (secret ? [JSON.parse(secret) as TokenItem] : []));
      this.item = items.sort((a, b) => b.sequenceNumber - a.sequenceNumber)[0] ?? null;
    });
  }

  save(tokens: Tokens): Promise<void> {
    return this.enqueue(() => this.write(tokens));
  }

  /** Saves `tokens` unless `previousTokens` have been cleared or replaced in the meantime. */
  replace(previousTokens: Tokens, tokens: Tokens): Promise<void> {
    return this.enqueue(async () => {
      if (this.getTokens() === previousTokens) {
        await this.write(tokens);
      }
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      this.item = null;
      await Promise.all(ITEM_NAMES.map(name => this.keychain.removeItem(name)));
    });
  }

  private async write(tokens: Tokens): Promise<void> {
    const sequenceNumber = (this.item?.sequenceNumber ?? 0) + 1;
    const item: TokenItem = { version: 1, sequenceNumber, tokens };
    await this.keychain.setItem(ITEM_NAMES[sequenceNumber % 2 ? 1 : 0], JSON.stringify(item));
    this.item = item;
  }
}
