import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function HandoffScreen(
  _props: StaticScreenProps<{ matchdayId: string; couponIds: string[] }>,
): ReactElement {
  return (
    <Screen>
      <StackHeader title="HandoffScreen" />
    </Screen>
  );
}
