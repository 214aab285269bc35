import { getPickProbability } from './probabilities';
import { ROW_COUNT, SIGNS, type SignProbabilities } from './types';

/** Entry n is the probability that the best column ends with n misses. */
export type MissDistribution = number[];

/** An undecided row on which a coupon's columns differ. */
export interface VariableRow {
  rowIndex: number;
  probabilities: SignProbabilities;
}

export interface ColumnState {
  /** The signs of the variable rows as indexes into SIGNS, in the order of those rows. */
  signIndexes: number[];
  confirmedMisses: number;
}

/** Outcome-column comparisons in one estimate: about 0.1 s without a JIT compiler. */
const MAX_COMPARISON_COUNT = 1_000_000;
const MAX_SAMPLE_COUNT = 5000;
/** The multiples of these irrational numbers, modulo 1, form a low-discrepancy sequence. */
const SAMPLE_STEPS = [2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41, 43].map(Math.sqrt);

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

/**
 * An estimate from a fixed sequence of outcomes, so equal inputs give equal results. Outcomes with
 * no miss are too rare to sample; they are exactly the `columns`, which must be distinct.
 */
export function sampleMisses(
  columns: readonly ColumnState[],
  rows: readonly VariableRow[],
): MissDistribution {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(MAX_COMPARISON_COUNT / columns.length));
  const packedColumns = columns.map(({ signIndexes }) => packSigns(signIndexes));
  const distribution = createEmptyDistribution();

  for (let sampleNumber = 1; sampleNumber <= sampleCount; sampleNumber += 1) {
    const outcome = packSigns(rows.map((row) => sampleSignIndex(row, sampleNumber)));
    let bestMisses = ROW_COUNT;
    for (let index = 0; index < columns.length; index += 1) {
      const misses =
        (columns[index]?.confirmedMisses ?? 0) +
        countDifferentSigns(packedColumns[index] ?? 0, outcome);
      if (misses < bestMisses) bestMisses = misses;
    }
    // A sample with no miss counts as one miss here, and the exact figure is moved out below.
    const misses = Math.max(1, bestMisses);
    distribution[misses] = (distribution[misses] ?? 0) + 1 / sampleCount;
  }

  const noMissProbability = sumNoMissProbability(columns, rows);
  distribution[0] = noMissProbability;
  distribution[1] = Math.max(0, (distribution[1] ?? 0) - noMissProbability);
  return distribution;
}

function sumNoMissProbability(
  columns: readonly ColumnState[],
  rows: readonly VariableRow[],
): number {
  const table = rows.map(({ probabilities }) => SIGNS.map((sign) => probabilities[sign]));
  return columns
    .filter(({ confirmedMisses }) => confirmedMisses === 0)
    .map(({ signIndexes }) =>
      signIndexes.reduce(
        (product, signIndex, index) => product * (table[index]?.[signIndex] ?? 0),
        1,
      ),
    )
    .reduce((sum, probability) => sum + probability, 0);
}

function createEmptyDistribution(): MissDistribution {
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
  return rows.reduce(
    (outcomes, { probabilities }) =>
      outcomes.flatMap((probability) => SIGNS.map((sign) => probability * probabilities[sign])),
    [1],
  );
}

function sampleSignIndex({ rowIndex, probabilities }: VariableRow, sampleNumber: number): number {
  const quantile = (sampleNumber * (SAMPLE_STEPS[rowIndex] ?? 0)) % 1;
  if (quantile < probabilities['1']) return 0;
  return quantile < probabilities['1'] + probabilities.X ? 1 : 2;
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
