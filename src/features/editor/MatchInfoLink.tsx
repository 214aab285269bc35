import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { MatchTeams } from '@/features/matchday/MatchTeams';
import { useMatchText } from '@/features/matchday/useMatchText';
import type { Match } from '@/shared/api/types';

import { useEditorValue } from './editorStore';

export function MatchInfoLink({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const matchdayId = useEditorValue(({ draft }) => draft.matchdayId);
  return (
    <Pressable
      role="button"
      aria-label={useMatchText(match).name}
      accessibilityHint={t('matchInfoHint')}
      onPress={() => navigation.navigate('MatchInfo', { matchdayId, position: match.position })}
      className="min-h-11 flex-1 flex-row active:opacity-60"
    >
      <MatchTeams match={match} />
    </Pressable>
  );
}
