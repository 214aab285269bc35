import { buildBets, buildPicks, buildResults } from '../../test/domain/builders';
import { calculateSeasonTotals } from './seasonTotals';

const SETTLED = buildResults('1'.repeat(14), '00', { c14: 10_000, c13: 500, c12: 100 });

function buildPlayed({ picks = buildPicks(), isBought = true, number = 1, results = SETTLED }) {
  return {
    coupon: { ...buildBets({ picks }), boughtAt: isBought ? '2026-11-20T10:00:00Z' : null },
    matchday: { ...results, number, betPriceCents: 75 },
  };
}

it('counts money on bought coupons only', () => {
  const totals = calculateSeasonTotals([
    buildPlayed({ picks: buildPicks('2', '1X') }),
    buildPlayed({ isBought: false }),
  ]);
  expect(totals).toMatchObject({ spentCents: 150, wonCents: 600, balanceCents: 450 });
});

it('counts the cost of a bought coupon that is not settled', () => {
  const totals = calculateSeasonTotals([buildPlayed({ results: buildResults('11') })]);
  expect(totals).toMatchObject({ balanceCents: -75, unsettledCount: 1 });
});

it('lists the best hits of each matchday in order', () => {
  const { hitsByMatchday } = calculateSeasonTotals([
    buildPlayed({ number: 7, picks: buildPicks('2', '2') }),
    buildPlayed({ number: 7, picks: buildPicks('2'), isBought: false }),
    buildPlayed({ number: 3 }),
  ]);
  expect(hitsByMatchday).toEqual([
    { matchdayNumber: 3, hits: 14, isBought: true },
    { matchdayNumber: 7, hits: 13, isBought: false },
  ]);
});

it('prefers a bought coupon as the best result in a tie', () => {
  const { bestResult } = calculateSeasonTotals([
    buildPlayed({ isBought: false }),
    buildPlayed({ number: 2 }),
  ]);
  expect(bestResult?.matchdayNumber).toBe(2);
});

it('has no best result while rows are undecided', () => {
  expect(
    calculateSeasonTotals([buildPlayed({ results: buildResults('11') })]).bestResult,
  ).toBeNull();
});
