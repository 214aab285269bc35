import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenMatchday } from '@/features/matchday/hooks';
import { Banner } from '@/shared/components/feedback/Banner';
import { useServices } from '@/shared/services/context';

import { useDraftStore } from './draftStore';
import { useEditor } from './editorStore';

/** Says that the draft's matchday has closed, and offers the one on sale. */
export function ClosedNotice(): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { createId } = useServices();
  const { state } = useEditor();
  const draftStore = useDraftStore();
  const openMatchday = useOpenMatchday();

  function moveDraft(matchdayId: string): void {
    const closedDraft = state.getState().draft;
    const draft = { ...closedDraft, id: createId(), matchdayId, original: null };
    draftStore.putDraft(draft);
    draftStore.removeDraft(closedDraft.id);
    state.setState({ hasUnsavedChanges: false });
    navigation.dispatch(StackActions.replace('Editor', { draft }));
  }

  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title={t('closed.title')}
      message={t('closed.message')}
      action={
        openMatchday && {
          label: t('closed.move', { number: openMatchday.number }),
          onPress: () => moveDraft(openMatchday.id),
        }
      }
    />
  );
}
