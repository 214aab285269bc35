import * as fc from 'fast-check';

import {
  betsArbitrary,
  PROPERTY_OPTIONS,
  resultSignsArbitrary,
} from '../../test/domain/arbitraries';
import {
  buildBets,
  buildPicks,
  buildPleno,
  buildResults,
  countHits,
} from '../../test/domain/builders';
import SCORING_CASES from '../../test/domain/scoringCases.json';
import { countBets, listColumns } from './picks';
import { applyLiveScores, getRowOutcomes, scoreCoupon } from './scoring';
import type { MatchResult } from './types';

const ALL_HOME_WINS = '1'.repeat(14);

describe('scoreCoupon', () => {
  it.each(SCORING_CASES)('scores the case "$name"', (scoringCase) => {
    const { picks, pleno, columns, resultSigns, resultPleno, prizePerWinnerCents } = scoringCase;
    const coupon = { picks, pleno: buildPleno(pleno), columns: columns ?? null };

    const score = scoreCoupon(coupon, buildResults(resultSigns, resultPleno, prizePerWinnerCents));

    const { plenoHit, bestColumn, ...figures } = score;
    expect({ ...figures, betCount: countBets(coupon) }).toEqual(scoringCase.expected);
  });

  it('agrees with expanding every column', () => {
    const property = fc.property(betsArbitrary, resultSignsArbitrary, (coupon, signs) => {
      const hitCounts = listColumns(coupon).map((column) => countHits(column, signs));
      const expectedColumnsByHits: Record<number, number> = {};
      for (const hits of hitCounts) {
        expectedColumnsByHits[hits] = (expectedColumnsByHits[hits] ?? 0) + 1;
      }

      const score = scoreCoupon(coupon, buildResults(signs));

      expect(score.columnsByHits).toEqual(expectedColumnsByHits);
      expect(score.hits).toBe(Math.max(...hitCounts));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    [null, null],
    ['10', true],
    ['1M', false],
  ])('with the Pleno result %s gives plenoHit %s', (resultPleno, expectedPlenoHit) => {
    expect(scoreCoupon(buildBets(), buildResults('', resultPleno)).plenoHit).toBe(expectedPlenoHit);
  });

  it('has no prize while only winner counts are published', () => {
    expect(scoreCoupon(buildBets(), buildResults('2'.repeat(14), '10', {})).prizeCents).toBeNull();
  });

  it('has no prize while a category that the coupon won has no amount', () => {
    const results = buildResults(ALL_HOME_WINS, '10', { c14: 500 });
    expect(scoreCoupon(buildBets(), results).prizeCents).toBeNull();
  });

  it('ignores a missing amount in a category that the coupon did not win', () => {
    const results = buildResults(ALL_HOME_WINS, '00', { c14: 500 });
    expect(scoreCoupon(buildBets(), results).prizeCents).toBe(500);
  });

  it('has no prize when a result is withdrawn after the prizes', () => {
    const results = buildResults('1'.repeat(13), '00', { c13: 500 });
    expect(scoreCoupon(buildBets(), results).prizeCents).toBeNull();
  });

  it('pays a repeated column twice', () => {
    const coupon = buildBets({ columns: [ALL_HOME_WINS, ALL_HOME_WINS] });
    expect(scoreCoupon(coupon, buildResults(ALL_HOME_WINS, '00', { c14: 500 })).prizeCents).toBe(
      1000,
    );
  });
});

describe('getRowOutcomes', () => {
  function getFirstOutcomes(coupon = buildBets(), signs = '') {
    const results = buildResults(signs);
    return getRowOutcomes(coupon, results, scoreCoupon(coupon, results)).slice(0, 3);
  }

  it('follows the picks of an ordinary coupon', () => {
    const coupon = buildBets({ picks: buildPicks('1X') });
    expect(getFirstOutcomes(coupon, 'X2')).toEqual(['hit', 'miss', 'pending']);
  });

  it('follows the best column of a coupon with columns', () => {
    const coupon = buildBets({ columns: [ALL_HOME_WINS, 'XXX11111111111'] });
    expect(getFirstOutcomes(coupon, '1XX')).toEqual(['miss', 'hit', 'hit']);
  });
});

describe('applyLiveScores', () => {
  function applyToMatch(position: number, changes: Partial<MatchResult>) {
    const results = buildResults('');
    const matches = results.matches.map((match) =>
      match.position === position ? { ...match, ...changes } : match,
    );
    return applyLiveScores({ ...results, matches }).matches[position - 1];
  }

  it('decides a match in play by its score', () => {
    expect(applyToMatch(1, { state: 'halftime', homeGoals: 0, awayGoals: 1 })?.resultSign).toBe(
      '2',
    );
  });

  it('decides the Pleno by the score of match 15', () => {
    const match = applyToMatch(15, { state: 'live', homeGoals: 3, awayGoals: 0 });
    expect(match?.resultPleno).toEqual({ home: 'M', away: '0' });
  });

  it('leaves a postponed match undecided whatever its score', () => {
    expect(
      applyToMatch(1, { state: 'postponed', homeGoals: 1, awayGoals: 0 })?.resultSign,
    ).toBeNull();
  });
});
