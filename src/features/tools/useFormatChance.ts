import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/formatters';

/** Sums of probabilities reach 1 only to within rounding error. */
const CERTAINTY_THRESHOLD = 1 - 1e-9;

/** 34%, 4.5%, or 1 in 2,187 below 1%. Only a certain outcome is shown as 100%. */
export function useFormatChance(): (probability: number, isEstimate?: boolean) => string {
  const { t } = useTranslation('tools');
  const { formatNumber } = useFormatters();

  function formatProbability(probability: number, isEstimate: boolean): string {
    if (probability > 0 && probability < 0.01) {
      const outcomeCount = isEstimate ? Number((1 / probability).toPrecision(2)) : 1 / probability;
      return t('chance.oneIn', { value: formatNumber(outcomeCount) });
    }
    const percentage = probability > CERTAINTY_THRESHOLD ? 100 : Math.min(99, probability * 100);
    return t('chance.percentage', { value: formatNumber(percentage, percentage < 10 ? 1 : 0) });
  }

  return (probability, isEstimate = false) =>
    `${isEstimate ? '≈ ' : ''}${formatProbability(probability, isEstimate)}`;
}
