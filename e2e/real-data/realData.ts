import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Pleno, Prize, Sign } from '@/domain/types';

import type { AdminClient } from '../../dev/stack/adminClient';

const CONCURRENT_MATCHDAY_COUNT = 8;

export interface RealMatch {
  position: number;
  homeTeam: string;
  awayTeam: string;
  homeGoals: number | null;
  awayGoals: number | null;
  resultSign?: Sign;
  resultPleno?: Pleno;
}

/** A line of matchdays.jsonl. */
export interface RealMatchday {
  season: string;
  number: number;
  /** The day of the draw, as YYYY-MM-DD. */
  date: string;
  jackpotCents: number;
  betPriceCents: number;
  matches: RealMatch[];
  prizes: Prize[];
}

export function resolveDataPath(...segments: string[]): string {
  const directory = process.env.QUINCE_REAL_DATA_DIRECTORY;
  if (!directory) throw new Error('run these tests with npm run test:real-data -- DIRECTORY');
  return path.join(directory, ...segments);
}

/** Oldest first. */
export function readRealMatchdays(): RealMatchday[] {
  const lines = readFileSync(resolveDataPath('matchdays.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

async function publishRealMatchday(admin: AdminClient, matchday: RealMatchday): Promise<void> {
  const { season, number, date, jackpotCents, betPriceCents, matches, prizes } = matchday;
  const { id } = await admin.publishMatchday({
    season,
    number,
    closesAt: `${date}T00:00:00+01:00`,
    jackpotCents,
    betPriceCents,
    matches: matches.map(({ position, homeTeam, awayTeam }) => ({
      position,
      homeTeam,
      awayTeam,
      kickoff: null,
    })),
  });
  for (const { position, homeGoals, awayGoals, resultSign, resultPleno } of matches) {
    // With a score, the sign is left for the server to derive. One Pleno disagrees with its score.
    const fixedResult = homeGoals === null ? { resultSign, resultPleno } : { resultPleno };
    await admin.setResult(id, position, {
      state: 'finished',
      homeGoals,
      awayGoals,
      ...fixedResult,
    });
  }
  await admin.setPrizes(id, prizes);
}

/** Publishes each matchday with its results and prizes through the admin routes. */
export async function publishRealMatchdays(
  admin: AdminClient,
  matchdays = readRealMatchdays(),
): Promise<void> {
  const queue = matchdays.values();
  await Promise.all(
    Array.from({ length: CONCURRENT_MATCHDAY_COUNT }, async () => {
      for (const matchday of queue) await publishRealMatchday(admin, matchday);
    }),
  );
}
