import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLENO_GOALS } from '@/domain/types';
import type { Match, Schemas } from '@/shared/api/types';
import { Card } from '@/shared/components/ui/Card';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

interface TeamGoalsProps {
  team: string;
  percentages: Schemas['GoalPercentages'];
}

function TeamGoals({ team, percentages }: TeamGoalsProps): ReactElement {
  const { t } = useTranslation('insights');
  const highest = Math.max(...Object.values(percentages));
  return (
    <View className="gap-2">
      <Text size="sm" weight="bold">
        {team}
      </Text>
      <View className="flex-row gap-1.5">
        {PLENO_GOALS.map((goals) => {
          const value = percentages[goals];
          const isHighest = value === highest;
          return (
            <View
              key={goals}
              accessible
              role="img"
              aria-label={t('pleno.label', { team, goals: t(`pleno.goals.${goals}`), value })}
              className={`flex-1 items-center rounded-control py-2 ${isHighest ? 'bg-primary/10' : 'bg-elevated'}`}
            >
              <Text size="xs" weight="bold" tone="muted" maxFontSizeMultiplier={CELL_FONT_SCALE}>
                {goals}
              </Text>
              <Text
                weight="heavy"
                tone={isHighest ? 'primary' : 'default'}
                isTabular
                maxFontSizeMultiplier={CELL_FONT_SCALE}
              >
                {t('percentage', { value })}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface PlenoCardProps {
  match: Match;
  pleno: Schemas['PlenoLikelihood'];
}

export function PlenoCard({ match, pleno }: PlenoCardProps): ReactElement {
  const { t } = useTranslation('insights');
  return (
    <Card className="gap-3 p-4">
      <TeamGoals team={match.homeTeam} percentages={pleno.home} />
      <TeamGoals team={match.awayTeam} percentages={pleno.away} />
      <Text size="xs" tone="muted">
        {t('pleno.note')}
      </Text>
    </Card>
  );
}
