import * as fc from 'fast-check';

import {
  betsArbitrary,
  probabilitiesArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/domain/arbitraries';
import {
  buildBets,
  buildPicks,
  buildResults,
  buildShapePicks,
  countHits,
} from '../../test/domain/builders';
import { expandColumns, listColumns } from './picks';
import { calculatePrizeChances } from './prizeChances';
import { reducePicks } from './reductions';
import type { Bets, Sign, SignProbabilities } from './types';

const HITS_BY_CATEGORY = [
  ['c14', 14],
  ['c13', 13],
  ['c12', 12],
  ['c11', 11],
  ['c10', 10],
] as const;
const HOME_FAVOURITES = { rows: Array(14).fill({ '1': 0.5, X: 0.3, '2': 0.2 }), pleno: null };
const NO_PERCENTAGES = { rows: [], pleno: null };

/** Scores every column against every outcome of the undecided rows. */
function listOutcomes(coupon: Bets, signs: string, probabilities: SignProbabilities[]) {
  const columns = listColumns(coupon);
  return expandColumns([...signs].map((sign) => (sign === '-' ? '1X2' : sign))).map((outcome) => ({
    hits: Math.max(...columns.map((column) => countHits(column, outcome))),
    probability: [...outcome].reduce(
      (product, sign, row) =>
        product * (signs[row] === '-' ? probabilities[row]![sign as Sign] : 1),
      1,
    ),
  }));
}

it('agrees with scoring every outcome of the undecided rows', () => {
  const property = fc.property(
    betsArbitrary,
    probabilitiesArbitrary,
    fc.string({ unit: fc.constantFrom('1', 'X', '2'), minLength: 2, maxLength: 2 }),
    (coupon, probabilities, firstSigns) => {
      // The other results follow one column, so that the categories stay reachable.
      const signs = `${firstSigns}----${listColumns(coupon)[0]!.slice(6)}`;
      const outcomes = listOutcomes(coupon, signs, probabilities);

      const { byCategory } = calculatePrizeChances(coupon, buildResults(signs), {
        rows: probabilities,
        pleno: null,
      });

      for (const [category, minHits] of HITS_BY_CATEGORY) {
        const expected = outcomes.reduce(
          (sum, { hits, probability }) => sum + (hits >= minHits ? probability : 0),
          0,
        );
        expect(byCategory[category]).toBeCloseTo(expected, 10);
      }
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});

it('makes a guarantee certain when the picks cover every result', () => {
  const picks = buildShapePicks(8, 0);
  const coupon = buildBets({ picks, columns: reducePicks(picks, 12) });

  const chances = calculatePrizeChances(coupon, buildResults('--------111111'), HOME_FAVOURITES);

  expect(chances.isEstimate).toBe(false);
  expect(chances.byCategory.c12).toBeCloseTo(1, 10);
});

describe('with columns that differ in more than nine undecided rows', () => {
  const picks = buildShapePicks(0, 10);
  const exact = calculatePrizeChances(buildBets({ picks }), buildResults(''), HOME_FAVOURITES);
  const coupon = buildBets({ columns: expandColumns(picks) });
  const estimate = calculatePrizeChances(coupon, buildResults(''), HOME_FAVOURITES);

  it('marks the result as an estimate', () => {
    expect(estimate.isEstimate).toBe(true);
  });

  it('keeps the chance of 14 hits exact', () => {
    expect(estimate.byCategory.c14).toBeCloseTo(exact.byCategory.c14, 10);
  });

  it.each(HITS_BY_CATEGORY)('estimates %s within two percentage points', (category) => {
    expect(Math.abs(estimate.byCategory[category] - exact.byCategory[category])).toBeLessThan(0.02);
  });
});

it('counts a repeated column once', () => {
  const coupon = buildBets({ columns: ['1'.repeat(14), '1'.repeat(14)] });
  const { byCategory } = calculatePrizeChances(coupon, buildResults(''), HOME_FAVOURITES);
  expect(byCategory.c14).toBeCloseTo(0.5 ** 14, 12);
});

it('uses equal thirds for an undecided row without percentages', () => {
  const coupon = buildBets({ picks: buildPicks('1X') });

  const chances = calculatePrizeChances(coupon, buildResults(`-${'1'.repeat(13)}`), NO_PERCENTAGES);

  expect(chances.byCategory.c14).toBeCloseTo(2 / 3);
  expect(chances.equalThirdsRowCount).toBe(1);
});

it.each([
  [null, 1 / 16],
  ['10', 1],
  ['00', 0],
])(
  'with 14 hits and the Pleno result %s gives the special prize a chance of %d',
  (pleno, expected) => {
    const chances = calculatePrizeChances(
      buildBets(),
      buildResults('1'.repeat(14), pleno),
      NO_PERCENTAGES,
    );
    expect(chances.byCategory.special).toBe(expected);
  },
);

it("multiplies the two teams' goal percentages for an undecided Pleno", () => {
  const goals = { '0': 0.2, '1': 0.4, '2': 0.3, M: 0.1 };
  const probabilities = { rows: [], pleno: { home: goals, away: goals } };
  const chances = calculatePrizeChances(buildBets(), buildResults('1'.repeat(14)), probabilities);
  expect(chances.byCategory.special).toBeCloseTo(0.4 * 0.2);
});

it.each(HITS_BY_CATEGORY)('estimates a small chance of %s to within a fifth', (category) => {
  // No outcome is within four misses of both columns, so their chances add up.
  const columns = ['1'.repeat(14), '2'.repeat(14)];
  const getChance = (coupon: Bets) =>
    calculatePrizeChances(coupon, buildResults(''), HOME_FAVOURITES).byCategory[category];
  const expected = columns.reduce(
    (sum, column) => sum + getChance(buildBets({ picks: [...column] })),
    0,
  );

  expect(Math.abs(getChance(buildBets({ columns })) / expected - 1)).toBeLessThan(0.2);
});
