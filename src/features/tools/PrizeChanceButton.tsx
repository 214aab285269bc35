import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getResultSigns } from '@/domain/results';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

import { PrizeChanceSheet } from './PrizeChanceSheet';
import { useFormatChance } from './useFormatChance';
import { type PrizeChanceInput, usePrizeChances } from './usePrizeChances';

interface PrizeChanceButtonProps extends PrizeChanceInput {
  /** Lays out the label and the figure, as a row or a column. */
  className: string;
}

/** The chance of 10 hits or more. Absent while a row is empty, and once all 14 are decided. */
export function PrizeChanceButton({
  className,
  ...input
}: PrizeChanceButtonProps): ReactElement | null {
  const { t } = useTranslation('tools');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const chances = usePrizeChances(input);
  const formatChance = useFormatChance();
  if (!chances || !getResultSigns(input.matchday).includes(null)) return null;

  const chanceText = formatChance(chances.byCategory.c10, chances.isEstimate);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('chance.title')}, ${chanceText}`}
        onPress={() => setIsSheetVisible(true)}
        className={`min-h-11 active:opacity-60 ${className}`}
      >
        <Text size="xs" tone="muted" className="shrink text-right" maxFontSizeMultiplier={1.5}>
          {t('chance.title')}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text weight="bold" tone="primary" maxFontSizeMultiplier={1.3}>
            {chanceText}
          </Text>
          <Icon name="information-circle-outline" size={16} tone="muted" />
        </View>
      </Pressable>
      <PrizeChanceSheet
        chances={chances}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
