import { createApiClient, type ApiClient } from '../api/apiClient';
import { ApiError, assertNoContent, isSessionRejection } from '../api/apiError';
import { RequestSender } from '../api/requestSender';
import type { AppServices } from '../appServices';
import { PendingRevocations } from '../auth/pendingRevocations';
import { TokenStore, type Tokens } from '../auth/tokenStore';
import { memoizeByOwner } from '../memoizeByOwner';
import { Observable } from '../observable';
import { OfflineCache } from '../query/offlineCache';
import { createQueryClient } from '../query/queryClient';
import { storedRecipes } from '../recipes/storedRecipes';
import { getRecordStore, type RecordStore } from '../storage/recordStore';
import { CLEANUP_TASKS } from './cleanupTasks';
import { deleteExportFile } from './exportData';
import { resolvePreferences, storedPreferences, type Preferences } from './preferences';
import { storedAccount, type StoredAccount } from './storedAccount';

export type SessionStatus =
  | 'loading'
  /** The keychain or the storage failed. Nothing has been overwritten. */
  | 'storageUnavailable'
  /** Encrypted records exist, but their key does not. */
  | 'keyLost'
  | 'signedOut'
  /** The server rejected the refresh token. The phone's own records are kept. */
  | 'sessionEnded'
  | 'signedIn'
  | 'deletionPending'
  | 'accountDeleted';

/** Owns the credentials and the user's data on this phone, from launch to erasure. */
export class Session {
  readonly status = new Observable<SessionStatus>('loading');
  readonly queryClient = createQueryClient();
  readonly api: ApiClient;
  readonly store: RecordStore;
  readonly offlineCache: OfflineCache;
  readonly revocations: PendingRevocations;

  private readonly tokenStore: TokenStore;
  private readonly sender: RequestSender;
  private hasStarted = false;

  constructor(private readonly services: AppServices) {
    this.store = getRecordStore(services);
    this.offlineCache = new OfflineCache(this.queryClient, this.store);
    this.tokenStore = new TokenStore(services.keychain);
    this.sender = new RequestSender({
      transport: services.http,
      tokenStore: this.tokenStore,
      getLanguage: () => this.getPreferences().language,
      onSessionRejected: async () => {
        // A deletion revokes the session too. The outcome of its own request decides what follows.
        if (!this.getAccount().isDeletionPending) {
          await this.endSession();
        }
      },
    });
    this.api = createApiClient(this.sender, services.http);
    this.revocations = new PendingRevocations(services.keychain, this.api);
  }

  /** Restores the session on the first call, and runs its background work until it is stopped. */
  start(): () => void {
    if (!this.hasStarted) {
      this.hasStarted = true;
      void this.restore();
    }
    const retryRevocations = (): Promise<void> => this.revocations.retryAll();
    void retryRevocations();
    const stopFunctions = [
      this.offlineCache.start(),
      this.services.network.subscribe(retryRevocations),
      this.services.lifecycle.subscribeToForeground(retryRevocations),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  getPreferences(): Preferences {
    return resolvePreferences(this.store.getValue(storedPreferences), this.services.deviceSettings);
  }

  /** Reads the phone's state. It uses no network, so the app opens offline. */
  restore(): Promise<void> {
    return this.transition(async () => {
      await deleteExportFile(this.services);
      const storageStatus = await this.store.open();
      if (storageStatus === 'keyLost') {
        return 'keyLost';
      }
      if (storageStatus === 'uninitialized') {
        // Tokens without storage remain from an iOS reinstall or from an interrupted erasure.
        await this.abandonTokens();
        await this.initializeStorage();
        void this.revocations.retryAll();
      }
      return this.loadStatus();
    });
  }

  /** Discards the records whose key is lost, and keeps the session if its tokens survived. */
  discardUnreadableRecords(): Promise<void> {
    return this.transition(async () => {
      await this.initializeStorage();
      return this.loadStatus();
    });
  }

  /** Starts the session of `tokens`, and revokes the previous one when it switches accounts. */
  async signIn(tokens: Tokens, email: string | null): Promise<void> {
    const previousTokens = this.tokenStore.getTokens();
    await this.tokenStore.save(tokens);
    if (previousTokens) {
      void this.revocations.add(previousTokens.refreshToken);
    }
    await this.transition(async () => {
      await this.adoptAccount(tokens.userId);
      await this.updateAccount({ email });
      return 'signedIn';
    });
  }

  /** Erases the phone's data, online or not, and then revokes the session. */
  signOut(): Promise<void> {
    return this.eraseDevice('signedOut');
  }

  /** A refusal keeps everything. Without an answer from the API, the deletion stays pending. */
  async deleteAccount(): Promise<void> {
    await this.updateAccount({ isDeletionPending: true });
    try {
      assertNoContent(await this.api.delete('/account'));
    } catch (error) {
      const isRefused = error instanceof ApiError && error.code !== undefined;
      // The refusal of a repeated request says nothing about the outcome of the first one.
      const isRepeated = this.status.getValue() === 'deletionPending';
      if (isSessionRejection(error)) {
        await this.endSession();
      } else if (isRefused && !isRepeated) {
        await this.updateAccount({ isDeletionPending: false });
      } else {
        this.status.setValue('deletionPending');
      }
      throw error;
    }
    await this.eraseDevice('accountDeleted');
  }

  updateAccount(changes: Partial<StoredAccount>): Promise<void> {
    return this.store.setValue(storedAccount, account => ({ ...account, ...changes }));
  }

  private getAccount(): StoredAccount {
    return this.store.getValue(storedAccount);
  }

  /** No screen is mounted while `operation` runs, so none shows or writes another user's data. */
  private async transition(operation: () => Promise<SessionStatus>): Promise<void> {
    this.status.setValue('loading');
    this.status.setValue(await operation().catch(() => 'storageUnavailable' as const));
  }

  private async loadStatus(): Promise<SessionStatus> {
    await this.tokenStore.load();
    const tokens = this.tokenStore.getTokens();
    if (!tokens) {
      return this.getAccount().userId === null ? 'signedOut' : 'sessionEnded';
    }
    await this.adoptAccount(tokens.userId);
    return this.getAccount().isDeletionPending ? 'deletionPending' : 'signedIn';
  }

  private async adoptAccount(userId: string): Promise<void> {
    if (this.getAccount().userId !== userId) {
      await this.removeOfflineCopies();
      await this.store.setValue(storedAccount, { ...storedAccount.defaultValue, userId });
    }
  }

  /** Removes the phone's copies of the account's data on the server. */
  private async removeOfflineCopies(): Promise<void> {
    await this.offlineCache.remove([]);
    await this.store.getCollection(storedRecipes).clear();
  }

  /** Without its revocation, an anonymous account would stay on the server with no way to erase it. */
  private async abandonTokens(): Promise<void> {
    // Unreadable tokens must not prevent the erasure.
    await this.tokenStore.load().catch(() => undefined);
    const tokens = this.tokenStore.getTokens();
    if (tokens) {
      await this.revocations.save(tokens.refreshToken);
    }
    await this.tokenStore.clear();
  }

  private async initializeStorage(): Promise<void> {
    await Promise.all(CLEANUP_TASKS.map(runTask => runTask(this.services)));
    await this.store.initialize();
  }

  private endSession(): Promise<void> {
    return this.transition(async () => {
      await this.tokenStore.clear();
      await this.removeOfflineCopies();
      await this.updateAccount({ isDeletionPending: false });
      return 'sessionEnded';
    });
  }

  /** The storage goes first: if a later step fails, `restore` finds it empty and repeats the rest. */
  private async eraseDevice(nextStatus: SessionStatus): Promise<void> {
    await this.transition(async () => {
      this.sender.abortAll();
      await this.store.erase();
      await this.abandonTokens();
      // A request may have started while the tokens still existed.
      this.sender.abortAll();
      this.queryClient.clear();
      await this.initializeStorage();
      return nextStatus;
    });
    await this.revocations.retryAll();
  }
}

/**
 * Android remounts the app in the same process when it recreates the activity. A second session
 * would refresh from its own copy of the tokens, which the server can take for a replay.
 */
export const getSession = memoizeByOwner((services: AppServices) => new Session(services));
