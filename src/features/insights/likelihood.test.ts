import { getProbabilities } from './likelihood';

test('gives 14 empty rows before the insights load', () => {
  expect(getProbabilities(undefined)).toEqual({ rows: Array(14).fill(null), pleno: null });
});

test('puts the probabilities of a match in the row of its position', () => {
  const { rows } = getProbabilities([{ position: 2, pctHome: 50, pctDraw: 30, pctAway: 20 }]);

  expect(rows.slice(0, 3)).toEqual([null, { '1': 0.5, X: 0.3, '2': 0.2 }, null]);
});

test('converts the goal percentages of match 15', () => {
  const goals = { '0': 10, '1': 20, '2': 30, M: 40 };

  const { pleno } = getProbabilities([{ position: 15, pleno: { home: goals, away: goals } }]);

  expect(pleno.away).toEqual({ '0': 0.1, '1': 0.2, '2': 0.3, M: 0.4 });
});
