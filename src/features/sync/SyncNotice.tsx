import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/feedback/Banner';
import type { StoredCoupon } from '@/state/coupons';

import { RejectionNotice } from './RejectionNotice';
import { useSync } from './useSync';

/** Explains a coupon that is rejected, waiting after a failed upload, or a conflict copy. */
export function SyncNotice({ coupon }: { coupon: StoredCoupon }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { status, retry } = useSync();
  const hasFailed = status === 'offline' || status === 'failed';
  return (
    <>
      {coupon.syncState === 'rejected' && <RejectionNotice coupon={coupon} />}
      {coupon.syncState === 'pending' && hasFailed && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title={t('waiting.title')}
          message={t(`waiting.${status}`)}
          action={{ label: t('common:retry'), onPress: () => void retry() }}
        />
      )}
      {coupon.isConflictCopy && (
        <Banner
          tone="link"
          icon="copy-outline"
          title={t('copy.title')}
          message={t('copy.message')}
        />
      )}
    </>
  );
}
