import { DAY_MS, MINUTE_MS } from '@/shared/time/clock';

import type { Matchday, MatchdayAdmin, Publication } from '../api/types';
import { buildFixtures } from './fixtures';
import { buildPublication, getNextSaturdayClosingTime, getSeason } from './publication';
import { buildSamplePrizes } from './results';
import { hasEnded, MATCH_MINUTES, simulateMatch } from './simulation';

const FIRST_NUMBER = 13;
const PAST_MATCHDAY_COUNT = 10;
const WEEK_MS = 7 * DAY_MS;
const JACKPOTS_CENTS = [240_000_000, 0, 75_000_000, 0, 410_000_000, 130_000_000];

/** The matchday in play has consecutive rounds of one match length; it starts in round 2. */
const ROUND_BY_MATCH = [0, 1, 1, 1, 2, 2, 2, 3, 3, 2, 3, 4, 4, 4, 5];
const STARTING_ROUND = 2;

type MatchdayKey = Pick<Matchday, 'season' | 'number'>;

function buildSamplePublication(
  { season, number }: MatchdayKey,
  closingTime: number,
  kickoffOffsets?: number[],
): Publication {
  const jackpotCents = JACKPOTS_CENTS[number % JACKPOTS_CENTS.length] ?? 0;
  return buildPublication({ season, number, closingTime, kickoffOffsets, jackpotCents });
}

function buildPublicationInPlay(key: MatchdayKey, time: number): Publication {
  const roundMs = MATCH_MINUTES * MINUTE_MS;
  const closingTime = (Math.floor(time / roundMs) - STARTING_ROUND) * roundMs;
  const kickoffOffsets = ROUND_BY_MATCH.map((round) => round * MATCH_MINUTES);
  return buildSamplePublication(key, closingTime, kickoffOffsets);
}

/** Matchdays that a developer published or imported have other teams, and are left alone. */
function isSample({ number, matches }: Matchday): boolean {
  return buildFixtures(number).every(
    ({ homeTeam }, index) => matches[index]?.homeTeam === homeTeam,
  );
}

export async function listSamples(admin: MatchdayAdmin): Promise<Matchday[]> {
  return (await admin.listMatchdays()).filter(isSample);
}

/** The sample matchdays that have closed and have no prizes yet. */
export async function listSamplesInPlay(admin: MatchdayAdmin): Promise<Matchday[]> {
  const samples = await listSamples(admin);
  return samples.filter(({ status }) => ['closed', 'live', 'finished'].includes(status));
}

async function getNextKey(admin: MatchdayAdmin, time: number): Promise<MatchdayKey> {
  const season = getSeason(time);
  const numbers = (await admin.listMatchdays())
    .filter((matchday) => matchday.season === season)
    .map((matchday) => matchday.number);
  return { season, number: Math.max(FIRST_NUMBER - 1, ...numbers) + 1 };
}

/** Enters the scores that `matchday` has at `time`. */
export async function enterScores(
  admin: MatchdayAdmin,
  matchday: Matchday,
  time: number,
): Promise<void> {
  for (const match of matchday.matches) {
    await admin.setResult(matchday.id, match.position, simulateMatch(matchday, match, time));
  }
}

/** Enters the final results and the prizes of each sample matchday that has ended by `time`. */
export async function settleSamples(admin: MatchdayAdmin, time: number): Promise<void> {
  for (const matchday of await listSamplesInPlay(admin)) {
    if (!hasEnded(matchday, time)) continue;
    await enterScores(admin, matchday, time);
    await admin.setPrizes(matchday.id, buildSamplePrizes(matchday.number));
  }
}

/**
 * Leaves past matchdays with prizes, one in play and one on sale, whatever an earlier run left.
 * With none in play, the one on sale kicks off, so that the coupons saved for it can be followed.
 */
export async function publishSamples(admin: MatchdayAdmin, time: number): Promise<void> {
  const nextClosingTime = getNextSaturdayClosingTime(time + DAY_MS);
  if ((await listSamples(admin)).length === 0) {
    const lastClosingTime = getNextSaturdayClosingTime(time - 2 * DAY_MS - WEEK_MS);
    for (let weeksAgo = PAST_MATCHDAY_COUNT - 1; weeksAgo >= 0; weeksAgo -= 1) {
      const key = await getNextKey(admin, time);
      await admin.publishMatchday(
        buildSamplePublication(key, lastClosingTime - weeksAgo * WEEK_MS),
      );
    }
  }
  await settleSamples(admin, time);

  const findOnSale = async (): Promise<Matchday | undefined> =>
    (await listSamples(admin)).find(({ status }) => status === 'open');
  if ((await listSamplesInPlay(admin)).length === 0) {
    const key = (await findOnSale()) ?? (await getNextKey(admin, time));
    await admin.publishMatchday(buildPublicationInPlay(key, time));
  }
  if (!(await findOnSale())) {
    const key = await getNextKey(admin, time);
    await admin.publishMatchday(buildSamplePublication(key, nextClosingTime));
  }
}

/** Ends the matchday in play early, so that the one on sale kicks off at `time`. */
export async function kickOffSampleOnSale(admin: MatchdayAdmin, time: number): Promise<void> {
  await settleSamples(admin, Infinity);
  await publishSamples(admin, time);
}
