import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Sign, SIGNS } from '@/domain/types';
import type { Match } from '@/shared/api/types';
import { Card } from '@/shared/components/ui/Card';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import type { Tone } from '@/shared/styles/theme';

import { getPercentages, type MatchInsight } from './likelihood';
import { LikelihoodBar } from './LikelihoodBar';
import { MissingDataNote } from './MissingDataNote';
import { SourceCaption } from './SourceCaption';

const SIGN_TONES: Record<Sign, Tone> = { '1': 'primary', X: 'default', '2': 'secondary' };

interface LikelihoodCardProps {
  match: Match;
  insight: MatchInsight;
}

export function LikelihoodCard({ match, insight }: LikelihoodCardProps): ReactElement {
  const { t } = useTranslation('insights');
  const percentages = getPercentages(insight);
  if (!percentages) {
    return (
      <Card>
        <MissingDataNote message={t('likelihood.missing')} />
      </Card>
    );
  }

  const outcomes = { '1': match.homeTeam, X: t('likelihood.draw'), '2': match.awayTeam };
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-2">
        {SIGNS.map((sign) => (
          <View key={sign} accessible className="flex-1 items-center">
            <Text
              size="2xl"
              weight="heavy"
              tone={SIGN_TONES[sign]}
              isTabular
              maxFontSizeMultiplier={CELL_FONT_SCALE}
            >
              {t('percentage', { value: percentages[sign] })}
            </Text>
            <Text size="xs" tone="muted" numberOfLines={2} className="max-w-full text-center">
              {sign} · {outcomes[sign]}
            </Text>
          </View>
        ))}
      </View>
      <LikelihoodBar percentages={percentages} />
      <SourceCaption insights={[insight]} />
    </Card>
  );
}
