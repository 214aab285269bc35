import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLENO_POSITION } from '@/domain/types';
import type { Match } from '@/shared/api/types';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

/** With more cells than this, a 320-point screen has no room for the teams. */
const MAX_CELL_COUNT_WITH_TEAMS = 4;

/** `marked` and `plain` alternate across a simple ticket, so that the eye stays in one column. */
const CELL_STYLES = {
  marked: { className: 'bg-primary', tone: 'inverse', weight: 'heavy' },
  plain: { className: 'bg-elevated', tone: 'default', weight: 'heavy' },
  unmarked: { className: 'bg-elevated', tone: 'muted', weight: 'regular' },
} as const;

export interface TicketCell {
  text: string;
  style: keyof typeof CELL_STYLES;
}

export function TicketRow({
  match,
  cells,
}: {
  match: Match;
  cells: readonly TicketCell[];
}): ReactElement {
  const { t } = useTranslation(['handoff', 'common']);
  const { position, homeTeam, awayTeam } = match;
  const hasTeams = cells.length <= MAX_CELL_COUNT_WITH_TEAMS;
  const signs = cells.flatMap(({ text, style }) => (style === 'unmarked' ? [] : [text])).join(', ');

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
        className="min-w-6"
      >
        {position}
      </Text>
      {hasTeams && (
        <Text size="xs" weight="medium" className="min-w-0 flex-1 pr-1">
          {position === PLENO_POSITION && (
            <Text size="xs" weight="bold" tone="primary">{`${t('common:pleno')}\n`}</Text>
          )}
          {`${homeTeam} – ${awayTeam}`}
        </Text>
      )}
      {cells.map(({ text, style }, index) => (
        <View
          key={index}
          className={`h-7 items-center justify-center rounded-lg ${hasTeams ? 'w-7' : 'flex-1'} ${CELL_STYLES[style].className}`}
        >
          <Text
            size="sm"
            weight={CELL_STYLES[style].weight}
            tone={CELL_STYLES[style].tone}
            maxFontSizeMultiplier={CELL_FONT_SCALE}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
