import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MAX_BET_COUNT } from '@/domain/types';
import { useCostText } from '@/features/coupons/couponText';
import type { Matchday } from '@/shared/api/types';
import { Chip } from '@/shared/components/ui/Chip';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';

interface ReductionOptionProps {
  title: string;
  note: string;
  betCount: number;
  fullBetCount: number;
  matchday: Matchday;
  isChosen: boolean;
  onPress(): void;
}

export function ReductionOption({
  title,
  note,
  betCount,
  fullBetCount,
  matchday,
  isChosen,
  onPress,
}: ReductionOptionProps): ReactElement {
  const { t } = useTranslation('tools');
  const { formatMoney } = useFormatters();
  const total = useCostText(betCount, matchday);
  const isOverLimit = betCount > MAX_BET_COUNT;
  const isSelected = isChosen && !isOverLimit;
  const savingCents = (fullBetCount - betCount) * matchday.betPriceCents;
  const saving =
    savingCents > 0 && !isOverLimit
      ? t('reduce.saving', { amount: formatMoney(savingCents) })
      : null;
  const description = isOverLimit ? t('reduce.overLimit', { limit: MAX_BET_COUNT }) : note;
  const idleTone = isOverLimit ? 'disabled' : 'muted';

  return (
    <Pressable
      role="radio"
      aria-label={[title, total, saving, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isOverLimit}
      onPress={() => onPress()}
      className={`flex-row gap-3 rounded-card border p-3 active:opacity-70 ${isSelected ? 'border-primary bg-primary/10' : 'border-elevated bg-surface'}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        tone={isSelected ? 'primary' : idleTone}
      />
      <View className="flex-1 gap-1">
        <Text weight="bold" tone={isOverLimit ? 'muted' : 'default'}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text size="sm" weight="semibold" tone={isOverLimit ? 'muted' : 'default'} isTabular>
            {total}
          </Text>
          {saving && <Chip label={saving} tone="primary" />}
        </View>
        <Text size="xs" tone={isOverLimit ? 'warning' : 'muted'}>
          {description}
        </Text>
      </View>
    </Pressable>
  );
}
