import * as v from 'valibot';

import { PLENO_GOALS, PLENO_POSITION, PRIZE_CATEGORIES, SIGNS } from '@/domain/types';
import type { Matchday } from '@/shared/api/types';

const matchSchema = v.object({
  id: v.string(),
  position: v.number(),
  homeTeam: v.string(),
  awayTeam: v.string(),
  kickoff: v.nullable(v.string()),
  replacedAt: v.nullable(v.string()),
  state: v.picklist(['scheduled', 'live', 'halftime', 'finished', 'postponed', 'void']),
  homeGoals: v.nullable(v.number()),
  awayGoals: v.nullable(v.number()),
  resultSign: v.nullable(v.picklist(SIGNS)),
  resultPleno: v.nullable(
    v.object({ home: v.picklist(PLENO_GOALS), away: v.picklist(PLENO_GOALS) }),
  ),
});

const prizeSchema = v.object({
  category: v.picklist(PRIZE_CATEGORIES),
  winners: v.number(),
  prizePerWinnerCents: v.nullable(v.number()),
});

/** Checks a matchday that was read from storage or from the socket. */
export const matchdaySchema: v.GenericSchema<Matchday> = v.object({
  id: v.string(),
  season: v.string(),
  number: v.number(),
  status: v.picklist(['upcoming', 'open', 'closed', 'live', 'finished', 'scrutinised']),
  revision: v.number(),
  syncEpoch: v.string(),
  opensAt: v.nullable(v.string()),
  closesAt: v.string(),
  publishedAt: v.string(),
  jackpotCents: v.number(),
  betPriceCents: v.number(),
  matches: v.pipe(v.array(matchSchema), v.length(PLENO_POSITION)),
  prizes: v.array(prizeSchema),
});
