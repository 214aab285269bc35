import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/feedback/EmptyState';

/** Shown when the phone's storage could not be read. */
export function ReadFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('readFailure.title')}
      message={t('readFailure.message')}
      action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
