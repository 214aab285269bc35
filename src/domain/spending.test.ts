import { getExcessCents, parseAmountCents, sumMonthlySpendingCents } from './spending';

it('sums the purchases of the current local month only', () => {
  const purchases = [
    { boughtAt: new Date(2027, 0, 1, 0, 0).toISOString(), costCents: 1 },
    { boughtAt: new Date(2026, 11, 31, 23, 59).toISOString(), costCents: 10 },
    { boughtAt: new Date(2026, 0, 15).toISOString(), costCents: 100 },
    { boughtAt: null, costCents: 1000 },
  ];
  expect(sumMonthlySpendingCents(purchases, new Date(2027, 0, 20).getTime())).toBe(1);
});

it.each([
  [2000, 2000, 0],
  [2075, 2000, 75],
  [2075, null, 0],
])('finds spending of %i above a limit of %s by %i', (spendingCents, limitCents, expectedCents) => {
  expect(getExcessCents(spendingCents, limitCents)).toBe(expectedCents);
});

it.each([
  ['20', 2000],
  ['7,5', 750],
  [' 19.99 ', 1999],
  [',75', 75],
])('reads the amount "%s" as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

it.each(['', '.', '0', '-5', '1.000', '1e3', 'ten'])('rejects the amount "%s"', (text) => {
  expect(parseAmountCents(text)).toBeNull();
});
