import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CouponCard } from '@/features/coupons/CouponCard';
import { Section } from '@/shared/components/layout/Section';
import { Button } from '@/shared/components/ui/Button';
import { useCoupons } from '@/state/coupons';

const MAX_SHOWN_COUNT = 5;

export function OwnCoupons({ matchdayId }: { matchdayId: string }): ReactElement | null {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { coupons } = useCoupons([matchdayId]);
  if (coupons.length === 0) return null;

  return (
    <Section title={t('yourCoupons')}>
      {coupons.slice(0, MAX_SHOWN_COUNT).map((coupon) => (
        <CouponCard key={coupon.id} coupon={coupon} />
      ))}
      {coupons.length > MAX_SHOWN_COUNT && (
        <Button
          variant="secondary"
          label={t('allCoupons', { count: coupons.length })}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Coupons', params: { matchdayId } },
              { pop: true },
            )
          }
        />
      )}
    </Section>
  );
}
