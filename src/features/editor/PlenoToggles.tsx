import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLENO_GOALS, type Pleno, type PlenoGoals } from '@/domain/types';
import type { MatchInsight } from '@/features/insights/likelihood';
import type { Match } from '@/shared/api/types';
import { Text } from '@/shared/components/ui/Text';
import { playSelectionHaptic } from '@/shared/haptics';

import { PickToggle } from './PickToggle';

interface PlenoTogglesProps {
  match: Match;
  pleno: Partial<Record<keyof Pleno, PlenoGoals | null>>;
  insight?: MatchInsight;
  isDisabled?: boolean;
  onToggle(side: keyof Pleno, goals: PlenoGoals): void;
}

/** One row of goal toggles for each team of match 15. */
export function PlenoToggles({
  match,
  pleno,
  insight,
  isDisabled = false,
  onToggle,
}: PlenoTogglesProps): ReactElement {
  const { t } = useTranslation('editor');
  const sides = [
    { side: 'home', team: match.homeTeam },
    { side: 'away', team: match.awayTeam },
  ] as const;

  function toggleGoals(side: keyof Pleno, goals: PlenoGoals): void {
    playSelectionHaptic();
    onToggle(side, goals);
  }

  return (
    <>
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
    </>
  );
}
