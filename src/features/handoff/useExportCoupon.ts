import { formatBetLines } from '@/domain/betLines';
import type { Bets } from '@/domain/types';

import { useShareText } from './useShareText';

/** Opens the share sheet with the coupon as a bet file. */
export function useExportCoupon(): (coupon: Bets) => Promise<void> {
  const shareText = useShareText();
  return (coupon) => shareText(formatBetLines(coupon));
}
