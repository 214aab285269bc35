import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PrizeChances } from '@/domain/prizeChances';
import { PRIZE_CATEGORIES, type PrizeCategory } from '@/domain/types';
import { BottomSheet } from '@/shared/components/layout/BottomSheet';
import { Card, HeroCard } from '@/shared/components/ui/Card';
import { Chip } from '@/shared/components/ui/Chip';
import { Text } from '@/shared/components/ui/Text';

import { Note } from './Note';
import { useFormatChance } from './useFormatChance';

import { ValueRow } from './ValueRow';

interface CategoryRowProps {
  category: PrizeCategory;
  probability: number;
  isEstimate: boolean;
}

function CategoryRow({ category, probability, isEstimate }: CategoryRowProps): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const formatChance = useFormatChance();
  const name = t(`common:categories.${category}`);
  // The chance of 14 hits is exact even when the lower categories are sampled.
  const needsAllRows = category === 'special' || category === 'c14';
  const label = needsAllRows ? name : t('chance.orMore', { category: name });
  const chance = formatChance(probability, isEstimate && !needsAllRows);

  return (
    <View className="gap-1.5">
      <ValueRow label={label} value={chance} tone={probability > 0 ? 'default' : 'muted'} />
      <View className="h-1.5 overflow-hidden rounded-full bg-elevated">
        {probability > 0 && (
          <View
            className="h-full min-w-0.5 rounded-full bg-primary"
            style={{ width: `${probability * 100}%` }}
          />
        )}
      </View>
    </View>
  );
}

function PrizeChanceDetails({ chances }: { chances: PrizeChances }): ReactElement {
  const { t } = useTranslation('tools');
  const formatChance = useFormatChance();

  const { byCategory, isEstimate, equalThirdsRowCount, isPlenoUniform } = chances;
  return (
    <>
      <HeroCard className="items-center gap-1">
        {isEstimate && <Chip label={t('chance.estimate')} tone="warning" />}
        <Text size="3xl" weight="heavy" tone="primary" isTabular maxFontSizeMultiplier={1.3}>
          {formatChance(byCategory.c10, isEstimate)}
        </Text>
        <Text size="sm" tone="muted" className="text-center">
          {t('chance.anyPrize')}
        </Text>
      </HeroCard>
      <Card className="gap-3 p-4">
        {PRIZE_CATEGORIES.map((category) => (
          <CategoryRow
            key={category}
            category={category}
            probability={byCategory[category]}
            isEstimate={isEstimate}
          />
        ))}
      </Card>
      {isEstimate && <Note>{t('chance.estimateNote')}</Note>}
      {equalThirdsRowCount > 0 && <Note>{t('equalThirds', { count: equalThirdsRowCount })}</Note>}
      {isPlenoUniform && byCategory.special > 0 && <Note>{t('chance.plenoNote')}</Note>}
      <Note>{t('chance.method')}</Note>
    </>
  );
}

interface PrizeChanceSheetProps {
  chances: PrizeChances;
  isVisible: boolean;
  onClose(): void;
}

export function PrizeChanceSheet({
  isVisible,
  onClose,
  chances,
}: PrizeChanceSheetProps): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <BottomSheet isVisible={isVisible} title={t('chance.title')} onClose={onClose}>
      <PrizeChanceDetails chances={chances} />
    </BottomSheet>
  );
}
