import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';

export function EditorScreen(_props: StaticScreenProps<{ draftId: string }>): ReactElement {
  return (
    <Screen>
      <StackHeader title="EditorScreen" />
    </Screen>
  );
}
