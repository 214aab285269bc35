import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { countBets } from '@/domain/picks';
import { ROW_COUNT } from '@/domain/types';
import { useMatchday } from '@/features/matchday/hooks';
import { SyncChip } from '@/features/sync/SyncChip';
import { Icon } from '@/shared/components/ui/Icon';
import { SignStrip } from '@/shared/components/ui/SignStrip';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import type { StoredCoupon } from '@/state/coupons';

import { getCouponProgress } from './couponProgress';
import { CouponStatusChip } from './CouponStatusChip';
import { useCostText, useCouponTitle } from './couponText';

export interface CouponCardProps {
  coupon: StoredCoupon;
  /** Set while coupons are being selected; a press then calls `onSelect`. */
  isSelected?: boolean;
  /** Also called by a long press. */
  onSelect?(coupon: StoredCoupon): void;
}

export function CouponCard({ coupon, isSelected, onSelect }: CouponCardProps): ReactElement {
  const { t } = useTranslation('coupons');
  const navigation = useNavigation();
  const matchday = useMatchday(coupon.matchdayId);
  const title = useCouponTitle(coupon);
  const costText = useCostText(countBets(coupon), matchday);
  const progress = matchday && getCouponProgress(coupon, matchday);
  const isSelecting = isSelected !== undefined;

  const openDetail = (): void =>
    navigation.navigate('CouponDetail', { matchdayId: coupon.matchdayId, couponId: coupon.id });
  const selectCoupon = (): void => onSelect?.(coupon);

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={isSelecting ? selectCoupon : openDetail}
      onLongPress={onSelect && selectCoupon}
      className={`gap-3 rounded-card border bg-surface p-3.5 active:bg-elevated ${isSelected ? 'border-primary' : 'border-elevated'}`}
    >
      <View className="flex-row items-center gap-2.5">
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={isSelected ? 'primary' : 'muted'}
          />
        )}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <View className="max-w-full grow">
            <Text weight="bold" numberOfLines={2}>
              {title}
            </Text>
            <Text size="xs" tone="muted">
              {costText}
            </Text>
          </View>
          <View className="max-w-full flex-row flex-wrap gap-1.5">
            <SyncChip coupon={coupon} />
            <CouponStatusChip
              isBought={coupon.boughtAt !== null}
              prizeCents={progress?.score.prizeCents ?? null}
            />
          </View>
        </View>
        {progress && (
          <View role="img" aria-label={t('hitsOutOf', { count: progress.score.hits })}>
            <Text size="xl" weight="heavy" isTabular maxFontSizeMultiplier={CELL_FONT_SCALE}>
              {progress.score.hits}
              <Text size="xs" weight="bold" tone="muted" maxFontSizeMultiplier={CELL_FONT_SCALE}>
                {`/${ROW_COUNT}`}
              </Text>
            </Text>
          </View>
        )}
      </View>
      <SignStrip signs={progress?.signs ?? coupon.picks} states={progress?.states} />
    </Pressable>
  );
}
