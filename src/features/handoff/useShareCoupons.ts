import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CouponContent } from '@/domain/types';
import { getMatchdayKey } from '@/features/matchday/matchdayCache';
import type { Matchday } from '@/shared/api/types';

import { formatShareText } from './shareText';
import { useShareText } from './useShareText';

/** Opens the share sheet with one message for all the coupons, of any matchdays. */
export function useShareCoupons(): (coupons: readonly CouponContent[]) => Promise<void> {
  const { t } = useTranslation(['handoff', 'common']);
  const queryClient = useQueryClient();
  const shareText = useShareText();

  return (coupons) => {
    const texts = coupons.map((coupon) => {
      const matchday = queryClient.getQueryData<Matchday>(getMatchdayKey(coupon.matchdayId));
      return formatShareText(coupon, matchday?.matches ?? [], t);
    });
    return shareText(texts.join('\n\n'));
  };
}
