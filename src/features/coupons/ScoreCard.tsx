import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyLiveScores, scoreCoupon } from '@/domain/scoring';
import { ROW_COUNT } from '@/domain/types';
import { useMatchdayLoadState } from '@/features/matchday/hooks';
import { isMatchInPlay } from '@/features/matchday/matchdayStatus';
import { MatchdayStatusChip } from '@/features/matchday/MatchdayStatusChip';
import { SyncChip } from '@/features/sync/SyncChip';
import { PrizeChanceButton } from '@/features/tools/PrizeChanceButton';
import type { Matchday } from '@/shared/api/types';
import { useUpdateTime } from '@/shared/components/feedback/LoadState';
import { Divider, HeroCard } from '@/shared/components/ui/Card';
import { SignStrip } from '@/shared/components/ui/SignStrip';
import { Text } from '@/shared/components/ui/Text';
import type { StoredCoupon } from '@/state/coupons';

import type { CouponProgress } from './couponProgress';
import { ScoreCounts } from './ScoreCounts';

export interface ScoredCouponProps {
  coupon: StoredCoupon;
  matchday: Matchday;
  progress: CouponProgress;
}

export function ScoreCard({ coupon, matchday, progress }: ScoredCouponProps): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const updateTime = useUpdateTime(useMatchdayLoadState(matchday.id).dataUpdatedAt);
  const { score, signs, states } = progress;
  const category = score.bestReachableCategory;
  const isDecided = score.pending === 0 && score.plenoHit !== null;
  const hasRowInPlay = matchday.matches.slice(0, ROW_COUNT).some(isMatchInPlay);

  return (
    <HeroCard isHighlighted={!isDecided} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <MatchdayStatusChip matchday={matchday} />
        <SyncChip coupon={coupon} />
        <Text size="xs" tone="muted" className="grow text-right">
          {t('updated', { time: updateTime })}
        </Text>
      </View>
      <ScoreCounts {...score} />
      <SignStrip signs={signs} states={states} />
      {hasRowInPlay && (
        <Text size="sm" weight="medium" tone="primary" className="text-center">
          {t('ifEndedNow', { count: scoreCoupon(coupon, applyLiveScores(matchday)).hits })}
        </Text>
      )}
      <Divider />
      <View className="-mt-1 flex-row items-end gap-3">
        <View accessible className="min-h-11 flex-1 justify-end">
          <Text size="xs" tone="muted">
            {isDecided ? t('bestReached') : t('bestReachable')}
          </Text>
          <Text weight="bold">
            {category ? t(`common:categories.${category}`) : t('noCategory')}
          </Text>
        </View>
        <PrizeChanceButton
          matchday={matchday}
          picks={coupon.picks}
          pleno={coupon.pleno}
          columns={coupon.columns}
          className="flex-1 items-end justify-end"
        />
      </View>
    </HeroCard>
  );
}
