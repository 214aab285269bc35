import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Matchday } from '@/shared/api/types';
import { useToast } from '@/shared/components/feedback/Toast';
import { StackHeader } from '@/shared/components/layout/Header';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useFormatters } from '@/shared/i18n/formatters';

import { useEditor, useEditorValue } from './editorStore';

interface EditorHeaderProps {
  matchday: Matchday | undefined;
  isClosed: boolean;
}

export function EditorHeader({ matchday, isClosed }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { formatWeekdayTime } = useFormatters();
  const showToast = useToast();
  const editor = useEditor();
  const isNew = useEditorValue(({ draft }) => draft.original === null);

  function clearDraft(): void {
    const { draft } = editor.state.getState();
    editor.clearDraft();
    showToast({
      message: t('cleared'),
      action: { label: t('common:undo'), onPress: () => editor.updateDraft(draft) },
    });
  }

  const subtitle =
    matchday &&
    t(isClosed ? 'common:matchday' : 'subtitleOpen', {
      number: matchday.number,
      time: formatWeekdayTime(matchday.closesAt),
    });
  return (
    <StackHeader title={isNew ? t('common:newCoupon') : t('editTitle')} subtitle={subtitle}>
      {matchday && !isClosed && (
        <IconButton icon="trash-outline" label={t('clear')} onPress={clearDraft} />
      )}
    </StackHeader>
  );
}
