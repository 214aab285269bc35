import { useDeferredValue, useMemo } from 'react';

import { calculatePrizeChances, type PrizeChances } from '@/domain/prizeChances';
import type { Bets, PlenoGoals } from '@/domain/types';
import { useProbabilities } from '@/features/insights/useInsights';
import type { Matchday } from '@/shared/api/types';

export interface PrizeChanceInput extends Pick<Bets, 'picks' | 'columns'> {
  matchday: Matchday;
  pleno: { home: PlenoGoals | null; away: PlenoGoals | null };
}

/** Null while a row is empty. The work is deferred, so that a toggle is drawn first. */
export function usePrizeChances(input: PrizeChanceInput): PrizeChances | null {
  const { matchday } = input;
  const { home, away } = input.pleno;
  const picks = useDeferredValue(input.picks);
  const columns = useDeferredValue(input.columns);
  const probabilities = useProbabilities(matchday.id);

  return useMemo(() => {
    if (picks.includes('')) return null;
    const pleno = home && away && { home, away };
    return calculatePrizeChances({ picks, columns, pleno }, matchday, probabilities);
  }, [picks, columns, home, away, matchday, probabilities]);
}
