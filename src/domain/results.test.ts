import { getSignFromGoals, toPlenoGoals } from './results';

it.each([
  [2, 1, '1'],
  [0, 0, 'X'],
  [3, 4, '2'],
])('gives the score %i-%i the sign %s', (homeGoals, awayGoals, expectedSign) => {
  expect(getSignFromGoals(homeGoals, awayGoals)).toBe(expectedSign);
});

it('maps three goals or more to M', () => {
  expect([0, 1, 2, 3, 9].map(toPlenoGoals)).toEqual(['0', '1', '2', 'M', 'M']);
});
