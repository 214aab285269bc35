import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasSign } from '@/domain/picks';
import { type Sign, SIGNS } from '@/domain/types';
import { getPercentages, type MatchInsight } from '@/features/insights/likelihood';
import { useMatchText } from '@/features/matchday/useMatchText';
import type { Match } from '@/shared/api/types';
import { playErrorHaptic, playSelectionHaptic } from '@/shared/haptics';
import { useIsCompact } from '@/shared/styles/useIsCompact';

import { useEditor, useEditorValue } from './editorStore';
import { MatchInfoLink } from './MatchInfoLink';
import { PickToggle } from './PickToggle';
import { RowFrame } from './RowFrame';

export interface EditorRowProps {
  match: Match;
  insight: MatchInsight | undefined;
  isDisabled: boolean;
}

export function SignRow({ match, insight, isDisabled }: EditorRowProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const editor = useEditor();
  const isCompact = useIsCompact();
  const { name } = useMatchText(match);
  const rowIndex = match.position - 1;
  const pick = useEditorValue(({ draft }) => draft.picks[rowIndex] ?? '');
  const isHighlighted = useEditorValue(
    ({ draft, showsEmptyRows }) => showsEmptyRows && draft.picks[rowIndex] === '',
  );
  const percentages = getPercentages(insight);

  function toggleSign(sign: Sign): void {
    if (editor.toggleRowSign(rowIndex, sign)) playSelectionHaptic();
    else playErrorHaptic();
  }

  return (
    <RowFrame
      error={isHighlighted && !isDisabled ? t('pickSign', { position: match.position }) : null}
    >
      <View className={`flex-row items-center ${isCompact ? 'gap-1' : 'gap-1.5'}`}>
        <MatchInfoLink match={match} />
        {SIGNS.map((sign) => (
          <PickToggle
            key={sign}
            value={sign}
            label={`${name}, ${t(`common:signs.${sign}`)}`}
            percentage={percentages?.[sign]}
            isSelected={hasSign(pick, sign)}
            isDisabled={isDisabled}
            onPress={() => toggleSign(sign)}
            className={isCompact ? 'w-11' : 'w-12'}
          />
        ))}
      </View>
    </RowFrame>
  );
}
