import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CouponMode } from '@/domain/types';
import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';

import { useEditor, useEditorValue } from './editorStore';

export function ModeSwitch(): ReactElement {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const mode = useEditorValue(({ draft }) => draft.mode);
  const [isConfirming, setIsConfirming] = useState(false);
  const [affectedRowCount, setAffectedRowCount] = useState(0);

  function changeMode(nextMode: CouponMode): void {
    if (nextMode === mode) return;
    if (nextMode === 'multiple') return void editor.updateDraft({ mode: nextMode });

    const rowCount = editor.state.getState().draft.picks.filter((pick) => pick.length > 1).length;
    if (rowCount === 0) return editor.switchToSingle();
    setAffectedRowCount(rowCount);
    setIsConfirming(true);
  }

  return (
    <>
      <SegmentedControl
        label={t('mode.label')}
        options={[
          { value: 'single', label: t('mode.single') },
          { value: 'multiple', label: t('mode.multiple') },
        ]}
        value={mode}
        onChange={changeMode}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('toSingle.title')}
        message={t('toSingle.message', { count: affectedRowCount })}
        choices={[{ label: t('toSingle.confirm'), onPress: editor.switchToSingle }]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
