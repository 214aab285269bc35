import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SeasonTotals } from '@/domain/seasonTotals';
import { Divider, HeroCard } from '@/shared/components/ui/Card';
import { Overline } from '@/shared/components/ui/Overline';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import type { Tone } from '@/shared/styles/theme';

import { ValueRow } from './ValueRow';

function getBalanceTone(balanceCents: number): Tone {
  if (balanceCents === 0) return 'default';
  return balanceCents > 0 ? 'success' : 'error';
}

export function BalanceCard({ totals }: { totals: SeasonTotals }): ReactElement {
  const { t } = useTranslation('tools');
  const { formatMoney } = useFormatters();
  const { balanceCents, boughtCount } = totals;

  return (
    <HeroCard className="gap-3">
      <View className="gap-1">
        <Overline>{t('season.balance')}</Overline>
        <Text
          size="3xl"
          weight="heavy"
          tone={getBalanceTone(balanceCents)}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {`${balanceCents > 0 ? '+' : ''}${formatMoney(balanceCents)}`}
        </Text>
        <Text size="sm" tone="muted">
          {boughtCount > 0 ? t('season.bought', { count: boughtCount }) : t('season.noneBought')}
        </Text>
      </View>
      <Divider />
      <ValueRow label={t('season.spent')} value={formatMoney(totals.spentCents)} />
      <ValueRow label={t('season.won')} value={formatMoney(totals.wonCents)} />
    </HeroCard>
  );
}
