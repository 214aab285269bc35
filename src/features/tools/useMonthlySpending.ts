import { calculateCostCents } from '@/domain/picks';
import { sumMonthlySpendingCents } from '@/domain/spending';
import { useMatchdays } from '@/features/matchday/hooks';
import { sortMatchdayIdsNewestFirst } from '@/features/matchday/matchdayId';
import { useClockValue } from '@/shared/time/context';
import { useCouponIndex, useCoupons } from '@/state/coupons';

/** A month has at most ten matchdays, so the rest of the archive need not be read. */
const RECENT_MATCHDAY_COUNT = 12;

/** The cost of the coupons that were marked as bought in this calendar month. */
export function useMonthlySpendingCents(): number {
  const { countsByMatchday } = useCouponIndex();
  const recentIds = sortMatchdayIdsNewestFirst(Object.keys(countsByMatchday)).slice(
    0,
    RECENT_MATCHDAY_COUNT,
  );
  const boughtCoupons = useCoupons(recentIds).coupons.filter(({ boughtAt }) => boughtAt !== null);
  const matchdays = useMatchdays([...new Set(boughtCoupons.map(({ matchdayId }) => matchdayId))]);

  const purchases = matchdays.flatMap(({ id, betPriceCents }) =>
    boughtCoupons
      .filter(({ matchdayId }) => matchdayId === id)
      .map((coupon) => ({
        boughtAt: coupon.boughtAt,
        costCents: calculateCostCents(coupon, betPriceCents),
      })),
  );
  return useClockValue((now) => sumMonthlySpendingCents(purchases, now));
}
