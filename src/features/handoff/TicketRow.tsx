import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/shared/api/types';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

/** With more cells than this, a 320-point screen has no room for the teams. */
const MAX_CELL_COUNT_WITH_TEAMS = 4;

export interface TicketCell {
  text: string;
  isMarked: boolean;
}

export function TicketRow({
  match,
  cells,
}: {
  match: Match;
  cells: readonly TicketCell[];
}): ReactElement {
  const { t } = useTranslation('handoff');
  const { position, homeTeam, awayTeam } = match;
  const hasTeams = cells.length <= MAX_CELL_COUNT_WITH_TEAMS;
  const signs = cells.flatMap(({ text, isMarked }) => (isMarked ? [text] : [])).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('ticket.row', { position, homeTeam, awayTeam, signs })}
      className="min-h-9 flex-row items-center gap-1 border-t border-elevated px-3 py-1"
    >
      <Text
        size="xs"
        weight="bold"
        tone="muted"
        isTabular
        maxFontSizeMultiplier={CELL_FONT_SCALE}
        className="w-6"
      >
        {position}
      </Text>
      {hasTeams && (
        <Text size="xs" weight="medium" className="flex-1 pr-1">
          {`${homeTeam} – ${awayTeam}`}
        </Text>
      )}
      {cells.map(({ text, isMarked }, index) => (
        <View
          key={index}
          className={`h-7 items-center justify-center rounded-lg ${hasTeams ? 'w-7' : 'flex-1'} ${isMarked ? 'bg-primary' : 'bg-elevated'}`}
        >
          <Text
            size="sm"
            weight={isMarked ? 'heavy' : 'regular'}
            tone={isMarked ? 'inverse' : 'muted'}
            maxFontSizeMultiplier={CELL_FONT_SCALE}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
