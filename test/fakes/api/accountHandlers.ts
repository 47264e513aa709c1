import type { Schemas } from '../../../src/services/api/apiClient';
import { HttpError, type FakeRequest, type Handlers, type Route } from './types';

export const EMAIL_CODE = '123456';

const ROUTES_WITH_OWN_AUTHENTICATION: Route[] = [
  'POST /auth/anonymous',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /auth/email/start',
  'POST /auth/email/verify',
  'DELETE /account',
];

interface FakeSession {
  userId: string;
  isRevoked: boolean;
  /** The last refresh token presented. It and its successors are valid; any other is a replay. */
  presentedToken: string | null;
}

const getAccessToken = ({ headers }: FakeRequest) => headers.Authorization?.slice('Bearer '.length);
const rejectToken = (code: string) => new HttpError(401, code, 'Your session has ended.');

/** Accounts and sessions with the server's rotation rules. */
export class FakeAccounts {
  readonly profilesById = new Map<string, Schemas['Profile']>();
  readonly userIdsByEmail = new Map<string, string>();
  readonly sessions: FakeSession[] = [];

  private readonly accessTokens = new Map<string, { session: FakeSession; isExpired: boolean }>();
  private readonly refreshTokens = new Map<
    string,
    { session: FakeSession; parent: string | null }
  >();
  private userCount = 0;

  expireAccessTokens(): void {
    this.accessTokens.forEach(token => (token.isExpired = true));
  }

  revokeSessions(): void {
    this.sessions.forEach(session => (session.isRevoked = true));
  }

  /** Returns the new account's id. */
  createAccount({ movement, language }: Schemas['SignUpRequest'] = {}, email?: string): string {
    const id = `user-${++this.userCount}`;
    this.profilesById.set(id, {
      id,
      isAnonymous: email === undefined,
      movement: movement ?? 'unspecified',
      language: language ?? 'en',
      memoryEnabled: true,
      createdAt: '2027-01-04T09:00:00Z',
    });
    if (email !== undefined) {
      this.userIdsByEmail.set(email, id);
    }
    return id;
  }

  readonly authenticate = (request: FakeRequest): void => {
    if (!ROUTES_WITH_OWN_AUTHENTICATION.includes(request.route)) {
      this.getProfile(request);
    }
  };

  readonly handlers: Handlers = {
    'POST /auth/anonymous': ({ body }) => this.startSession(this.createAccount(body ?? {})),
    'POST /auth/refresh': ({ body }) => this.rotateTokens(body.refreshToken),
    'POST /auth/sign-out': ({ body }) => this.endSession(body.refreshToken),
    'POST /auth/email/start': () => undefined,
    'POST /auth/email/verify': request => this.verifyEmail(request),
    'GET /profile': request => this.getProfile(request),
    'PATCH /profile': request => Object.assign(this.getProfile(request), request.body),
    'GET /account/summary': () => ({ recordCounts: {} }),
    'GET /export': request => ({
      formatVersion: 1,
      exportedAt: '2027-02-04T08:41:00Z',
      profile: this.getProfile(request),
      records: {},
    }),
    'DELETE /account': request => {
      const token = this.accessTokens.get(getAccessToken(request) ?? '');
      if (!token || this.profilesById.has(token.session.userId)) {
        this.profilesById.delete(this.getProfile(request).id);
      }
    },
  };

  private getProfile(request: FakeRequest): Schemas['Profile'] {
    const token = this.accessTokens.get(getAccessToken(request) ?? '');
    const profile = token && this.profilesById.get(token.session.userId);
    if (!profile || token.isExpired || token.session.isRevoked) {
      throw rejectToken('invalid_access_token');
    }
    return profile;
  }

  private startSession(userId: string): Schemas['TokenPair'] {
    const session = { userId, isRevoked: false, presentedToken: null };
    this.sessions.push(session);
    return this.issueTokens(session, null);
  }

  private issueTokens(session: FakeSession, parent: string | null): Schemas['TokenPair'] {
    const accessToken = `access-${this.accessTokens.size}`;
    const refreshToken = `refresh-${this.refreshTokens.size}`;
    this.accessTokens.set(accessToken, { session, isExpired: false });
    this.refreshTokens.set(refreshToken, { session, parent });
    return { userId: session.userId, accessToken, refreshToken };
  }

  private rotateTokens(refreshToken: string): Schemas['TokenPair'] {
    const token = this.refreshTokens.get(refreshToken);
    if (token && ![refreshToken, token.parent].includes(token.session.presentedToken)) {
      token.session.isRevoked = true;
    }
    if (!token || token.session.isRevoked || !this.profilesById.has(token.session.userId)) {
      throw rejectToken('invalid_refresh_token');
    }
    token.session.presentedToken = refreshToken;
    return this.issueTokens(token.session, refreshToken);
  }

  private endSession(refreshToken: string): void {
    const session = this.refreshTokens.get(refreshToken)?.session;
    if (session) {
      session.isRevoked = true;
      if (this.profilesById.get(session.userId)?.isAnonymous) {
        this.profilesById.delete(session.userId);
      }
    }
  }

  private verifyEmail(
    request: FakeRequest<Schemas['EmailVerifyRequest']>,
  ): Schemas['EmailLinked'] | Schemas['EmailSignedIn'] {
    const { email, code } = request.body;
    const caller = getAccessToken(request) && this.getProfile(request);
    if (code !== EMAIL_CODE) {
      throw new HttpError(400, 'incorrect_code', 'That code isn’t right.');
    }
    const ownerId = this.userIdsByEmail.get(email);
    if (caller && (ownerId ?? caller.id) === caller.id) {
      caller.isAnonymous = false;
      this.userIdsByEmail.set(email, caller.id);
      return { outcome: 'linked' };
    }
    return ownerId
      ? { outcome: 'existing', tokens: this.startSession(ownerId) }
      : { outcome: 'created', tokens: this.startSession(this.createAccount(request.body, email)) };
  }
}
