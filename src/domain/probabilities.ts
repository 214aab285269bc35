import { listSigns } from './picks';
import type { PlenoGoals, SignProbabilities } from './types';

/** One entry a row; null, or no entry, for a row without percentages. */
export type RowProbabilities = readonly (SignProbabilities | null)[];

/** The probability of each goal count of one team; the four sum to 1. */
export type GoalProbabilities = Record<PlenoGoals, number>;

export interface MatchdayProbabilities {
  rows: RowProbabilities;
  pleno: { home: GoalProbabilities; away: GoalProbabilities } | null;
}

const EQUAL_THIRDS: SignProbabilities = { '1': 1 / 3, X: 1 / 3, '2': 1 / 3 };

export function getSignProbabilities(
  probabilities: RowProbabilities,
  rowIndex: number,
): SignProbabilities {
  return probabilities[rowIndex] ?? EQUAL_THIRDS;
}

export function getPickProbability(pick: string, probabilities: SignProbabilities): number {
  return listSigns(pick).reduce((sum, sign) => sum + probabilities[sign], 0);
}
