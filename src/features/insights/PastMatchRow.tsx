import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

import type { PastMatch } from './likelihood';

interface PastMatchRowProps {
  pastMatch: PastMatch;
  formatDate(time: string): string;
}

export function PastMatchRow({ pastMatch, formatDate }: PastMatchRowProps): ReactElement {
  const { date, homeTeam, awayTeam, homeGoals, awayGoals } = pastMatch;
  return (
    <View accessible className="min-h-11 flex-row items-center gap-2 py-1.5 pl-4 pr-3">
      <Text size="xs" tone="muted" className="min-w-16" maxFontSizeMultiplier={CELL_FONT_SCALE}>
        {/* A date with a time and no offset is local, so it keeps its day in every time zone. */}
        {formatDate(`${date}T12:00:00`)}
      </Text>
      <Text
        size="xs"
        weight={homeGoals > awayGoals ? 'bold' : 'regular'}
        numberOfLines={2}
        className="flex-1 text-right"
        maxFontSizeMultiplier={CELL_FONT_SCALE}
      >
        {homeTeam}
      </Text>
      <View className="min-w-12 items-center rounded-lg bg-elevated px-1.5 py-1">
        <Text size="sm" weight="heavy" isTabular maxFontSizeMultiplier={CELL_FONT_SCALE}>
          {homeGoals}–{awayGoals}
        </Text>
      </View>
      <Text
        size="xs"
        weight={awayGoals > homeGoals ? 'bold' : 'regular'}
        numberOfLines={2}
        className="flex-1"
        maxFontSizeMultiplier={CELL_FONT_SCALE}
      >
        {awayTeam}
      </Text>
    </View>
  );
}
