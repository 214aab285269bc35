import * as fc from 'fast-check';

import { betsArbitrary, PROPERTY_OPTIONS } from '../../test/domain/arbitraries';
import { buildBets, buildPicks, buildPleno, buildShapePicks } from '../../test/domain/builders';
import { fillOperatorUrl, groupOperatorTickets } from './operatorTickets';
import { countBets } from './picks';
import { applyReduction, reducePicks } from './reductions';

const picks = buildShapePicks(4, 0);
const official = buildBets({
  picks,
  columns: applyReduction(picks, { kind: 'official', number: 1 }),
});

describe('groupOperatorTickets', () => {
  it.each([
    [1, [1]],
    [8, [8]],
    [9, [7, 2]],
    [18, [8, 8, 2]],
  ])(
    'arranges %i singles with one Pleno as tickets of %j bets',
    (singleCount, expectedBetCounts) => {
      const tickets = groupOperatorTickets(Array(singleCount).fill(buildBets()));
      expect(tickets.map(({ betCount }) => betCount)).toEqual(expectedBetCounts);
    },
  );

  it('keeps singles with different Plenos on different tickets', () => {
    expect(
      groupOperatorTickets([buildBets(), buildBets({ pleno: buildPleno('MM') })]),
    ).toHaveLength(2);
  });

  it('marks a multiple as its picks', () => {
    expect(groupOperatorTickets([buildBets({ picks })])).toMatchObject([
      { kind: 'multiple', picks },
    ]);
  });

  it('marks an official reduction as its picks and number', () => {
    expect(groupOperatorTickets([official])).toMatchObject([
      { kind: 'official', picks, reductionNumber: 1 },
    ]);
  });

  it('marks any other reduction as its columns', () => {
    const columns = reducePicks(picks, 12);
    expect(groupOperatorTickets([buildBets({ picks, columns })])).toMatchObject([
      { kind: 'simple', columns },
    ]);
  });

  it('neither adds nor drops a bet', () => {
    const property = fc.property(fc.array(betsArbitrary, { maxLength: 5 }), (coupons) => {
      const ticketBetCount = groupOperatorTickets(coupons).reduce(
        (sum, { betCount }) => sum + betCount,
        0,
      );
      expect(ticketBetCount).toBe(coupons.reduce((sum, coupon) => sum + countBets(coupon), 0));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('fillOperatorUrl', () => {
  const template = 'https://example.com/?j={matchday}&s={signs}&p={pleno}';

  it('fills the matchday, signs and Pleno', () => {
    const [ticket] = groupOperatorTickets([buildBets({ picks: buildPicks('1X') })]);
    expect(fillOperatorUrl(template, ticket!, 23)).toBe(
      `https://example.com/?j=23&s=1X${'%2C1'.repeat(13)}&p=1-0`,
    );
  });

  it('fills the number of an official reduction', () => {
    const [ticket] = groupOperatorTickets([official]);
    expect(fillOperatorUrl('https://example.com/?r={reduction}', ticket!, 23)).toBe(
      'https://example.com/?r=1',
    );
  });

  it('refuses an official reduction when the template cannot name it', () => {
    const [ticket] = groupOperatorTickets([official]);
    expect(fillOperatorUrl(template, ticket!, 23)).toBeNull();
  });
});
