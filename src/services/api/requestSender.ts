import type { Tokens, TokenStore } from '../auth/tokenStore';
import type { HttpRequest, HttpResponse, HttpTransport } from '../httpTransport';
import { ApiError, assertSuccess, isSessionRejection, parseJsonBody } from './apiError';

const DEFAULT_TIMEOUT_MS = 30_000;
export const JSON_HEADERS = { 'Content-Type': 'application/json' };

export interface RequestOptions {
  signal?: AbortSignal | null;
  /** The longest wait for a response, a stream event or upload progress. */
  timeoutMs?: number;
  /** Sends no token, so that the server cannot link the request to the account. */
  omitToken?: boolean;
}

export type UnsentRequest = Omit<HttpRequest, 'signal'> & RequestOptions;

/** Performs one attempt over the transport, and calls `restartTimeout` whenever data moves. */
export type Exchange = (request: HttpRequest, restartTimeout: () => void) => Promise<HttpResponse>;

interface RequestSenderOptions {
  transport: HttpTransport;
  tokenStore: TokenStore;
  getLanguage: () => string;
  /** Called only when the server explicitly rejects the refresh token. */
  onSessionRejected: () => Promise<void>;
}

/** Gives every request its token, language, timeout and one refresh after a 401. */
export class RequestSender {
  private readonly activeControllers = new Set<AbortController>();
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: RequestSenderOptions) {}

  /** Resolves to a 2xx response. Rejects with an `ApiError`, or with a keychain write error. */
  async send(request: UnsentRequest, exchange = this.exchangeOnce): Promise<HttpResponse> {
    const tokens = request.omitToken ? null : this.options.tokenStore.getTokens();
    let response = await this.attempt(request, exchange, tokens);
    if (response.status === 401 && tokens) {
      response = await this.attempt(request, exchange, await this.getSuccessorTokens(tokens));
    }
    assertSuccess(response);
    return response;
  }

  /** Keeps the responses to one user's requests from reaching the next user. */
  abortAll(): void {
    this.activeControllers.forEach(controller => controller.abort());
  }

  private readonly exchangeOnce: Exchange = request => this.options.transport.send(request);

  private async getSuccessorTokens(expiredTokens: Tokens): Promise<Tokens> {
    const { tokenStore } = this.options;
    if (tokenStore.getTokens() === expiredTokens) {
      this.pendingRefresh ??= this.refresh(expiredTokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    const tokens = tokenStore.getTokens();
    if (tokens?.userId !== expiredTokens.userId) {
      throw new ApiError('aborted');
    }
    return tokens;
  }

  private async refresh(expiredTokens: Tokens): Promise<void> {
    const { tokenStore, onSessionRejected } = this.options;
    try {
      const response = await this.send({
        method: 'POST',
        path: '/auth/refresh',
        headers: JSON_HEADERS,
        body: JSON.stringify({ refreshToken: expiredTokens.refreshToken }),
        omitToken: true,
      });
      const { accessToken, refreshToken } = parseJsonBody<Partial<Tokens> | null>(response) ?? {};
      if (!accessToken || !refreshToken) {
        throw new ApiError('server', { status: response.status });
      }
      await tokenStore.replace(expiredTokens, { ...expiredTokens, accessToken, refreshToken });
    } catch (error) {
      if (isSessionRejection(error) && tokenStore.getTokens() === expiredTokens) {
        await onSessionRejected();
      }
      throw error;
    }
  }

  private async attempt(
    { method, path, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...request }: UnsentRequest,
    exchange: Exchange,
    tokens: Tokens | null,
  ): Promise<HttpResponse> {
    if (signal?.aborted) {
      throw new ApiError('aborted');
    }
    const headers = {
      ...request.headers,
      'Accept-Language': this.options.getLanguage(),
      ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
    };
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let hasTimedOut = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimeout = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        hasTimedOut = true;
        abort();
      }, timeoutMs);
    };

    this.activeControllers.add(controller);
    signal?.addEventListener('abort', abort);
    restartTimeout();
    try {
      return await exchange(
        { method, path, headers, body, signal: controller.signal },
        restartTimeout,
      );
    } catch {
      if (hasTimedOut) {
        throw new ApiError('timeout');
      }
      throw new ApiError(controller.signal.aborted ? 'aborted' : 'offline');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
      this.activeControllers.delete(controller);
    }
  }
}
