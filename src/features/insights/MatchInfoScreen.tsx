import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function MatchInfoScreen(
  _props: StaticScreenProps<{ matchdayId: string; position: number }>,
): ReactElement {
  return (
    <Screen>
      <StackHeader title="MatchInfoScreen" />
    </Screen>
  );
}
