import type { ApiClient } from '@/shared/api/client';
import { ApiError } from '@/shared/api/errors';

import { type AuthHeaders, refreshSession } from './authApi';
import type { Account, StoredSession } from './storedSession';

export type AuthorizedCall<Result> = (headers: AuthHeaders) => Promise<Result>;

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** One account's sign-in. Work that holds a Session can never use another account's token. */
export class Session {
  readonly account: Account;
  private readonly refreshToken: string;
  /** In memory only. Null until the refresh token has been exchanged. */
  private sessionToken: Promise<string> | null;

  constructor(
    private readonly api: ApiClient,
    tokens: StoredSession & { sessionToken?: string },
    private readonly onUnauthorized: (session: Session) => void,
  ) {
    this.account = tokens.account;
    this.refreshToken = tokens.refreshToken;
    this.sessionToken = tokens.sessionToken ? Promise.resolve(tokens.sessionToken) : null;
  }

  /**
   * Runs `call` with the bearer header. The server can drop a session token while its refresh token
   * still holds, so a 401 is retried once with a new token before it ends the session.
   */
  async authorize<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    const hadToken = this.sessionToken !== null;
    try {
      return await this.callWithToken(call).catch((error: unknown) => {
        if (!hadToken || !isUnauthorized(error)) throw error;
        this.sessionToken = null;
        return this.callWithToken(call);
      });
    } catch (error) {
      if (isUnauthorized(error)) this.onUnauthorized(this);
      throw error;
    }
  }

  private async callWithToken<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    this.sessionToken ??= this.exchangeRefreshToken();
    return call({ Authorization: `Bearer ${await this.sessionToken}` });
  }

  private async exchangeRefreshToken(): Promise<string> {
    try {
      return (await refreshSession(this.api, this.refreshToken)).sessionToken;
    } catch (error) {
      this.sessionToken = null;
      throw error;
    }
  }
}
