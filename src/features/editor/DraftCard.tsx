import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PLENO_POSITION } from '@/domain/types';
import { parseMatchdayId } from '@/features/matchday/matchdayId';
import { useToast } from '@/shared/components/feedback/Toast';
import { Chip } from '@/shared/components/ui/Chip';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';

import { type Draft, listEmptyPositions } from './draft';
import { useDraftStore } from './draftStore';

export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const draftStore = useDraftStore();

  function discardDraft(): void {
    draftStore.removeDraft(draft.id);
    showToast({
      message: t('draft.discarded'),
      action: { label: t('common:undo'), onPress: () => draftStore.putDraft(draft) },
    });
  }

  const matchdayName = t('common:matchday', { number: parseMatchdayId(draft.matchdayId).number });
  const progress = t('filled', { count: PLENO_POSITION - listEmptyPositions(draft).length });
  return (
    <View className="flex-row items-center rounded-card border border-dashed border-disabled pr-1">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Editor', { draft })}
        className="flex-1 flex-row items-center gap-2 py-3 pl-3.5 active:opacity-60"
      >
        <View className="flex-1">
          <Text weight="bold" numberOfLines={1}>
            {draft.name || matchdayName}
          </Text>
          <Text size="xs" tone="muted">
            {draft.name ? `${matchdayName} · ${progress}` : progress}
          </Text>
        </View>
        <Chip label={t('draft.status')} />
      </Pressable>
      <IconButton
        icon="trash-outline"
        label={t('draft.discard')}
        hasBackground={false}
        onPress={discardDraft}
      />
    </View>
  );
}
