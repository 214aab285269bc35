import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Prize } from '@/domain/types';
import { Icon } from '@/shared/components/ui/Icon';
import { Text, type TextProps } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';

function Cell({ className = '', ...props }: TextProps): ReactElement {
  return (
    <Text
      size="sm"
      isTabular
      maxFontSizeMultiplier={1.15}
      className={`basis-0 ${className}`}
      {...props}
    />
  );
}

function PrizeAmount({ prize, className }: { prize: Prize; className: string }): ReactElement {
  const { t } = useTranslation('history');
  const { formatMoney } = useFormatters();
  const { winners, prizePerWinnerCents: amountCents } = prize;

  if (winners > 0 && amountCents !== null && amountCents > 0) {
    return (
      <Cell weight="bold" className={className}>
        {formatMoney(amountCents)}
      </Cell>
    );
  }
  const unpaidReason = amountCents === null ? 'notPublished' : 'noPrizePaid';
  const reason = winners === 0 ? 'noWinners' : unpaidReason;
  const tones = { noWinners: 'primary', notPublished: 'warning', noPrizePaid: 'muted' } as const;
  return (
    <Cell size="xs" weight="semibold" tone={tones[reason]} className={className}>
      {t(reason)}
    </Cell>
  );
}

const CATEGORY_COLUMN = 'grow-[6]';
const WINNERS_COLUMN = 'grow-[5] text-right';
const AMOUNT_COLUMN = 'grow-[8] text-right';

interface PrizeTableProps {
  prizes: readonly Prize[];
  /** Close rows without lines, for a card in a list. */
  isDense?: boolean;
}

export function PrizeTable({ prizes, isDense = false }: PrizeTableProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatNumber } = useFormatters();

  if (prizes.length === 0) {
    return (
      <View className={`flex-row items-center gap-2 ${isDense ? '' : 'p-4'}`}>
        <Icon name="hourglass-outline" size={16} tone="warning" />
        <Text size="sm" tone="muted" className="flex-1">
          {t('scrutinyPending')}
        </Text>
      </View>
    );
  }

  const rowClasses = isDense ? 'py-0.5' : 'border-t border-elevated px-3.5 py-3';
  return (
    <View>
      <View className={`flex-row ${isDense ? 'pb-1' : 'px-3.5 py-2.5'}`}>
        <Cell size="xs" tone="muted" className={CATEGORY_COLUMN}>
          {t('category')}
        </Cell>
        <Cell size="xs" tone="muted" className={WINNERS_COLUMN}>
          {t('winners')}
        </Cell>
        <Cell size="xs" tone="muted" className={AMOUNT_COLUMN}>
          {t('each')}
        </Cell>
      </View>
      {prizes.map((prize) => (
        <View
          key={prize.category}
          accessible={!isDense}
          className={`flex-row items-center ${rowClasses}`}
        >
          <Cell weight={isDense ? 'medium' : 'bold'} isTabular={false} className={CATEGORY_COLUMN}>
            {t(`common:categories.${prize.category}`)}
          </Cell>
          <Cell className={WINNERS_COLUMN}>{formatNumber(prize.winners)}</Cell>
          <PrizeAmount prize={prize} className={AMOUNT_COLUMN} />
        </View>
      ))}
    </View>
  );
}
