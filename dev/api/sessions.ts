import { DAY_MS } from '@/shared/time/clock';

import { ProblemError } from './responses';
import type { Schemas } from './types';

const IDLE_LIFETIME_MS = 30 * DAY_MS;
const MAX_TOKEN_COUNT = 10;

export interface Session {
  account: Schemas['Account'];
  refreshToken: string;
  sessionTokens: string[];
  expiresAt: number;
}

export interface SessionStore {
  /** Creates the account if `email` has none. */
  createSession(email: string): Schemas['SessionTokens'];
  refreshSession(refreshToken: string): Schemas['SessionTokens'];
  /** Throws an `unauthorized` problem unless `request` has a valid session token. */
  authenticate(request: Request): Session;
  findAccount(email: string): Schemas['Account'] | undefined;
  listSessions(email: string): Session[];
  revokeSession(session: Session): void;
  deleteAccount(email: string): void;
}

/** Replaces each `x` of `template` with a hexadecimal digit. Not for real secrets. */
function fillRandomDigits(template: string): string {
  return template.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

const generateToken = (): string => fillRandomDigits('x'.repeat(64));

export function createSessionStore(getTime: () => number): SessionStore {
  const accountsByEmail = new Map<string, Schemas['Account']>();
  const sessions = new Set<Session>();

  function extendSession(isMatch: (session: Session) => boolean): Session {
    const session = [...sessions].find(isMatch);
    if (!session || session.expiresAt <= getTime()) {
      throw new ProblemError(401, 'unauthorized', 'the token is missing, expired or revoked');
    }
    session.expiresAt = getTime() + IDLE_LIFETIME_MS;
    return session;
  }

  function issueTokens(session: Session): Schemas['SessionTokens'] {
    const sessionToken = generateToken();
    session.sessionTokens = [...session.sessionTokens, sessionToken].slice(-MAX_TOKEN_COUNT);
    return { sessionToken, refreshToken: session.refreshToken, account: session.account };
  }

  const listSessions = (email: string): Session[] =>
    [...sessions].filter((session) => session.account.email === email);

  return {
    createSession(email) {
      const id = fillRandomDigits('xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx');
      const account = accountsByEmail.get(email) ?? { id, email };
      accountsByEmail.set(email, account);
      const expiresAt = getTime() + IDLE_LIFETIME_MS;
      const session = { account, refreshToken: generateToken(), sessionTokens: [], expiresAt };
      sessions.add(session);
      return issueTokens(session);
    },

    refreshSession: (refreshToken) =>
      issueTokens(extendSession((session) => session.refreshToken === refreshToken)),

    authenticate(request) {
      const token = request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? '';
      return extendSession((session) => session.sessionTokens.includes(token));
    },

    findAccount: (email) => accountsByEmail.get(email),

    listSessions,

    revokeSession(session) {
      sessions.delete(session);
    },

    deleteAccount(email) {
      listSessions(email).forEach((session) => sessions.delete(session));
      accountsByEmail.delete(email);
    },
  };
}
