import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function CouponsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="CouponsScreen" />
    </Screen>
  );
}
