import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/feedback/Banner';
import { useToast } from '@/shared/components/feedback/Toast';
import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';
import { type StoredCoupon, useCouponActions } from '@/state/coupons';

const EXPLAINED_CODES = [
  'matchday_closed',
  'matchday_not_found',
  'coupon_bought',
  'bet_limit_exceeded',
] as const;

export function RejectionNotice({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation('sync');
  const { retryRejected, discardRejected } = useCouponActions();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const reason = EXPLAINED_CODES.find((code) => code === coupon.rejectionCode) ?? 'other';
  const reportFailure = (): void => showToast({ message: t('writeFailure'), tone: 'error' });

  return (
    <>
      <Banner
        tone="error"
        icon="cloud-offline-outline"
        title={t('rejection.title')}
        message={t(`rejection.reasons.${reason}`)}
        action={{ label: t('rejection.options'), onPress: () => setIsSheetVisible(true) }}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('rejection.title')}
        message={t('rejection.explanation')}
        cancelLabel={t('rejection.keep')}
        choices={[
          {
            label: t('rejection.retry'),
            onPress: () => void retryRejected(coupon).catch(reportFailure),
          },
          {
            label: t('rejection.discard'),
            variant: 'destructive',
            onPress: () => void discardRejected(coupon).catch(reportFailure),
          },
        ]}
      />
    </>
  );
}
