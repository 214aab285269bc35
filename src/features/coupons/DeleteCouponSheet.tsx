import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchday } from '@/features/matchday/hooks';
import { getMatchdayStatus, hasClosed } from '@/features/matchday/matchdayStatus';
import { useToast } from '@/shared/components/feedback/Toast';
import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';
import { useClock } from '@/shared/time/context';
import { type StoredCoupon, useCouponActions } from '@/state/coupons';

import { useCouponTitle } from './couponText';

interface DeleteCouponSheetProps {
  coupon: StoredCoupon;
  isVisible: boolean;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteCouponSheet({
  coupon,
  isVisible,
  onClose,
  onDeleted,
}: DeleteCouponSheetProps): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const showToast = useToast();
  const { getNow } = useClock();
  const { deleteCoupon } = useCouponActions();
  const matchday = useMatchday(coupon.matchdayId);
  const name = useCouponTitle(coupon);

  function confirmDeletion(): void {
    // The matchday can close while the question is on screen.
    if (matchday && hasClosed(getMatchdayStatus(matchday, getNow()))) {
      return showToast({ tone: 'error', message: t('deletion.closed') });
    }
    deleteCoupon(coupon).then(
      () => {
        showToast({ message: t('deletion.done') });
        onDeleted?.();
      },
      () => showToast({ tone: 'error', message: t('writeFailure') }),
    );
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('deletion.title')}
      message={t(coupon.boughtAt === null ? 'deletion.message' : 'deletion.boughtMessage', {
        name,
      })}
      choices={[{ label: t('common:delete'), variant: 'destructive', onPress: confirmDeletion }]}
      onClose={onClose}
    />
  );
}
