import * as fc from 'fast-check';

import { countCombinations, derivePicks } from '@/domain/picks';
import { applyReduction, listReductions } from '@/domain/reductions';
import { PLENO_GOALS, ROW_COUNT, SIGNS, type Bets } from '@/domain/types';

export const PROPERTY_OPTIONS = { seed: 15, numRuns: 100 };

const ALL_ROWS = { minLength: ROW_COUNT, maxLength: ROW_COUNT };

export const columnArbitrary = fc.string({ unit: fc.constantFrom(...SIGNS), ...ALL_ROWS });

/** `-` is an undecided row. */
export const resultSignsArbitrary = fc.string({
  unit: fc.constantFrom(...SIGNS, '-'),
  ...ALL_ROWS,
});

export const plenoArbitrary = fc.record(
  { home: fc.constantFrom(...PLENO_GOALS), away: fc.constantFrom(...PLENO_GOALS) },
  { noNullPrototype: true },
);

export const picksArbitrary = fc
  .array(fc.constantFrom(...SIGNS, ...SIGNS, '1X', '12', 'X2', '1X2'), ALL_ROWS)
  .filter((picks) => countCombinations(picks) <= 1000);

/** Whole percentages, zero included, as the server sends them. */
export const probabilitiesArbitrary = fc.array(
  fc.tuple(fc.nat(100), fc.nat(100)).map((bounds) => {
    const low = Math.min(...bounds);
    const high = Math.max(...bounds);
    return { '1': low / 100, X: (high - low) / 100, '2': (100 - high) / 100 };
  }),
  ALL_ROWS,
);

/** Ordinary, reduced and imported coupons. */
export const betsArbitrary: fc.Arbitrary<Bets> = fc.oneof(
  fc
    .tuple(picksArbitrary, plenoArbitrary)
    .map(([picks, pleno]) => ({ picks, pleno, columns: null })),
  fc.tuple(picksArbitrary, plenoArbitrary, fc.nat(3)).map(([picks, pleno, reductionIndex]) => {
    const reduction = listReductions(picks)[reductionIndex];
    return { picks, pleno, columns: reduction ? applyReduction(picks, reduction) : null };
  }),
  fc
    .tuple(fc.array(columnArbitrary, { minLength: 1, maxLength: 30 }), plenoArbitrary)
    .map(([columns, pleno]) => ({ picks: derivePicks(columns), pleno, columns })),
);
