import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/shared/components/ui/Chip';
import { Text } from '@/shared/components/ui/Text';

import { useEditor, useEditorValue } from './editorStore';
import { MatchInfoLink } from './MatchInfoLink';
import { PlenoToggles } from './PlenoToggles';
import { RowFrame } from './RowFrame';
import type { EditorRowProps } from './SignRow';

export function PlenoRow({ match, insight, isDisabled }: EditorRowProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const editor = useEditor();
  const pleno = useEditorValue(({ draft }) => draft.pleno);
  const showsEmptyRows = useEditorValue((state) => state.showsEmptyRows);
  const isHighlighted = showsEmptyRows && (pleno.home === null || pleno.away === null);

  return (
    <RowFrame error={isHighlighted && !isDisabled ? t('pickGoals') : null}>
      <View className="flex-row items-center gap-2">
        <MatchInfoLink match={match} />
        <Chip tone="primary" label={t('common:pleno')} />
      </View>
      <PlenoToggles
        match={match}
        pleno={pleno}
        insight={insight}
        isDisabled={isDisabled}
        onToggle={editor.togglePlenoGoals}
      />
      <Text size="xs" tone="muted" className="py-1">
        {t('plenoHint')}
      </Text>
    </RowFrame>
  );
}
