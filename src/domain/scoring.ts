import { hasSign } from './picks';
import {
  getResultPleno,
  getResultSigns,
  getSignFromGoals,
  isSamePleno,
  toPlenoGoals,
} from './results';
import {
  PLENO_POSITION,
  PRIZE_CATEGORIES,
  ROW_COUNT,
  type Bets,
  type MatchdayResults,
  type MatchResult,
  type Prize,
  type PrizeCategory,
  type Sign,
} from './types';

export interface CouponScore {
  hits: number;
  misses: number;
  pending: number;
  /** Confirmed hits → column count. Zero counts are omitted. */
  columnsByHits: Record<number, number>;
  /** Null until match 15 is decided. */
  plenoHit: boolean | null;
  bestReachableCategory: PrizeCategory | null;
  /** Before tax. Null until the amounts are published. */
  prizeCents: number | null;
  /** The first column with the most hits; null for a coupon without `columns`. */
  bestColumn: string | null;
}

export type RowOutcome = 'hit' | 'miss' | 'pending';

type HitCounts = Pick<CouponScore, 'hits' | 'columnsByHits' | 'bestColumn'>;
type ResultSigns = readonly (Sign | null)[];

export function scoreCoupon(coupon: Bets, matchday: MatchdayResults): CouponScore {
  const resultSigns = getResultSigns(matchday);
  const resultPleno = getResultPleno(matchday);
  const { hits, columnsByHits, bestColumn } = coupon.columns
    ? countColumnHits(coupon.columns, resultSigns)
    : countPickHits(coupon.picks, resultSigns);
  const pending = resultSigns.filter((sign) => sign === null).length;
  const misses = ROW_COUNT - pending - hits;
  const plenoHit = resultPleno && isSamePleno(resultPleno, coupon.pleno);
  const isDecided = pending === 0 && plenoHit !== null;

  return {
    hits,
    misses,
    pending,
    columnsByHits,
    plenoHit,
    // PRIZE_CATEGORIES holds `special`, then one category for each miss count from 0 to 4.
    bestReachableCategory:
      misses === 0 && plenoHit !== false ? 'special' : (PRIZE_CATEGORIES[misses + 1] ?? null),
    prizeCents: isDecided
      ? sumPrizeCents(countColumnsByCategory({ columnsByHits, plenoHit }), matchday.prizes)
      : null,
    bestColumn,
  };
}

/** A column with 14 hits and the Pleno counts in both `special` and `c14`. */
export function countColumnsByCategory({
  columnsByHits,
  plenoHit,
}: Pick<CouponScore, 'columnsByHits' | 'plenoHit'>): Record<PrizeCategory, number> {
  return {
    special: plenoHit ? (columnsByHits[14] ?? 0) : 0,
    c14: columnsByHits[14] ?? 0,
    c13: columnsByHits[13] ?? 0,
    c12: columnsByHits[12] ?? 0,
    c11: columnsByHits[11] ?? 0,
    c10: columnsByHits[10] ?? 0,
  };
}

/** Returns the outcome of rows 1 to 14. A coupon with `columns` follows its best column. */
export function getRowOutcomes(
  coupon: Bets,
  matchday: MatchdayResults,
  score: CouponScore,
): RowOutcome[] {
  const picks = score.bestColumn ?? coupon.picks;
  return getResultSigns(matchday).map((sign, rowIndex) => {
    if (sign === null) return 'pending';
    return hasSign(picks[rowIndex] ?? '', sign) ? 'hit' : 'miss';
  });
}

/** Returns the matchday with each match in play decided by its current score. */
export function applyLiveScores(matchday: MatchdayResults): MatchdayResults {
  return { prizes: matchday.prizes, matches: matchday.matches.map(applyLiveScore) };
}

function applyLiveScore(match: MatchResult): MatchResult {
  const { state, homeGoals, awayGoals } = match;
  const isInPlay = state === 'live' || state === 'halftime';
  if (!isInPlay || homeGoals === null || awayGoals === null) return match;

  const livePleno = { home: toPlenoGoals(homeGoals), away: toPlenoGoals(awayGoals) };
  return {
    ...match,
    resultSign: match.resultSign ?? getSignFromGoals(homeGoals, awayGoals),
    resultPleno: match.position === PLENO_POSITION ? (match.resultPleno ?? livePleno) : null,
  };
}

/**
 * Dynamic programming over the rows. `countsByDeficit[n]` is the number of columns with n hits
 * fewer than the best one. A row without a hit only multiplies every count by its sign count.
 */
function countPickHits(picks: readonly string[], resultSigns: ResultSigns): HitCounts {
  const countsByDeficit = [1];
  let multiplier = 1;
  let hits = 0;

  resultSigns.forEach((sign, rowIndex) => {
    const pick = picks[rowIndex] ?? '';
    if (sign === null || !hasSign(pick, sign)) {
      multiplier *= pick.length;
      return;
    }
    hits += 1;
    const missingSignCount = pick.length - 1;
    if (missingSignCount === 0) return;
    for (let deficit = countsByDeficit.length; deficit > 0; deficit -= 1) {
      countsByDeficit[deficit] =
        (countsByDeficit[deficit] ?? 0) + (countsByDeficit[deficit - 1] ?? 0) * missingSignCount;
    }
  });

  const columnsByHits: Record<number, number> = {};
  countsByDeficit.forEach((count, deficit) => {
    columnsByHits[hits - deficit] = count * multiplier;
  });
  return { hits, columnsByHits, bestColumn: null };
}

function countColumnHits(columns: readonly string[], resultSigns: ResultSigns): HitCounts {
  const counts: HitCounts = { hits: 0, columnsByHits: {}, bestColumn: null };
  for (const column of columns) {
    let hits = 0;
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex += 1) {
      if (column[rowIndex] === resultSigns[rowIndex]) hits += 1;
    }
    counts.columnsByHits[hits] = (counts.columnsByHits[hits] ?? 0) + 1;
    if (counts.bestColumn === null || hits > counts.hits) {
      counts.hits = hits;
      counts.bestColumn = column;
    }
  }
  return counts;
}

/** Null while no amount is published, or while a category that the coupon won has none. */
function sumPrizeCents(
  columnCounts: Record<PrizeCategory, number>,
  prizes: readonly Prize[],
): number | null {
  if (prizes.every((prize) => prize.prizePerWinnerCents === null)) return null;

  let totalCents = 0;
  for (const { category, prizePerWinnerCents } of prizes) {
    if (columnCounts[category] === 0) continue;
    if (prizePerWinnerCents === null) return null;
    totalCents += columnCounts[category] * prizePerWinnerCents;
  }
  return totalCents;
}
