import type { CouponContent } from '@/domain/types';

export type SyncState = 'local' | 'pending' | 'synced' | 'rejected';

export interface StoredCoupon extends CouponContent {
  id: string;
  syncState: SyncState;
  /** The server's problem code when `syncState` is `rejected`. */
  rejectionCode: string | null;
  /** The coupon was given a new id so that another phone's version could keep the old one. */
  isConflictCopy: boolean;
}

export type LoadStatus = 'loading' | 'ready' | 'error';

export interface MatchdayCoupons {
  /** Oldest first. */
  coupons: StoredCoupon[];
  unreadableCount: number;
}

export interface SyncCounts {
  /** Coupons with an edit or a deletion that the server has not acknowledged. */
  pendingCount: number;
  rejectedCount: number;
  /** The guest's coupons, which stay visible after sign-in until they are uploaded. */
  localCount: number;
}
