import { getPickProbability } from './probabilities';
import { ROW_COUNT, SIGNS, type SignProbabilities } from './types';

/** Entry n is the probability that the best column ends with n misses. */
export type MissDistribution = number[];

/** The probabilities of 1, X and 2 in an undecided row on which a coupon's columns differ. */
export type VariableRow = readonly number[];

export interface ColumnState {
  /** The signs of the variable rows as indexes into SIGNS, in the order of those rows. */
  signIndexes: number[];
  confirmedMisses: number;
}

/** Adds a row on which the best column hits exactly when the result is in `pick`. */
export function addIndependentRow(
  distribution: MissDistribution,
  pick: string,
  probabilities: SignProbabilities,
): MissDistribution {
  const hitProbability = getPickProbability(pick, probabilities);
  return [...distribution, 0].map(
    (probability, misses) =>
      probability * hitProbability + (distribution[misses - 1] ?? 0) * (1 - hitProbability),
  );
}

/**
 * Exact, in time proportional to 3^rows.length: a distance transform gives every outcome of `rows`
 * the misses of its nearest column, one row at a time.
 */
export function enumerateMisses(
  columns: readonly ColumnState[],
  rows: readonly VariableRow[],
): MissDistribution {
  const missesByOutcome = new Uint8Array(SIGNS.length ** rows.length).fill(ROW_COUNT);
  for (const { signIndexes, confirmedMisses } of columns) {
    const outcome = signIndexes.reduce((index, signIndex) => index * SIGNS.length + signIndex, 0);
    missesByOutcome[outcome] = Math.min(missesByOutcome[outcome] ?? 0, confirmedMisses);
  }
  for (let stride = 1; stride < missesByOutcome.length; stride *= SIGNS.length) {
    relaxRow(missesByOutcome, stride);
  }

  const distribution = createEmptyDistribution();
  listOutcomeProbabilities(rows).forEach((probability, outcome) => {
    const misses = missesByOutcome[outcome] ?? 0;
    distribution[misses] = (distribution[misses] ?? 0) + probability;
  });
  return distribution;
}

export function createEmptyDistribution(): MissDistribution {
  return new Array<number>(ROW_COUNT + 1).fill(0);
}

/** Outcomes whose indexes are `stride` apart within a block differ in one row, so by one miss. */
function relaxRow(missesByOutcome: Uint8Array, stride: number): void {
  for (let block = 0; block < missesByOutcome.length; block += stride * SIGNS.length) {
    for (let outcome = block; outcome < block + stride; outcome += 1) {
      const home = missesByOutcome[outcome] ?? 0;
      const draw = missesByOutcome[outcome + stride] ?? 0;
      const away = missesByOutcome[outcome + 2 * stride] ?? 0;
      const limit = Math.min(home, draw, away) + 1;
      if (home > limit) missesByOutcome[outcome] = limit;
      if (draw > limit) missesByOutcome[outcome + stride] = limit;
      if (away > limit) missesByOutcome[outcome + 2 * stride] = limit;
    }
  }
}

function listOutcomeProbabilities(rows: readonly VariableRow[]): number[] {
  return rows.reduce<number[]>(
    (outcomes, row) =>
      outcomes.flatMap((probability) =>
        row.map((signProbability) => probability * signProbability),
      ),
    [1],
  );
}
