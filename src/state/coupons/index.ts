export type { CouponActions } from './couponActions';
export { isEquivalentContent, isSameContent, parseCouponContent } from './couponContent';
export type { Commit, CouponRepository } from './CouponRepository';
export { createEntry, type Entry } from './entry';
export {
  BASE_SEQUENCE,
  type EntryKey,
  getAccountOwner,
  GUEST_OWNER,
  isQueuedKey,
  isSyncedKey,
} from './entryKey';
export { createCouponStore, type CouponStore } from './couponStore';
export {
  CouponStoreContext,
  useCouponActions,
  useCouponIndex,
  useCoupons,
  useSyncCounts,
} from './hooks';
export type { LoadStatus, StoredCoupon, SyncCounts, SyncState } from './types';
