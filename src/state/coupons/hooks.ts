import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRequiredContext } from '@/shared/createRequiredContext';

import type { CouponActions } from './couponActions';
import type { CouponStore } from './couponStore';
import type { CouponViewState } from './CouponView';
import type { LoadStatus, StoredCoupon, SyncCounts } from './types';

const [CouponStoreContext, useCouponStore] =
  createRequiredContext<CouponStore>('CouponStoreContext');
export { CouponStoreContext };

export interface CouponIndex {
  status: LoadStatus;
  countsByMatchday: Record<string, number>;
  retry(): void;
}

export interface CouponList {
  status: LoadStatus;
  /** In the order of `matchdayIds`, oldest first within a matchday. */
  coupons: StoredCoupon[];
  unreadableCount: number;
  retry(): void;
}

function useViewState<Selection>(selector: (state: CouponViewState) => Selection): Selection {
  return useStore(useCouponStore().view.store, useShallow(selector));
}

export function useCouponActions(): CouponActions {
  return useCouponStore().actions;
}

export function useSyncCounts(): SyncCounts {
  return useViewState(({ pendingCount, rejectedCount, localCount }) => ({
    pendingCount,
    rejectedCount,
    localCount,
  }));
}

/** The number of coupons of each matchday. It reads no coupon. */
export function useCouponIndex(): CouponIndex {
  const { view } = useCouponStore();
  const index = useViewState(({ status, countsByMatchday }) => ({ status, countsByMatchday }));
  return { ...index, retry: () => void view.loadIndex() };
}

/** Reads the coupons of `matchdayIds`. Those already read stay in the result while others load. */
export function useCoupons(matchdayIds: readonly string[]): CouponList {
  const { view } = useCouponStore();
  const indexStatus = useViewState((state) => state.status);
  const matchdays = useViewState((state) => matchdayIds.flatMap((id) => state.matchdays[id] ?? []));
  const unreadIds = useViewState((state) =>
    matchdayIds.filter((id) => id in state.countsByMatchday && !(id in state.matchdays)),
  );
  const hasFailed = useViewState((state) =>
    unreadIds.some((id) => state.failedMatchdayIds.includes(id)),
  );

  useEffect(() => {
    if (unreadIds.length > 0) void view.loadMatchdays(unreadIds);
  }, [view, unreadIds]);

  const coupons = useMemo(() => matchdays.flatMap((matchday) => matchday.coupons), [matchdays]);
  const unreadStatus = hasFailed ? 'error' : 'loading';
  return {
    status: unreadIds.length > 0 ? unreadStatus : indexStatus,
    coupons,
    unreadableCount: matchdays.reduce((count, matchday) => count + matchday.unreadableCount, 0),
    retry: () => void view.loadIndex().then(() => view.loadMatchdays(matchdayIds)),
  };
}
