import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function AgeGateScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="AgeGateScreen" />
    </Screen>
  );
}
