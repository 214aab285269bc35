import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function MatchdayDetailScreen(
  _props: StaticScreenProps<{ matchdayId: string }>,
): ReactElement {
  return (
    <Screen>
      <StackHeader title="MatchdayDetailScreen" />
    </Screen>
  );
}
