import {
  createEmptyDistribution,
  type ColumnState,
  type MissDistribution,
  type VariableRow,
} from './missDistribution';
import { ROW_COUNT, SIGNS } from './types';

/** Outcome-column comparisons in one estimate: about 0.15 s without a JIT compiler. */
const MAX_COMPARISON_COUNT = 1_000_000;
const MAX_SAMPLE_COUNT = 3000;

/** The multiples of these irrational numbers, modulo 1, form a low-discrepancy sequence. */
const ROW_STEPS = [2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41, 43].map(Math.sqrt);
const COLUMN_STEP = Math.sqrt(47);

/** An outcome that is drawn near a column has the column's sign, or each other one, this often. */
const SAME_SIGN_PROBABILITY = 0.8;
const OTHER_SIGN_PROBABILITY = 0.1;

/**
 * An estimate by importance sampling. Outcomes with few misses are too rare to draw from `rows`
 * alone, so half of the samples are drawn near a column, and each is weighted by its probability
 * over the mixture's. The sequence is fixed: equal inputs give equal results.
 *
 * The entry for no misses is exact. `columns` must be distinct.
 */
export function sampleMisses(
  columns: readonly ColumnState[],
  rows: readonly VariableRow[],
): MissDistribution {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(MAX_COMPARISON_COUNT / columns.length));
  const compareOutcome = createOutcomeComparer(columns, rows.length);
  const weights = createEmptyDistribution();

  for (let sampleNumber = 1; sampleNumber <= sampleCount; sampleNumber += 1) {
    const column = columns[Math.floor(((sampleNumber * COLUMN_STEP) % 1) * columns.length)];
    const source = column && sampleNumber % 2 === 0 ? getNearbyRows(column) : rows;
    const outcome = drawOutcome(source, sampleNumber);
    const { misses, nearbyProbability } = compareOutcome(outcome);
    const probability = getOutcomeProbability(outcome, rows);
    if (misses > 0) {
      weights[misses] = (weights[misses] ?? 0) + probability / (probability + nearbyProbability);
    }
  }

  const noMissProbability = columns
    .filter(({ confirmedMisses }) => confirmedMisses === 0)
    .reduce((sum, { signIndexes }) => sum + getOutcomeProbability(signIndexes, rows), 0);
  const totalWeight = weights.reduce((sum, weight) => sum + weight) || 1;
  return weights.map((weight, misses) =>
    misses === 0 ? noMissProbability : (weight / totalWeight) * (1 - noMissProbability),
  );
}

function getNearbyRows({ signIndexes }: ColumnState): VariableRow[] {
  return signIndexes.map((signIndex) =>
    SIGNS.map((_, index) => (index === signIndex ? SAME_SIGN_PROBABILITY : OTHER_SIGN_PROBABILITY)),
  );
}

/** Returns one index into SIGNS for each row. */
function drawOutcome(rows: readonly VariableRow[], sampleNumber: number): number[] {
  return rows.map((row, index) => {
    const quantile = (sampleNumber * (ROW_STEPS[index] ?? 0)) % 1;
    if (quantile < (row[0] ?? 0)) return 0;
    return quantile < 1 - (row[2] ?? 0) ? 1 : 2;
  });
}

function getOutcomeProbability(outcome: readonly number[], rows: readonly VariableRow[]): number {
  return outcome.reduce(
    (product, signIndex, index) => product * (rows[index]?.[signIndex] ?? 0),
    1,
  );
}

/** The function gives the best column's misses, and how likely a draw near a column is to give `outcome`. */
function createOutcomeComparer(
  columns: readonly ColumnState[],
  rowCount: number,
): (outcome: readonly number[]) => { misses: number; nearbyProbability: number } {
  const packedColumns = columns.map(({ signIndexes }) => packSigns(signIndexes));
  const probabilitiesByDistance = Array.from(
    { length: rowCount + 1 },
    (_, distance) =>
      SAME_SIGN_PROBABILITY ** (rowCount - distance) * OTHER_SIGN_PROBABILITY ** distance,
  );

  return (outcome) => {
    const packedOutcome = packSigns(outcome);
    let misses = ROW_COUNT;
    let probabilitySum = 0;
    for (let index = 0; index < columns.length; index += 1) {
      const distance = countDifferentSigns(packedColumns[index] ?? 0, packedOutcome);
      probabilitySum += probabilitiesByDistance[distance] ?? 0;
      if (distance < misses) {
        misses = Math.min(misses, distance + (columns[index]?.confirmedMisses ?? 0));
      }
    }
    return { misses, nearbyProbability: probabilitySum / columns.length };
  };
}

/** Two bits a row, so 14 rows fit a 32-bit integer. */
function packSigns(signIndexes: readonly number[]): number {
  return signIndexes.reduce((packed, signIndex) => (packed << 2) | signIndex, 0);
}

/** A population count of the two-bit fields in which the arguments differ. */
function countDifferentSigns(first: number, second: number): number {
  const difference = first ^ second;
  const fields = (difference | (difference >> 1)) & 0x5555555;
  const nibbles = (fields + (fields >> 2)) & 0x3333333;
  return ((nibbles + (nibbles >> 4)) & 0xf0f0f0f) % 255;
}
