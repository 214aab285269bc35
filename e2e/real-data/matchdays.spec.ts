import { getMatchdayId } from '../../dev/api/types';
import { expect, test } from '../support/fixtures';
import { publishRealMatchdays, readRealMatchdays } from './realData';

const dropMensSuffix = (team: string) => team.replace(/ \(m\)$/, '');

test('reads back the teams, results, jackpots and prizes of all 612 matchdays', async ({
  admin,
}) => {
  const realMatchdays = readRealMatchdays();

  await publishRealMatchdays(admin);

  const storedById = new Map((await admin.listMatchdays()).map((stored) => [stored.id, stored]));
  expect(storedById.size).toBe(612);
  for (const real of realMatchdays) {
    expect(storedById.get(getMatchdayId(real))).toMatchObject({
      status: 'scrutinised',
      jackpotCents: real.jackpotCents,
      betPriceCents: real.betPriceCents,
      prizes: real.prizes,
      matches: real.matches.map((match) => ({
        ...match,
        homeTeam: dropMensSuffix(match.homeTeam),
        awayTeam: dropMensSuffix(match.awayTeam),
      })),
    });
  }
});
