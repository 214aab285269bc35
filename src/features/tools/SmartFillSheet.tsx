import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countCombinations } from '@/domain/picks';
import { fillSmartPicks } from '@/domain/smartFill';
import { parseAmountCents } from '@/domain/spending';
import { MAX_BET_COUNT } from '@/domain/types';
import { useProbabilities } from '@/features/insights/useInsights';
import type { Matchday } from '@/shared/api/types';
import { Banner } from '@/shared/components/feedback/Banner';
import { BottomSheet } from '@/shared/components/layout/BottomSheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';

import { AmountField } from './AmountField';
import { SmartFillPreview } from './SmartFillPreview';

const PRESET_BUDGETS = [3, 6, 12, 24];
const DEFAULT_BUDGET_TEXT = '6';

interface SmartFillSheetProps {
  isVisible: boolean;
  onClose(): void;
  matchday: Matchday;
  picks: string[];
  onApply(picks: string[]): void;
}

export function SmartFillSheet({
  isVisible,
  onClose,
  matchday,
  picks,
  onApply,
}: SmartFillSheetProps): ReactElement {
  const { t } = useTranslation('tools');
  const { formatMoney } = useFormatters();
  const probabilities = useProbabilities(matchday.id);
  const [budgetText, setBudgetText] = useState(DEFAULT_BUDGET_TEXT);
  const sheet = { isVisible, onClose, title: t('smartFill.title') };
  const betCount = countCombinations(picks);

  if (!picks.includes('') || betCount > MAX_BET_COUNT) {
    const reason = picks.includes('')
      ? t('smartFill.overLimit', { limit: MAX_BET_COUNT })
      : t('smartFill.nothingToFill');
    return (
      <BottomSheet {...sheet}>
        <Banner tone="link" icon="information-circle-outline" title={reason} />
      </BottomSheet>
    );
  }

  const { betPriceCents } = matchday;
  const budgetCents = parseAmountCents(budgetText);
  const filledPicks =
    budgetCents === null
      ? null
      : fillSmartPicks(picks, probabilities.rows, { budgetCents, betPriceCents });
  const budgetError =
    budgetCents === null
      ? t('amountError')
      : t('smartFill.belowCost', { cost: formatMoney(betCount * betPriceCents) });

  const applyPicks = (): void => {
    if (filledPicks) onApply(filledPicks);
    onClose();
  };

  return (
    <BottomSheet
      {...sheet}
      footer={
        <Button
          label={t('smartFill.apply')}
          icon="sparkles"
          isDisabled={!filledPicks}
          onPress={applyPicks}
        />
      }
    >
      <Text size="sm" tone="muted">
        {t('smartFill.intro')}
      </Text>
      <AmountField
        label={t('smartFill.budget')}
        text={budgetText}
        onChangeText={setBudgetText}
        presetAmounts={PRESET_BUDGETS}
        error={filledPicks ? null : budgetError}
      />
      {filledPicks && (
        <SmartFillPreview
          matchday={matchday}
          probabilities={probabilities}
          originalPicks={picks}
          picks={filledPicks}
        />
      )}
    </BottomSheet>
  );
}
