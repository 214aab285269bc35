import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countBets } from '@/domain/picks';
import { useStartCoupon } from '@/features/editor/useStartCoupon';
import { useExportCoupon } from '@/features/handoff/useExportCoupon';
import { useShareCoupons } from '@/features/handoff/useShareCoupons';
import { useIsMatchdayOpen } from '@/features/matchday/hooks';
import type { Matchday } from '@/shared/api/types';
import { ActionSheet, type SheetAction } from '@/shared/components/layout/ChoiceSheets';
import { StackHeader } from '@/shared/components/layout/Header';
import { IconButton } from '@/shared/components/ui/IconButton';
import type { StoredCoupon } from '@/state/coupons';

import { useCostText, useCouponTitle } from './couponText';
import { DeleteCouponSheet } from './DeleteCouponSheet';

interface CouponDetailHeaderProps {
  coupon: StoredCoupon;
  matchday: Matchday;
}

export function CouponDetailHeader({ coupon, matchday }: CouponDetailHeaderProps): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const navigation = useNavigation();
  const shareCoupons = useShareCoupons();
  const exportCoupon = useExportCoupon();
  const { duplicateCoupon } = useStartCoupon();
  const title = useCouponTitle(coupon);
  const costText = useCostText(countBets(coupon), matchday);
  const isOpen = useIsMatchdayOpen(matchday.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const actions: SheetAction[] = [
    { icon: 'copy-outline', title: t('actions.duplicate'), onPress: () => duplicateCoupon(coupon) },
    {
      icon: 'document-text-outline',
      title: t('actions.export'),
      onPress: () => void exportCoupon(coupon),
    },
    {
      icon: 'trash-outline',
      tone: 'error',
      title: t('common:delete'),
      description: isOpen ? undefined : t('deletion.closed'),
      isDisabled: !isOpen,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <StackHeader
        title={title}
        subtitle={`${t('common:matchday', { number: matchday.number })} · ${costText}`}
      >
        <IconButton
          icon="share-outline"
          label={t('actions.share')}
          onPress={() => void shareCoupons([coupon])}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:moreActions')}
          onPress={() => setOpenSheet('menu')}
        />
      </StackHeader>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={title}
        actions={actions}
        onClose={closeSheet}
      />
      <DeleteCouponSheet
        coupon={coupon}
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
