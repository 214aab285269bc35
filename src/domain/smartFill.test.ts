import * as fc from 'fast-check';

import { probabilitiesArbitrary, PROPERTY_OPTIONS } from '../../test/domain/arbitraries';
import { buildPicks } from '../../test/domain/builders';
import { countCombinations } from './picks';
import { fillSmartPicks } from './smartFill';
import type { Sign, SignProbabilities } from './types';

const EVERY_PICK = ['1', 'X', '2', '1X', '12', 'X2', '1X2'];
const EMPTY_PICKS = Array(14).fill('');

function buildBudget(betCount: number) {
  return { budgetCents: betCount * 75, betPriceCents: 75 };
}

function getAllHitProbability(picks: string[], probabilities: SignProbabilities[]) {
  return picks.reduce(
    (product, pick, row) =>
      product * [...pick].reduce((sum, sign) => sum + probabilities[row]![sign as Sign], 0),
    1,
  );
}

it('equals the best of every possible fill of four rows', () => {
  const fills = [0, 1, 2, 3].reduce<string[][]>(
    (prefixes) => prefixes.flatMap((prefix) => EVERY_PICK.map((pick) => [...prefix, pick])),
    [[]],
  );
  const betCountArbitrary = fc.integer({ min: 1, max: 90 });
  const property = fc.property(probabilitiesArbitrary, betCountArbitrary, (rows, maxBetCount) => {
    const expectedProbability = Math.max(
      ...fills
        .filter((fill) => countCombinations(fill) <= maxBetCount)
        .map((fill) => getAllHitProbability(fill, rows)),
    );

    const picks = fillSmartPicks(buildPicks('', '', '', ''), rows, buildBudget(maxBetCount))!;

    expect(countCombinations(picks)).toBeLessThanOrEqual(maxBetCount);
    expect(getAllHitProbability(picks.slice(0, 4), rows)).toBeCloseTo(expectedProbability, 10);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
});

it("keeps the player's picks", () => {
  const picks = fillSmartPicks(['2', 'X2', ...EMPTY_PICKS.slice(2)], [], buildBudget(100));
  expect(picks?.slice(0, 2)).toEqual(['2', 'X2']);
});

it("charges the player's doubles to the budget", () => {
  expect(fillSmartPicks(buildPicks('X2', ''), [], buildBudget(3))).toEqual(buildPicks('X2', '1'));
});

it('stays within the bet limit whatever the budget', () => {
  expect(countCombinations(fillSmartPicks(EMPTY_PICKS, [], buildBudget(1_000_000))!)).toBe(4608);
});

it('does not pay for a sign that cannot occur', () => {
  const rows = [{ '1': 0, X: 0.4, '2': 0.6 }];
  expect(fillSmartPicks(buildPicks(''), rows, buildBudget(3))?.[0]).toBe('X2');
});

it('returns null when the existing picks exceed the budget', () => {
  expect(fillSmartPicks(buildPicks('1X2', ''), [], buildBudget(2))).toBeNull();
});
