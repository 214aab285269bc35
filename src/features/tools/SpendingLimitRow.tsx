import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getExcessCents, parseAmountCents } from '@/domain/spending';
import { BottomSheet } from '@/shared/components/layout/BottomSheet';
import { Button } from '@/shared/components/ui/Button';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import { useSetting, useUpdateSettings } from '@/state/settings';

import { AmountField } from './AmountField';
import { useMonthlySpendingCents } from './useMonthlySpending';

const PRESET_LIMITS = [10, 20, 50, 100];

/** A settings row that shows the monthly limit and opens the sheet that changes it. */
export function SpendingLimitRow(): ReactElement {
  const { t } = useTranslation('tools');
  const { formatMoney, formatRoundMoney } = useFormatters();
  const limitCents = useSetting('monthlyLimitCents');
  const updateSettings = useUpdateSettings();
  const spentCents = useMonthlySpendingCents();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [amountText, setAmountText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amountCents = parseAmountCents(amountText);

  const openSheet = (): void => {
    setAmountText(limitCents === null ? '' : String(limitCents / 100));
    setIsSubmitted(false);
    setIsSheetVisible(true);
  };
  const saveLimit = (monthlyLimitCents: number | null): void => {
    updateSettings({ monthlyLimitCents });
    setIsSheetVisible(false);
  };
  const submitAmount = (): void =>
    amountCents === null ? setIsSubmitted(true) : saveLimit(amountCents);

  const buttons = (
    <>
      <Button label={t('limit.save')} onPress={submitAmount} />
      {limitCents !== null && (
        <Button variant="ghost" label={t('limit.remove')} onPress={() => saveLimit(null)} />
      )}
    </>
  );
  return (
    <>
      <ListRow
        icon="wallet-outline"
        tone={getExcessCents(spentCents, limitCents) > 0 ? 'warning' : 'primary'}
        title={t('limit.title')}
        description={t('limit.thisMonth', { amount: formatMoney(spentCents) })}
        value={limitCents === null ? t('limit.off') : formatRoundMoney(limitCents)}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('limit.title')}
        onClose={() => setIsSheetVisible(false)}
        footer={buttons}
      >
        <Text size="sm" tone="muted">
          {t('limit.intro')}
        </Text>
        <AmountField
          label={t('limit.field')}
          text={amountText}
          onChangeText={setAmountText}
          presetAmounts={PRESET_LIMITS}
          error={isSubmitted && amountCents === null ? t('amountError') : null}
        />
      </BottomSheet>
    </>
  );
}
