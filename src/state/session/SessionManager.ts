import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/shared/api/client';
import type { SecureStorage } from '@/shared/services/types';

import { deleteAccount, revokeSession, verifyCode } from './authApi';
import { type AuthorizedCall, Session } from './Session';
import {
  type Account,
  readStoredSession,
  removeStoredSession,
  type StoredSession,
  writeStoredSession,
} from './storedSession';

export interface SessionState {
  status: 'loading' | 'guest' | 'signedIn';
  account: Account | null;
  /** The account whose session the server ended, until the next sign-in. */
  expiredEmail: string | null;
}

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    status: 'loading',
    account: null,
    expiredEmail: null,
  }));

  private session: Session | null = null;
  private isStorageRead = false;

  constructor(
    private readonly api: ApiClient,
    private readonly secureStorage: SecureStorage,
  ) {}

  getSession(): Session | null {
    return this.session;
  }

  /**
   * Resumes the stored session without a request, so that an offline launch shows its coupons.
   * After a failed read (a locked keychain) the user is a guest, and a later call reads again.
   */
  async restore(): Promise<void> {
    if (this.isStorageRead) return;
    try {
      const stored = await readStoredSession(this.secureStorage);
      if (!this.isStorageRead) this.setSession(stored);
    } catch {
      if (!this.isStorageRead) this.store.setState({ status: 'guest' });
    }
  }

  async signIn(email: string, code: string): Promise<void> {
    const tokens = await verifyCode(this.api, email, code);
    // The code is used up. If the write fails, the session still holds until the app is closed.
    await writeStoredSession(this.secureStorage, tokens).catch(() => undefined);
    this.setSession(tokens);
  }

  /** Works offline: a session that could not be revoked expires unused. */
  async signOut(): Promise<void> {
    const { session } = this;
    await removeStoredSession(this.secureStorage);
    this.setSession(null);
    session?.authorize((headers) => revokeSession(this.api, headers)).catch(() => undefined);
  }

  async deleteAccount(): Promise<void> {
    await this.authorize((headers) => deleteAccount(this.api, headers));
    this.dropSession(null);
  }

  /** Runs `call` with the bearer header, or with no header for a guest. */
  authorize<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    return this.session ? this.session.authorize(call) : call({});
  }

  private setSession(tokens: StoredSession | null, expiredEmail: string | null = null): void {
    this.isStorageRead = true;
    this.session =
      tokens &&
      new Session(this.api, tokens, (session) => {
        if (session === this.session) this.dropSession(session.account.email);
      });
    this.store.setState({
      status: tokens ? 'signedIn' : 'guest',
      account: tokens?.account ?? null,
      expiredEmail,
    });
  }

  private dropSession(expiredEmail: string | null): void {
    this.setSession(null, expiredEmail);
    // A token left behind is already invalid, and is dropped again after the next launch.
    removeStoredSession(this.secureStorage).catch(() => undefined);
  }
}
