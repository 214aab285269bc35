import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseAmountCents } from '@/domain/spending';
import { Pill } from '@/shared/components/ui/Pill';
import { TextField } from '@/shared/components/ui/TextField';
import { useFormatters } from '@/shared/i18n/formatters';

interface AmountFieldProps {
  label: string;
  text: string;
  onChangeText(text: string): void;
  /** Whole euros. */
  presetAmounts: readonly number[];
  error: string | null;
}

/** An amount in euros, typed or chosen from presets. */
export function AmountField({
  label,
  text,
  onChangeText,
  presetAmounts,
  error,
}: AmountFieldProps): ReactElement {
  const { formatRoundMoney } = useFormatters();
  return (
    <View className="gap-1">
      <TextField
        label={label}
        value={text}
        onChangeText={onChangeText}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        error={error}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {presetAmounts.map((euros) => (
          <Pill
            key={euros}
            label={formatRoundMoney(euros * 100)}
            isSelected={parseAmountCents(text) === euros * 100}
            onPress={() => onChangeText(String(euros))}
          />
        ))}
      </View>
    </View>
  );
}
