import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useIsMatchdayOpen } from '@/features/matchday/hooks';
import { Icon } from '@/shared/components/ui/Icon';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

import { CouponCard, type CouponCardProps } from './CouponCard';
import { useCouponTitle } from './couponText';
import { DeleteCouponSheet } from './DeleteCouponSheet';

function DeletableCouponCard(props: CouponCardProps): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const name = useCouponTitle(props.coupon);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    swipeable.current?.close();
  }

  const renderDeleteButton = (): ReactElement => (
    <Pressable
      role="button"
      aria-label={t('actions.deleteNamed', { name })}
      onPress={() => setIsConfirming(true)}
      className="ml-2 w-20 items-center justify-center gap-1 rounded-card bg-destructive active:opacity-70"
    >
      <Icon name="trash-outline" size={22} />
      <Text size="xs" weight="bold" maxFontSizeMultiplier={CELL_FONT_SCALE}>
        {t('common:delete')}
      </Text>
    </Pressable>
  );

  return (
    <>
      <Swipeable ref={swipeable} overshootRight={false} renderRightActions={renderDeleteButton}>
        <CouponCard {...props} />
      </Swipeable>
      <DeleteCouponSheet coupon={props.coupon} isVisible={isConfirming} onClose={closeSheet} />
    </>
  );
}

/** A swipe reveals Delete until the coupon's matchday closes. */
export function SwipeableCouponCard(props: CouponCardProps): ReactElement {
  const isOpen = useIsMatchdayOpen(props.coupon.matchdayId);
  if (!isOpen || props.isSelected !== undefined) return <CouponCard {...props} />;
  // The key keeps a recycled list cell from showing another coupon's open swipe.
  return <DeletableCouponCard key={props.coupon.id} {...props} />;
}
