import { useTranslation } from 'react-i18next';

import type { Matchday } from '@/shared/api/types';
import { useFormatters } from '@/shared/i18n/formatters';
import { type StoredCoupon, useCoupons } from '@/state/coupons';

/** The coupon's name, or its number among the coupons of its matchday. */
export function useCouponTitle(coupon: StoredCoupon): string {
  const { t } = useTranslation('coupons');
  const { coupons } = useCoupons([coupon.matchdayId]);
  return (
    coupon.name ??
    t('defaultName', { number: Math.max(1, coupons.findIndex(({ id }) => id === coupon.id) + 1) })
  );
}

/** "12 bets · €9.00", or the bets alone while the matchday's price is unknown. */
export function useCostText(betCount: number, matchday: Matchday | undefined): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const betsText = t('bets', { count: betCount });
  return matchday ? `${betsText} · ${formatMoney(betCount * matchday.betPriceCents)}` : betsText;
}
