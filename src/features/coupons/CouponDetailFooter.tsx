import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartCoupon } from '@/features/editor/useStartCoupon';
import { useIsMatchdayOpen } from '@/features/matchday/hooks';
import { Footer } from '@/shared/components/layout/Footer';
import { Button } from '@/shared/components/ui/Button';
import { useIsCompact } from '@/shared/styles/useIsCompact';
import type { StoredCoupon } from '@/state/coupons';

export function CouponDetailFooter({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation('coupons');
  const navigation = useNavigation();
  const { editCoupon, duplicateCoupon } = useStartCoupon();
  const { id, matchdayId } = coupon;
  const isEditable = useIsMatchdayOpen(matchdayId) && coupon.boughtAt === null;
  const editIcon = useIsCompact() ? undefined : 'create-outline';

  return (
    <Footer>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon={isEditable ? editIcon : 'lock-closed-outline'}
          label={t('actions.edit')}
          isDisabled={!isEditable}
          onPress={() => editCoupon(coupon)}
          className="grow"
        />
        {isEditable ? (
          <Button
            label={t('actions.validate')}
            onPress={() => navigation.navigate('Handoff', { matchdayId, couponIds: [id] })}
            className="shrink grow"
          />
        ) : (
          <Button
            icon="copy-outline"
            label={t('actions.duplicate')}
            onPress={() => duplicateCoupon(coupon)}
            className="shrink grow"
          />
        )}
      </View>
    </Footer>
  );
}
