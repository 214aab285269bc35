import { useDeferredValue, useMemo } from 'react';

import { calculatePrizeChances, type PrizeChances } from '@/domain/prizeChances';
import type { Bets, PlenoGoals } from '@/domain/types';
import { useProbabilities } from '@/features/insights/useInsights';
import type { Matchday } from '@/shared/api/types';

export interface PrizeChanceInput extends Pick<Bets, 'picks' | 'columns'> {
  matchday: Matchday;
  pleno: { home: PlenoGoals | null; away: PlenoGoals | null };
}

/** Null at first and while a row is empty: the work waits until a screen, toggle or goal is drawn. */
export function usePrizeChances(input: PrizeChanceInput): PrizeChances | null {
  const matchday = useDeferredValue<Matchday | null>(input.matchday, null);
  const { home, away } = input.pleno;
  const picks = useDeferredValue(input.picks);
  const columns = useDeferredValue(input.columns);
  const probabilities = useProbabilities(input.matchday.id);

  return useMemo(() => {
    if (!matchday || picks.includes('')) return null;
    const pleno = home && away && { home, away };
    return calculatePrizeChances({ picks, columns, pleno }, matchday, probabilities);
  }, [picks, columns, home, away, matchday, probabilities]);
}
