import { PRIZE_CATEGORIES, type Sign } from '@/domain/types';

import type { PrizeInput, ResultInput } from '../api/types';
import { createRandom } from './random';

const GOALS_BY_SIGN = { '1': [2, 1], X: [1, 1], '2': [0, 2] } as const;

/** A finished match whose score gives `sign`: 2-1, 1-1 or 0-2. */
export function buildFinalResult(sign: Sign): ResultInput {
  const [homeGoals, awayGoals] = GOALS_BY_SIGN[sign];
  return { state: 'finished', homeGoals, awayGoals };
}

const TYPICAL_PRIZES = {
  special: { winners: 2, prizePerWinnerCents: 61_240_850 },
  c14: { winners: 11, prizePerWinnerCents: 3_412_075 },
  c13: { winners: 284, prizePerWinnerCents: 61_930 },
  c12: { winners: 3_610, prizePerWinnerCents: 4_872 },
  c11: { winners: 24_905, prizePerWinnerCents: 706 },
  c10: { winners: 109_340, prizePerWinnerCents: 193 },
};

/** All six categories, each with winners and an amount. */
export function buildPrizes(): PrizeInput[] {
  return PRIZE_CATEGORIES.map((category) => ({ category, ...TYPICAL_PRIZES[category] }));
}

/** Every third matchday has no Pleno winner, and every fourth pays nothing for 10 hits. */
export function buildSamplePrizes(matchdayNumber: number): PrizeInput[] {
  const winnerFactor = 0.4 + 2 * createRandom(`prizes-${matchdayNumber}`)();
  return PRIZE_CATEGORIES.map((category) => {
    if (category === 'special' && matchdayNumber % 3 === 0) {
      return { category, winners: 0, prizePerWinnerCents: 0 };
    }
    const typical = TYPICAL_PRIZES[category];
    const isPaid = category !== 'c10' || matchdayNumber % 4 !== 0;
    return {
      category,
      winners: Math.ceil(typical.winners * winnerFactor),
      prizePerWinnerCents: isPaid ? Math.round(typical.prizePerWinnerCents / winnerFactor) : 0,
    };
  });
}
