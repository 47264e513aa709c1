import type { ApiClient } from '../api/apiClient';
import { assertNoContent } from '../api/apiError';
import type { Keychain } from '../keychain';
import { createTaskQueue } from '../taskQueue';

const ITEM_NAME = 'pendingRevocations';

interface RevocationItem {
  version: 1;
  refreshTokens: string[];
}

/**
 * Revokes abandoned sessions; the server erases an anonymous account together with its session.
 * A refresh token stays in the keychain until the server confirms, and is used for nothing else.
 */
export class PendingRevocations {
  private readonly enqueue = createTaskQueue();
  /** Tokens that the keychain could not store. */
  private readonly unsavedTokens = new Set<string>();

  constructor(
    private readonly keychain: Keychain,
    private readonly api: ApiClient,
  ) {}

  /** Keeps `refreshToken` for `retryAll`, and sends nothing. Never rejects. */
  async save(refreshToken: string): Promise<void> {
    try {
      await this.updateTokens(tokens => [...new Set(tokens).add(refreshToken)]);
    } catch {
      this.unsavedTokens.add(refreshToken);
    }
  }

  /** Saves `refreshToken` and sends its revocation. Never rejects. */
  async add(refreshToken: string): Promise<void> {
    await this.save(refreshToken);
    await this.retryAll();
  }

  /** Never rejects. What fails remains for the next call. */
  async retryAll(): Promise<void> {
    const savedTokens = await this.enqueue(() => this.readTokens()).catch(() => []);
    const refreshTokens = [...savedTokens, ...this.unsavedTokens];
    await Promise.allSettled(refreshTokens.map(refreshToken => this.revoke(refreshToken)));
  }

  private async revoke(refreshToken: string): Promise<void> {
    assertNoContent(
      await this.api.post('/auth/sign-out', { body: { refreshToken }, omitToken: true }),
    );
    this.unsavedTokens.delete(refreshToken);
    await this.updateTokens(tokens => tokens.filter(token => token !== refreshToken));
  }

  private async readTokens(): Promise<string[]> {
    const secret = await this.keychain.getItem(ITEM_NAME);
    return secret ? (JSON.parse(secret) as RevocationItem).refreshTokens : [];
  }

  private updateTokens(transform: (refreshTokens: string[]) => string[]): Promise<void> {
    return this.enqueue(async () => {
      const item: RevocationItem = {
        version: 1,
        refreshTokens: transform(await this.readTokens()),
      };
      await (item.refreshTokens.length > 0
        ? this.keychain.setItem(ITEM_NAME, JSON.stringify(item))
        : this.keychain.removeItem(ITEM_NAME));
    });
  }
}
