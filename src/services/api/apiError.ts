import type { HttpResponse } from '../httpTransport';

/**
 * - `offline`: no response arrived.
 * - `timeout`: the server was silent for too long.
 * - `server`: status 5xx, or a response that is not from the API, such as a captive portal's.
 * - `refusal`: status 4xx with the API's error body.
 * - `aborted`: the caller's signal fired, or the user signed out.
 */
export type ApiErrorKind = 'offline' | 'timeout' | 'server' | 'refusal' | 'aborted';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  serverMessage?: string;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status?: number;
  /** Set only when the response had the API's error body. */
  readonly code?: string;
  /** The server's text for users, in their language. */
  readonly serverMessage?: string;

  constructor(
    readonly kind: ApiErrorKind,
    { status, code, serverMessage }: ApiErrorDetails = {},
  ) {
    super(`API request failed: ${[kind, status, code].filter(Boolean).join(' ')}`);
    this.status = status;
    this.code = code;
    this.serverMessage = serverMessage;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

/** True when the same request can succeed later: it got no answer, or the API is unavailable. */
export function isOutage(error: unknown): boolean {
  if (isApiError(error, 'server')) {
    const isProxyFailure = error.code === undefined && (error.status ?? 0) >= 500;
    return isProxyFailure || error.code === 'service_unavailable';
  }
  return isApiError(error, 'offline') || isApiError(error, 'timeout');
}

/** Only this error ends a session. */
export function isSessionRejection(error: unknown): boolean {
  return isApiError(error, 'refusal') && error.code === 'invalid_refresh_token';
}

export function parseJsonBody<Body>({ status, body }: HttpResponse): Body {
  try {
    return JSON.parse(body);
  } catch {
    throw new ApiError('server', { status });
  }
}

/** Throws the `ApiError` of a response whose status is not 2xx. */
export function assertSuccess(response: HttpResponse): void {
  const { status } = response;
  if (status >= 200 && status < 300) {
    return;
  }
  const { code, message } = parseJsonBody<Record<string, unknown> | null>(response) ?? {};
  if (typeof code !== 'string' || typeof message !== 'string') {
    throw new ApiError('server', { status });
  }
  throw new ApiError(status < 500 ? 'refusal' : 'server', { status, code, serverMessage: message });
}

/** For a call that the API confirms with 204. A body comes from elsewhere, such as a captive portal. */
export function assertNoContent(data: unknown): void {
  if (data !== undefined) {
    throw new ApiError('server');
  }
}
