import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function CouponDetailScreen(
  _props: StaticScreenProps<{ matchdayId: string; couponId: string }>,
): ReactElement {
  return (
    <Screen>
      <StackHeader title="CouponDetailScreen" />
    </Screen>
  );
}
