import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getExcessCents } from '@/domain/spending';
import { useMonthlySpendingCents } from '@/features/tools/useMonthlySpending';
import { Banner } from '@/shared/components/feedback/Banner';
import { useFormatters } from '@/shared/i18n/formatters';

interface SpendingLimitWarningProps {
  costCents: number;
  limitCents: number;
}

/** Renders nothing while this month's purchases plus `costCents` are within the limit. */
export function SpendingLimitWarning({
  costCents,
  limitCents,
}: SpendingLimitWarningProps): ReactElement | null {
  const { t } = useTranslation('handoff');
  const { formatMoney } = useFormatters();
  const totalCents = useMonthlySpendingCents() + costCents;
  const excessCents = getExcessCents(totalCents, limitCents);
  if (excessCents === 0) return null;

  return (
    <Banner
      tone="error"
      icon="wallet-outline"
      title={t('overLimit.title', { excess: formatMoney(excessCents) })}
      message={t('overLimit.message', {
        total: formatMoney(totalCents),
        limit: formatMoney(limitCents),
      })}
    />
  );
}
