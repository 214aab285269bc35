import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useIsMatchdayOpen, useMatchday } from '@/features/matchday/hooks';
import { MatchdayFallback } from '@/features/matchday/MatchdayFallback';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';

import type { Draft } from './draft';
import { useDraftStore } from './draftStore';
import { EditorForm } from './EditorForm';
import { EditorHeader } from './EditorHeader';
import { createEditor, EditorContext } from './editorStore';
import { LeaveGuard } from './LeaveGuard';

export function EditorScreen({ route }: StaticScreenProps<{ draft: Draft }>): ReactElement {
  const { draft } = route.params;
  const draftStore = useDraftStore();
  const [editor] = useState(() => createEditor(draft, draftStore));
  const matchday = useMatchday(draft.matchdayId);
  const isClosed = !useIsMatchdayOpen(draft.matchdayId);

  return (
    <EditorContext value={editor}>
      <Screen>
        <EditorHeader matchday={matchday} isClosed={isClosed} />
        {matchday ? (
          <EditorForm matchday={matchday} isClosed={isClosed} />
        ) : (
          <ScreenContent>
            <MatchdayFallback matchdayId={draft.matchdayId} />
          </ScreenContent>
        )}
        <LeaveGuard />
      </Screen>
    </EditorContext>
  );
}
