import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MatchdayStatusChip } from '@/features/matchday/MatchdayStatusChip';
import { ResultsLine } from '@/features/matchday/ResultsLine';
import type { Matchday } from '@/shared/api/types';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';

import { PrizeTable } from './PrizeTable';

interface HistoryCardProps {
  matchday: Matchday;
  onPress(matchday: Matchday): void;
}

export function HistoryCard({ matchday, onPress }: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  return (
    <Pressable
      role="button"
      onPress={() => onPress(matchday)}
      className="gap-3 rounded-card border border-elevated bg-surface p-3.5 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text size="lg" weight="bold">
            {t('matchday', { number: matchday.number })}
          </Text>
          <Text size="xs" tone="muted">
            {`${formatShortDate(matchday.closesAt)} · ${matchday.season}`}
          </Text>
        </View>
        {matchday.status !== 'scrutinised' && <MatchdayStatusChip matchday={matchday} />}
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      <ResultsLine matchday={matchday} />
      <PrizeTable prizes={matchday.prizes} isDense />
    </Pressable>
  );
}
