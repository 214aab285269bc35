import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/formatters';

/** 12 bets · €9.00 */
export function useFormatBetTotal(): (betCount: number, betPriceCents: number) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (betCount, betPriceCents) =>
    `${t('bets', { count: betCount })} · ${formatMoney(betCount * betPriceCents)}`;
}
