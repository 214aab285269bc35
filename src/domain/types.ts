export const SIGNS = ['1', 'X', '2'] as const;
export type Sign = (typeof SIGNS)[number];

/** `M` stands for three goals or more. */
export const PLENO_GOALS = ['0', '1', '2', 'M'] as const;
export type PlenoGoals = (typeof PLENO_GOALS)[number];

/** Ordered from the highest category to the lowest. */
export const PRIZE_CATEGORIES = ['special', 'c14', 'c13', 'c12', 'c11', 'c10'] as const;
export type PrizeCategory = (typeof PRIZE_CATEGORIES)[number];

/** Rows 1 to 14 take signs; match 15 takes the Pleno. */
export const ROW_COUNT = 14;
export const PLENO_POSITION = 15;
export const MIN_PRIZE_HITS = 10;
export const MAX_BET_COUNT = 5000;
export const MAX_NAME_LENGTH = 60;

export interface Pleno {
  home: PlenoGoals;
  away: PlenoGoals;
}

export type CouponMode = 'single' | 'multiple';

/** The part of a coupon that is priced and scored. */
export interface Bets {
  /** One entry a row, with its signs in the order 1, X, 2: `'1'`, `'X2'`, `'1X2'`. */
  picks: string[];
  pleno: Pleno;
  /** The 14-sign columns of a reduced or imported coupon; null plays every combination of `picks`. */
  columns: string[] | null;
}

/** A coupon as the phone stores it and the server receives it. Times are RFC 3339. */
export interface CouponContent extends Bets {
  matchdayId: string;
  name: string | null;
  mode: CouponMode;
  boughtAt: string | null;
  createdAt: string;
  /** The time of the last edit in the editor. */
  updatedAt: string;
}

export type MatchState = 'scheduled' | 'live' | 'halftime' | 'finished' | 'postponed' | 'void';

export interface MatchResult {
  position: number;
  state: MatchState;
  homeGoals: number | null;
  awayGoals: number | null;
  resultSign: Sign | null;
  /** Set at position 15 only. */
  resultPleno: Pleno | null;
}

export interface Prize {
  category: PrizeCategory;
  winners: number;
  /** Null until the amount is published. */
  prizePerWinnerCents: number | null;
}

/** The part of a matchday that scoring reads. `matches` is ordered by position. */
export interface MatchdayResults {
  matches: readonly MatchResult[];
  prizes: readonly Prize[];
}

/** The probability of each sign of one row; the three sum to 1. */
export type SignProbabilities = Record<Sign, number>;
