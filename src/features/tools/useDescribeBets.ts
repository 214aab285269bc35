import { useTranslation } from 'react-i18next';

import { identifyReduction } from '@/domain/reductions';
import type { Bets } from '@/domain/types';

/** Names the origin of a coupon's columns. The function returns null for a coupon without any. */
export function useDescribeBets(): (bets: Pick<Bets, 'picks' | 'columns'>) => string | null {
  const { t } = useTranslation('tools');
  return (bets) => {
    if (!bets.columns) return null;
    const reduction = identifyReduction(bets);
    if (!reduction) return t('bets.imported');
    return reduction.kind === 'official'
      ? t('bets.official', { number: reduction.number })
      : t('bets.guarantee', { hits: reduction.guaranteedHits });
  };
}
