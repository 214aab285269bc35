import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { applyLiveScores, scoreCoupon } from '@/domain/scoring';
import { ROW_COUNT } from '@/domain/types';
import { useMatchdayLoadState } from '@/features/matchday/hooks';
import { isMatchInPlay } from '@/features/matchday/matchdayStatus';
import { MatchdayStatusChip } from '@/features/matchday/MatchdayStatusChip';
import { SyncChip } from '@/features/sync/SyncChip';
import { PrizeChanceSheet } from '@/features/tools/PrizeChanceSheet';
import { usePrizeChanceText } from '@/features/tools/usePrizeChanceText';
import type { Matchday } from '@/shared/api/types';
import { useUpdateTime } from '@/shared/components/feedback/LoadState';
import { Divider, HeroCard } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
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

function ChanceFigure({
  coupon,
  matchday,
}: Omit<ScoredCouponProps, 'progress'>): ReactElement | null {
  const { t } = useTranslation('editor');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const bets = { matchday, picks: coupon.picks, pleno: coupon.pleno, columns: coupon.columns };
  const chanceText = usePrizeChanceText(bets);
  if (chanceText === null) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('chance')}, ${chanceText}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 flex-1 items-end justify-end active:opacity-60"
      >
        <Text size="xs" tone="muted" className="text-right">
          {t('chance')}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="information-circle-outline" size={16} tone="muted" />
          <Text weight="bold" tone="primary">
            {chanceText}
          </Text>
        </View>
      </Pressable>
      <PrizeChanceSheet
        {...bets}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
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
        <ChanceFigure coupon={coupon} matchday={matchday} />
      </View>
    </HeroCard>
  );
}
