import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from '@/shared/components/ui/Chip';
import type { StoredCoupon } from '@/state/coupons';

const CHIPS = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { tone: 'muted', icon: 'cloud-done-outline' },
  rejected: { tone: 'error', icon: 'cloud-offline-outline' },
} satisfies Record<string, Omit<ChipProps, 'label'>>;

/** Renders nothing for a guest's coupon. */
export function SyncChip({
  coupon,
}: {
  coupon: Pick<StoredCoupon, 'syncState'>;
}): ReactElement | null {
  const { t } = useTranslation('sync');
  if (coupon.syncState === 'local') return null;
  return <Chip label={t(`state.${coupon.syncState}`)} {...CHIPS[coupon.syncState]} />;
}
