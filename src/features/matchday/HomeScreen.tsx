import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="HomeScreen" />
    </Screen>
  );
}
