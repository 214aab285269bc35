import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/components/ui/Chip';
import { useFormatters } from '@/shared/i18n/formatters';

interface CouponStatusChipProps {
  isBought: boolean;
  /** Null until the coupon is settled. */
  prizeCents: number | null;
}

export function CouponStatusChip({ isBought, prizeCents }: CouponStatusChipProps): ReactElement {
  const { t } = useTranslation('coupons');
  const { formatMoney } = useFormatters();

  if (prizeCents === null) {
    return isBought ? (
      <Chip tone="link" label={t('status.bought')} />
    ) : (
      <Chip label={t('status.saved')} />
    );
  }
  if (prizeCents === 0) return <Chip label={t('status.noPrize')} />;

  const amount = formatMoney(prizeCents);
  return isBought ? (
    <Chip tone="success" label={t('status.won', { amount })} />
  ) : (
    <Chip tone="secondary" label={t('status.wouldHaveWon', { amount })} />
  );
}
