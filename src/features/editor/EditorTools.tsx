import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReduceSheet } from '@/features/tools/ReduceSheet';
import { SmartFillSheet } from '@/features/tools/SmartFillSheet';
import type { Matchday } from '@/shared/api/types';
import { useToast } from '@/shared/components/feedback/Toast';
import { Pill, PillRow } from '@/shared/components/ui/Pill';
import { playSelectionHaptic } from '@/shared/haptics';

import { listEmptyPositions } from './draft';
import { useEditor, useEditorValue } from './editorStore';

export function EditorTools({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation(['editor', 'tools']);
  const navigation = useNavigation();
  const showToast = useToast();
  const editor = useEditor();
  const isMultiple = useEditorValue(({ draft }) => draft.mode === 'multiple');
  const [openSheet, setOpenSheet] = useState<'smartFill' | 'reduce' | null>(null);
  // Read when a sheet opens, so that a toggle does not render the closed sheets.
  const [draft, setDraft] = useState(() => editor.state.getState().draft);

  function showSheet(sheet: 'smartFill' | 'reduce'): void {
    setDraft(editor.state.getState().draft);
    setOpenSheet(sheet);
  }

  function fillRandomly(): void {
    if (listEmptyPositions(editor.state.getState().draft).length === 0) {
      return showToast({ message: t('alreadyFilled') });
    }
    playSelectionHaptic();
    editor.fillEmptyRows(Math.random);
  }

  const sheetProps = { matchday, picks: draft.picks, onClose: () => setOpenSheet(null) };
  return (
    <>
      <PillRow>
        <Pill icon="dice-outline" label={t('randomFill')} onPress={fillRandomly} />
        <Pill
          icon="sparkles-outline"
          label={t('tools:smartFill.title')}
          onPress={() => showSheet('smartFill')}
        />
        {isMultiple && (
          <Pill icon="funnel-outline" label={t('reduce')} onPress={() => showSheet('reduce')} />
        )}
        <Pill
          icon="clipboard-outline"
          label={t('tools:import.title')}
          onPress={() => navigation.navigate('ImportBets', { matchdayId: matchday.id })}
        />
      </PillRow>
      <SmartFillSheet
        {...sheetProps}
        isVisible={openSheet === 'smartFill'}
        onApply={editor.replacePicks}
      />
      <ReduceSheet
        {...sheetProps}
        isVisible={openSheet === 'reduce'}
        reduction={draft.reduction}
        onSelect={(reduction) => editor.updateDraft({ reduction })}
      />
    </>
  );
}
