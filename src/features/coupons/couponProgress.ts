import { type CouponScore, getRowOutcomes, scoreCoupon } from '@/domain/scoring';
import type { Bets } from '@/domain/types';
import { isMatchInPlay } from '@/features/matchday/matchdayStatus';
import type { Matchday } from '@/shared/api/types';
import type { SignCellState } from '@/shared/components/ui/SignStrip';

export interface CouponProgress {
  score: CouponScore;
  /** What rows 1 to 14 show: the picks or, once a row is decided, the best of the `columns`. */
  signs: string[];
  /** One entry a match, the Pleno included. */
  states: SignCellState[];
}

export function getCouponProgress(coupon: Bets, matchday: Matchday): CouponProgress {
  const score = scoreCoupon(coupon, matchday);
  const decidedPlenoOutcome = score.plenoHit ? 'hit' : 'miss';
  const outcomes = [
    ...getRowOutcomes(coupon, matchday, score),
    score.plenoHit === null ? 'pending' : decidedPlenoOutcome,
  ] as const;

  return {
    score,
    signs: score.bestColumn && score.hits + score.misses > 0 ? [...score.bestColumn] : coupon.picks,
    states: matchday.matches.map((match, index) => {
      const outcome = outcomes[index];
      if (outcome === 'hit' || outcome === 'miss') return outcome;
      return isMatchInPlay(match) ? 'live' : 'idle';
    }),
  };
}
