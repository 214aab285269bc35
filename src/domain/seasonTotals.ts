import { calculateCostCents } from './picks';
import { scoreCoupon } from './scoring';
import type { Bets, MatchdayResults } from './types';

export interface PlayedCoupon {
  coupon: Bets & { boughtAt: string | null };
  matchday: MatchdayResults & { number: number; betPriceCents: number };
}

/** The best coupon of one matchday whose 14 rows are decided. */
export interface MatchdayHits {
  matchdayNumber: number;
  hits: number;
  isBought: boolean;
}

export interface SeasonTotals {
  boughtCount: number;
  /** Bought coupons whose prize is not known yet. Their cost is in `spentCents`. */
  unsettledCount: number;
  spentCents: number;
  wonCents: number;
  balanceCents: number;
  /** Ordered by matchday number. */
  hitsByMatchday: MatchdayHits[];
  bestResult: MatchdayHits | null;
}

/** Money counts bought coupons only; hits count every coupon. All belong to one season. */
export function calculateSeasonTotals(playedCoupons: readonly PlayedCoupon[]): SeasonTotals {
  const totals = { boughtCount: 0, unsettledCount: 0, spentCents: 0, wonCents: 0 };
  const bestByNumber = new Map<number, MatchdayHits>();

  for (const { coupon, matchday } of playedCoupons) {
    const { hits, pending, prizeCents } = scoreCoupon(coupon, matchday);
    const isBought = coupon.boughtAt !== null;
    if (isBought) {
      totals.boughtCount += 1;
      totals.spentCents += calculateCostCents(coupon, matchday.betPriceCents);
      totals.wonCents += prizeCents ?? 0;
      if (prizeCents === null) totals.unsettledCount += 1;
    }
    if (pending === 0) {
      const result = { matchdayNumber: matchday.number, hits, isBought };
      bestByNumber.set(matchday.number, selectBetter(bestByNumber.get(matchday.number), result));
    }
  }

  const hitsByMatchday = [...bestByNumber.values()].sort(
    (first, second) => first.matchdayNumber - second.matchdayNumber,
  );
  return {
    ...totals,
    balanceCents: totals.wonCents - totals.spentCents,
    hitsByMatchday,
    bestResult: hitsByMatchday.length > 0 ? hitsByMatchday.reduce(selectBetter) : null,
  };
}

/** More hits win, and a bought coupon wins a tie. */
function selectBetter(best: MatchdayHits | undefined, result: MatchdayHits): MatchdayHits {
  if (!best || result.hits > best.hits) return result;
  return result.hits === best.hits && result.isBought && !best.isBought ? result : best;
}
