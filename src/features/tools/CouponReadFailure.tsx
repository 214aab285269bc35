import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/feedback/EmptyState';

export function CouponReadFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('couponLoadFailure.title')}
      message={t('couponLoadFailure.message')}
      action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
