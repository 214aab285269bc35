import { useTranslation } from 'react-i18next';

import { useToast } from '@/shared/components/feedback/Toast';
import { useCouponActions } from '@/state/coupons';

type CouponIds = readonly { id: string }[];

/** Sets the bought mark, then offers to undo it or reports the failure. */
export function useSetBought(): (coupons: CouponIds, isBought: boolean) => Promise<void> {
  const { t } = useTranslation(['handoff', 'common']);
  const { setBought } = useCouponActions();
  const showToast = useToast();

  const writeMarks = (coupons: CouponIds, isBought: boolean): Promise<unknown> =>
    Promise.all(coupons.map((coupon) => setBought(coupon, isBought)));
  const showFailure = (): void => showToast({ message: t('markFailure'), tone: 'error' });

  return (coupons, isBought) => {
    const undoMarks = (): void => void writeMarks(coupons, !isBought).catch(showFailure);
    const showSuccess = (): void =>
      showToast({
        message: t(isBought ? 'marked' : 'unmarked', { count: coupons.length }),
        action: { label: t('common:undo'), onPress: undoMarks },
      });
    return writeMarks(coupons, isBought).then(showSuccess, showFailure);
  };
}
