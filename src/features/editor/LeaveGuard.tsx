import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';

import { useDraftStore } from './draftStore';
import { useEditor, useEditorValue } from './editorStore';

/** Asks before the back button, the back gesture or a link leaves unsaved changes. */
export function LeaveGuard(): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const editor = useEditor();
  const draftStore = useDraftStore();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(
    useEditorValue((state) => state.hasUnsavedChanges),
    ({ data: { action } }) => {
      // A save navigates before this component has rendered its result. Below another screen the
      // editor cannot present a sheet, and the draft is simply kept.
      if (editor.state.getState().hasUnsavedChanges && navigation.isFocused())
        setBlockedAction(action);
      else navigation.dispatch(action);
    },
  );

  const leaveEditor = (): void => {
    if (blockedAction) navigation.dispatch(blockedAction);
  };
  const discardDraft = (): void => {
    draftStore.removeDraft(editor.state.getState().draft.id);
    leaveEditor();
  };

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('leave.title')}
      message={t('leave.message')}
      choices={[
        { label: t('leave.keep'), onPress: leaveEditor },
        { label: t('leave.discard'), variant: 'secondary', onPress: discardDraft },
      ]}
      cancelLabel={t('leave.stay')}
      onClose={() => setBlockedAction(null)}
    />
  );
}
