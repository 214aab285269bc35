import { getResultSigns } from '@/domain/results';

import { useFormatChance } from './useFormatChance';
import { type PrizeChanceInput, usePrizeChances } from './usePrizeChances';

/** The chance of 10 hits or more. Null while a row is empty, and once all 14 are decided. */
export function usePrizeChanceText(input: PrizeChanceInput): string | null {
  const chances = usePrizeChances(input);
  const formatChance = useFormatChance();
  if (!chances || !getResultSigns(input.matchday).includes(null)) return null;
  return formatChance(chances.byCategory.c10, chances.isEstimate);
}
