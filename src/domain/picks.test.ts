import { buildPicks, buildShapePicks } from '../../test/domain/builders';
import {
  calculateCostCents,
  countBets,
  derivePicks,
  deriveMode,
  expandColumns,
  fillRandomPicks,
  toggleSign,
} from './picks';

describe('toggleSign', () => {
  it('replaces the sign in single mode', () => {
    expect(toggleSign('1', '2', 'single')).toBe('2');
  });

  it('adds a sign in the order 1, X, 2 in multiple mode', () => {
    expect(toggleSign('12', 'X', 'multiple')).toBe('1X2');
  });

  it('empties the row when its only sign is toggled', () => {
    expect(toggleSign('X', 'X', 'single')).toBe('');
  });
});

describe('countBets', () => {
  it('multiplies by 2 for a double and by 3 for a triple', () => {
    expect(countBets({ picks: buildShapePicks(1, 2), columns: null })).toBe(12);
  });

  it('counts an empty row as one sign', () => {
    expect(countBets({ picks: buildPicks('', '1X'), columns: null })).toBe(2);
  });

  it('counts the columns of a coupon that has them', () => {
    expect(countBets({ picks: buildShapePicks(3, 0), columns: ['1'.repeat(14)] })).toBe(1);
  });
});

describe('deriveMode', () => {
  it('is single without a double or triple', () => {
    expect(deriveMode({ picks: buildPicks(), columns: null })).toBe('single');
  });

  it('is multiple with a double', () => {
    expect(deriveMode({ picks: buildPicks('1X'), columns: null })).toBe('multiple');
  });

  it('is multiple with a repeated column', () => {
    const column = '1'.repeat(14);
    expect(deriveMode({ picks: buildPicks(), columns: [column, column] })).toBe('multiple');
  });
});

it('prices each bet at the bet price', () => {
  expect(calculateCostCents({ picks: buildShapePicks(1, 2), columns: null }, 75)).toBe(900);
});

it('fills only the empty rows at random', () => {
  expect(fillRandomPicks(['1X', '', '1'], () => 0.99)).toEqual(['1X', '2', '1']);
});

it('expands picks with the last row changing fastest', () => {
  expect(expandColumns(['1X', '2', 'X2'])).toEqual(['12X', '122', 'X2X', 'X22']);
});

it('derives the picks that cover a list of columns', () => {
  expect(derivePicks(['21111111111111', '1X111111111111'])).toEqual(buildPicks('12', '1X'));
});
