import { countCombinations, listSigns } from './picks';
import { getPickProbability, getSignProbabilities, type RowProbabilities } from './probabilities';
import { MAX_BET_COUNT, SIGNS, type SignProbabilities } from './types';

interface Candidate {
  picks: string[];
  /** The probability that every filled row hits. */
  probability: number;
}

/** A costlier candidate must beat a cheaper one by more than rounding error. */
const RELATIVE_TOLERANCE = 1e-12;

/**
 * Keeps the rows that have picks and fills the others so that 14 hits is as likely as possible
 * within the budget and the bet limit. Null if the existing picks already exceed either.
 *
 * Dynamic programming over the rows: only the best candidate for each bet count can be optimal.
 */
export function fillSmartPicks(
  picks: readonly string[],
  probabilities: RowProbabilities,
  budget: { budgetCents: number; betPriceCents: number },
): string[] | null {
  const maxBetCount = Math.min(
    MAX_BET_COUNT,
    Math.floor(budget.budgetCents / budget.betPriceCents),
  );
  const initialBetCount = countCombinations(picks);
  if (initialBetCount > maxBetCount) return null;

  let candidates = new Map([[initialBetCount, { picks: [...picks], probability: 1 }]]);
  picks.forEach((pick, rowIndex) => {
    if (pick !== '') return;
    const row = getSignProbabilities(probabilities, rowIndex);
    candidates = extendCandidates(candidates, rowIndex, row, maxBetCount);
  });

  return [...candidates]
    .sort(([firstBetCount], [secondBetCount]) => firstBetCount - secondBetCount)
    .map(([, candidate]) => candidate)
    .reduce((best, candidate) => (isMoreLikely(candidate.probability, best) ? candidate : best))
    .picks;
}

function extendCandidates(
  candidates: ReadonlyMap<number, Candidate>,
  rowIndex: number,
  row: SignProbabilities,
  maxBetCount: number,
): Map<number, Candidate> {
  const extended = new Map<number, Candidate>();
  for (const pick of listLikeliestPicks(row)) {
    const pickProbability = getPickProbability(pick, row);
    for (const [previousBetCount, candidate] of candidates) {
      const betCount = previousBetCount * pick.length;
      const probability = candidate.probability * pickProbability;
      if (betCount > maxBetCount || !isMoreLikely(probability, extended.get(betCount))) continue;
      const picks = [...candidate.picks];
      picks[rowIndex] = pick;
      extended.set(betCount, { picks, probability });
    }
  }
  return extended;
}

/** Returns the likeliest single, the likeliest double and the triple. */
function listLikeliestPicks(row: SignProbabilities): string[] {
  const rankedSigns = [...SIGNS].sort((first, second) => row[second] - row[first]).join('');
  return [1, 2, 3].map((signCount) => listSigns(rankedSigns.slice(0, signCount)).join(''));
}

function isMoreLikely(probability: number, candidate: Candidate | undefined): boolean {
  return !candidate || probability > candidate.probability * (1 + RELATIVE_TOLERANCE);
}
