import { useIsFetching } from '@tanstack/react-query';

import { calculateSeasonTotals, type SeasonTotals } from '@/domain/seasonTotals';
import { useMatchdays } from '@/features/matchday/hooks';
import { useCoupons } from '@/state/coupons';

interface SeasonTotalsState {
  totals: SeasonTotals;
  isLoading: boolean;
  /** A coupon or its matchday could not be read, and is missing from `totals`. */
  isIncomplete: boolean;
  retryCoupons(): void;
}

export function useSeasonTotals(matchdayIds: readonly string[]): SeasonTotalsState {
  const { status, coupons, unreadableCount, retry } = useCoupons(matchdayIds);
  const matchdays = useMatchdays(matchdayIds);
  const isFetchingFirstData =
    useIsFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
  const lacksMatchdays = matchdays.length < matchdayIds.length;

  const matchdaysById = new Map(matchdays.map((matchday) => [matchday.id, matchday]));
  const playedCoupons = coupons.flatMap((coupon) => {
    const matchday = matchdaysById.get(coupon.matchdayId);
    return matchday ? [{ coupon, matchday }] : [];
  });
  return {
    totals: calculateSeasonTotals(playedCoupons),
    isLoading: status === 'loading' || (lacksMatchdays && isFetchingFirstData),
    isIncomplete: status === 'error' || unreadableCount > 0 || lacksMatchdays,
    retryCoupons: retry,
  };
}
