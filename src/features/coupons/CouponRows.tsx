import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPleno } from '@/domain/results';
import { useDescribeBets } from '@/features/tools/useDescribeBets';
import { Banner } from '@/shared/components/feedback/Banner';
import { RowCard } from '@/shared/components/ui/Card';

import { PickRow } from './PickRow';
import type { ScoredCouponProps } from './ScoreCard';

/** The 15 rows of Coupon detail, with the notices that explain them. */
export function CouponRows({ coupon, matchday, progress }: ScoredCouponProps): ReactElement {
  const { t } = useTranslation('coupons');
  const betsDescription = useDescribeBets()(coupon);
  const replacedPositions = matchday.matches
    .filter(
      ({ replacedAt }) =>
        replacedAt !== null && Date.parse(replacedAt) > Date.parse(coupon.updatedAt),
    )
    .map(({ position }) => position);

  return (
    <>
      {replacedPositions.length > 0 && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={t('replaced.title', {
            count: replacedPositions.length,
            positions: replacedPositions.join(', '),
          })}
          message={t('replaced.message')}
        />
      )}
      {coupon.columns && betsDescription !== null && (
        <Banner
          tone="link"
          icon="funnel-outline"
          title={betsDescription}
          message={t('bestColumn', { count: coupon.columns.length })}
        />
      )}
      <RowCard>
        {matchday.matches.map((match, index) => (
          <PickRow
            key={match.id}
            matchdayId={matchday.id}
            match={match}
            pick={progress.signs[index] ?? formatPleno(coupon.pleno)}
            state={progress.states[index] ?? 'idle'}
          />
        ))}
      </RowCard>
    </>
  );
}
