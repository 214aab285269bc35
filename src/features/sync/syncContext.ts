import type { KeyValueStorage } from '@/shared/services/types';
import {
  BASE_SEQUENCE,
  type CouponRepository,
  createEntry,
  type Entry,
  type EntryKey,
  isSyncedKey,
} from '@/state/coupons';

import type { CouponApi, ServerCoupon } from './couponApi';

/** What one sync of one account works on. */
export interface SyncContext {
  owner: string;
  accountId: string;
  api: CouponApi;
  repository: CouponRepository;
  storage: KeyValueStorage;
  createId(): string;
  /** The repository's `runExclusive`, which also rejects once the account has signed out. */
  runExclusive<Result>(task: () => Promise<Result> | Result): Promise<Result>;
}

export function createSyncedEntry(
  owner: string,
  { id, revision, content }: ServerCoupon,
  isConflictCopy = false,
): Entry {
  const key = { owner, id, sequence: BASE_SEQUENCE, state: 'synced' } as const;
  return createEntry(key, { content, revision, isConflictCopy });
}

/** The key of the phone's copy of the server's coupon: a list of one, or empty. */
export function getSyncedKeys({ repository, owner }: SyncContext, id: string): EntryKey[] {
  return repository.getKeys(owner, id).filter(isSyncedKey);
}

/** The keys of the coupon's pending, deleted and rejected changes, oldest first. */
export function getChangeKeys({ repository, owner }: SyncContext, id: string): EntryKey[] {
  return repository.getKeys(owner, id).filter((key) => !isSyncedKey(key));
}
