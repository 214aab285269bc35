import type { ApiClient } from '@/shared/api/client';
import { SyncScheduler } from '@/shared/api/SyncScheduler';
import type { Services, Unsubscribe } from '@/shared/services/types';
import { type CouponStore, createCouponStore, getAccountOwner } from '@/state/coupons';
import { type Session, SessionManager } from '@/state/session';

import { removeCheckpoint } from './checkpoint';
import { createCouponApi } from './couponApi';
import { moveGuestCoupons } from './guestUpload';
import { syncAccount } from './syncAccount';
import type { SyncContext } from './syncContext';

export interface AccountRuntimeOptions extends Pick<
  Services,
  'storage' | 'secureStorage' | 'network' | 'foreground' | 'createId'
> {
  api: ApiClient;
  /** Milliseconds since the Unix epoch, on the server-corrected clock. */
  getNow(): number;
}

/** Connects the session, the coupon store and the sync of one phone. */
export class AccountRuntime {
  readonly sessions: SessionManager;
  readonly coupons: CouponStore;
  readonly scheduler = new SyncScheduler(() => this.syncCurrentAccount());

  constructor(private readonly options: AccountRuntimeOptions) {
    const { api, storage, secureStorage, createId, getNow } = options;
    const onChangeQueued = (): void => void this.scheduler.run();
    this.coupons = createCouponStore({ storage, createId, getNow, onChangeQueued });
    this.sessions = new SessionManager(api, secureStorage);
    this.sessions.store.subscribe(({ account }) => {
      this.coupons.setAccountEmail(account?.email ?? null);
      void this.scheduler.run();
    });
  }

  /** Resumes the stored session, and syncs on every reconnection and return to the foreground. */
  start(): Unsubscribe {
    const resume = (): void => {
      void this.sessions.restore();
      this.scheduler.resume();
    };
    const unsubscribeNetwork = this.options.network.subscribe((isConnected) => {
      if (isConnected) void this.scheduler.run();
    });
    const unsubscribeForeground = this.options.foreground.subscribe((isForeground) =>
      isForeground ? resume() : this.scheduler.pause(),
    );
    resume();
    return () => {
      unsubscribeNetwork();
      unsubscribeForeground();
      this.scheduler.pause();
    };
  }

  async uploadGuestCoupons(): Promise<void> {
    await moveGuestCoupons(this.coupons.repository, this.getOwner(), this.options.createId);
    void this.scheduler.run();
  }

  /** Deletes the account on the server, then its coupons on this phone. The guest's coupons stay. */
  async deleteAccount(): Promise<void> {
    const { repository } = this.coupons;
    const owner = this.getOwner();
    await this.sessions.deleteAccount();
    await repository.runExclusive(async () => {
      await repository.commit({ remove: repository.listKeys(owner) });
      await removeCheckpoint(this.options.storage, owner);
    });
  }

  private getOwner(): string {
    const session = this.sessions.getSession();
    if (!session) throw new Error('No account is signed in');
    return getAccountOwner(session.account.email);
  }

  private async syncCurrentAccount(): Promise<void> {
    const session = this.sessions.getSession();
    if (session) await syncAccount(this.createSyncContext(session));
  }

  private createSyncContext(session: Session): SyncContext {
    const { api, storage, createId } = this.options;
    const { repository } = this.coupons;
    const assertSignedIn = (): void => {
      if (this.sessions.getSession() !== session) throw new Error('The session ended during sync');
    };
    return {
      owner: getAccountOwner(session.account.email),
      accountId: session.account.id,
      repository,
      storage,
      createId,
      api: createCouponApi(api, (call) => {
        assertSignedIn();
        return session.authorize(call);
      }),
      runExclusive: (task) =>
        repository.runExclusive(() => {
          assertSignedIn();
          return task();
        }),
    };
  }
}
