import { SIGNS, type CouponContent } from '@/domain/types';
import { DAY_MS } from '@/shared/time/clock';

import type { Matchday } from '../../dev/api/types';
import { buildLeagueCsv } from '../../dev/sample-data/league';
import {
  buildPublication,
  getNextSaturdayClosingTime,
  type PublicationOptions,
} from '../../dev/sample-data/publication';
import { buildFinalResult, buildPrizes } from '../../dev/sample-data/results';
import type { AdminClient } from '../../dev/stack/adminClient';

/** The signs that `finishMatches` enters. Match 15 ends 2-1. */
export const RESULT_SIGNS = '12X11X2112X1211';

/** Twelve bets: one misses row 2 only, and none hits all 14. */
export const MULTIPLE_PICKS = ['1X2', '1', 'X2', '1', '1X', ...RESULT_SIGNS.slice(5, 14)];

/** Closes on the next Saturday that is more than a day away. */
export function publishOpenMatchday(
  admin: AdminClient,
  options: Partial<PublicationOptions> = {},
): Promise<Matchday> {
  const closingTime = getNextSaturdayClosingTime(Date.now() + DAY_MS);
  return admin.publishMatchday(buildPublication({ closingTime, ...options }));
}

/** Closed at the last 13:00 UTC. For a matchday that is on sale, this closes it. */
export function publishClosedMatchday(
  admin: AdminClient,
  options: Partial<PublicationOptions> = {},
): Promise<Matchday> {
  const todayClosingTime = new Date().setUTCHours(13, 0, 0, 0);
  const closingTime = todayClosingTime - (todayClosingTime < Date.now() ? 0 : DAY_MS);
  return admin.publishMatchday(buildPublication({ closingTime, ...options }));
}

/** Finishes the first `matchCount` matches with `RESULT_SIGNS`. */
export async function finishMatches(
  admin: AdminClient,
  matchdayId: string,
  matchCount = 15,
): Promise<void> {
  for (let index = 0; index < matchCount; index += 1) {
    const sign = SIGNS.find((candidate) => candidate === RESULT_SIGNS[index]) ?? '1';
    await admin.setResult(matchdayId, index + 1, buildFinalResult(sign));
  }
}

/** Six matches finished, two live and one at half-time. */
export async function publishLiveMatchday(
  admin: AdminClient,
  options: Partial<PublicationOptions> = {},
): Promise<Matchday> {
  const { id } = await publishClosedMatchday(admin, options);
  await finishMatches(admin, id, 6);
  await admin.setResult(id, 7, { state: 'live', homeGoals: 0, awayGoals: 1 });
  await admin.setResult(id, 8, { state: 'live', homeGoals: 2, awayGoals: 2 });
  return admin.setResult(id, 9, { state: 'halftime', homeGoals: 1, awayGoals: 0 });
}

export async function publishScrutinisedMatchday(
  admin: AdminClient,
  options: Partial<PublicationOptions> = {},
): Promise<Matchday> {
  const { id } = await publishClosedMatchday(admin, options);
  await finishMatches(admin, id);
  return admin.setPrizes(id, buildPrizes());
}

/** Gives the published matchdays their insights. */
export async function importSampleLeague(admin: AdminClient): Promise<void> {
  await admin.importFile('football-data', buildLeagueCsv(await admin.listMatchdays()));
}

/** A coupon saved in time. By default it is a single that hits every row and the Pleno. */
export function buildCoupon(
  matchday: Matchday,
  overrides: Partial<CouponContent> = {},
): CouponContent {
  const { picks = [...RESULT_SIGNS.slice(0, 14)] } = overrides;
  const savedAt = new Date(Math.min(Date.now(), Date.parse(matchday.closesAt) - 1)).toISOString();
  return {
    matchdayId: matchday.id,
    name: null,
    mode: picks.some((pick) => pick.length > 1) ? 'multiple' : 'single',
    picks,
    pleno: { home: '2', away: '1' },
    columns: null,
    boughtAt: null,
    createdAt: savedAt,
    updatedAt: savedAt,
    ...overrides,
  };
}
