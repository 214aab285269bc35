import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareCoupons } from '@/features/handoff/useShareCoupons';
import { useCurrentMatchdays } from '@/features/matchday/hooks';
import { getMatchdayStatus } from '@/features/matchday/matchdayStatus';
import { TabHeader } from '@/shared/components/layout/Header';
import { Button } from '@/shared/components/ui/Button';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { useClockValue } from '@/shared/time/context';
import type { StoredCoupon } from '@/state/coupons';

interface SelectionBarProps {
  coupons: StoredCoupon[];
  onClose(): void;
}

/** Replaces the header of My coupons while coupons are being selected. */
export function SelectionBar({ coupons, onClose }: SelectionBarProps): ReactElement {
  const { t } = useTranslation('coupons');
  const navigation = useNavigation();
  const shareCoupons = useShareCoupons();
  const isEmpty = coupons.length === 0;
  const matchday = useCurrentMatchdays()?.find(
    ({ id }) => !isEmpty && coupons.every((coupon) => coupon.matchdayId === id),
  );
  const canValidate = useClockValue(
    (now) => matchday !== undefined && getMatchdayStatus(matchday, now) === 'open',
  );

  function openHandoff(): void {
    if (!matchday) return;
    onClose();
    navigation.navigate('Handoff', {
      matchdayId: matchday.id,
      couponIds: coupons.map(({ id }) => id),
    });
  }

  return (
    <>
      <TabHeader title={t('selection.title', { count: coupons.length })}>
        <IconButton icon="close" label={t('selection.cancel')} onPress={onClose} />
      </TabHeader>
      <View className="gap-2 px-4 pb-2">
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('actions.share')}
            isDisabled={isEmpty}
            onPress={() => void shareCoupons(coupons)}
            className="flex-1"
          />
          <Button
            icon="open-outline"
            label={t('selection.validate')}
            isDisabled={!canValidate}
            onPress={openHandoff}
            className="flex-1"
          />
        </View>
        {!isEmpty && !canValidate && (
          <Text size="xs" tone="muted" className="text-center">
            {t('selection.validateHint')}
          </Text>
        )}
      </View>
    </>
  );
}
