export type { CouponActions } from './couponActions';
export { createCouponStore, type CouponStore } from './couponStore';
export {
  CouponStoreContext,
  useCouponActions,
  useCouponIndex,
  useCoupons,
  useSyncCounts,
} from './hooks';
export type { LoadStatus, StoredCoupon, SyncCounts, SyncState } from './types';
