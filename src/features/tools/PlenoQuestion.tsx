import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLENO_GOALS, type Pleno } from '@/domain/types';
import { PickToggle } from '@/features/editor/PickToggle';
import type { Match } from '@/shared/api/types';
import { Text } from '@/shared/components/ui/Text';

interface PlenoQuestionProps {
  match: Match;
  pleno: Partial<Pleno>;
  onChange(pleno: Partial<Pleno>): void;
}

export function PlenoQuestion({ match, pleno, onChange }: PlenoQuestionProps): ReactElement {
  const { t } = useTranslation(['editor', 'tools']);
  const sides = [
    { side: 'home', team: match.homeTeam },
    { side: 'away', team: match.awayTeam },
  ] as const;

  return (
    <View className="gap-2 border-t border-elevated pt-3">
      <Text size="sm" tone="warning">
        {t('tools:import.plenoQuestion')}
      </Text>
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
                isSelected={pleno[side] === goals}
                isDisabled={false}
                onPress={() => onChange({ ...pleno, [side]: goals })}
                className="flex-1"
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
