import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLENO_GOALS, type Pleno, type PlenoGoals } from '@/domain/types';
import { Chip } from '@/shared/components/ui/Chip';
import { Text } from '@/shared/components/ui/Text';
import { playSelectionHaptic } from '@/shared/haptics';

import { useEditor, useEditorValue } from './editorStore';
import { MatchInfoLink } from './MatchInfoLink';
import { PickToggle } from './PickToggle';
import { RowFrame } from './RowFrame';
import type { EditorRowProps } from './SignRow';

export function PlenoRow({ match, insight, isDisabled }: EditorRowProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const editor = useEditor();
  const pleno = useEditorValue(({ draft }) => draft.pleno);
  const showsEmptyRows = useEditorValue((state) => state.showsEmptyRows);
  const isHighlighted = showsEmptyRows && (pleno.home === null || pleno.away === null);
  const sides = [
    { side: 'home', team: match.homeTeam },
    { side: 'away', team: match.awayTeam },
  ] as const;

  function toggleGoals(side: keyof Pleno, goals: PlenoGoals): void {
    playSelectionHaptic();
    editor.togglePlenoGoals(side, goals);
  }

  return (
    <RowFrame error={isHighlighted && !isDisabled ? t('pickGoals') : null}>
      <View className="flex-row items-center gap-2">
        <MatchInfoLink match={match} />
        <Chip tone="primary" label={t('common:pleno')} />
      </View>
      {sides.map(({ side, team }) => (
        <View key={side} className="gap-1">
          <Text size="xs" weight="semibold" tone="muted">
            {t('teamGoals', { team })}
          </Text>
          <View className="flex-row gap-1.5">
            {PLENO_GOALS.map((goals) => (
              <PickToggle
                key={goals}
                value={goals}
                label={t('plenoOption', { team, goals: t(`goals.${goals}`) })}
                percentage={insight?.pleno?.[side][goals]}
                isSelected={pleno[side] === goals}
                isDisabled={isDisabled}
                onPress={() => toggleGoals(side, goals)}
                className="flex-1"
              />
            ))}
          </View>
        </View>
      ))}
      <Text size="xs" tone="muted" className="py-1">
        {t('plenoHint')}
      </Text>
    </RowFrame>
  );
}
