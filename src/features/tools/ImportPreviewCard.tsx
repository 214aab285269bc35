import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countBets } from '@/domain/picks';
import { formatPleno } from '@/domain/results';
import { PLENO_POSITION, type Pleno } from '@/domain/types';
import { useCostText } from '@/features/coupons/couponText';
import { PlenoToggles } from '@/features/editor/PlenoToggles';
import { parseMatchdayId } from '@/features/matchday/matchdayId';
import { Banner } from '@/shared/components/feedback/Banner';
import { Card } from '@/shared/components/ui/Card';
import { Chip } from '@/shared/components/ui/Chip';
import { SignStrip } from '@/shared/components/ui/SignStrip';
import { Text } from '@/shared/components/ui/Text';

import { useDescribeBets } from './useDescribeBets';
import type { ImportEntry } from './useImportPreview';

interface ImportPreviewCardProps {
  entry: ImportEntry;
  isSaved: boolean;
  /** The player's answer for lines that have no Pleno. */
  chosenPleno: Partial<Pleno>;
  onChangePleno(pleno: Partial<Pleno>): void;
}

export function ImportPreviewCard({
  entry,
  isSaved,
  chosenPleno,
  onChangePleno,
}: ImportPreviewCardProps): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const { coupon, matchday, refusal } = entry;
  const description = useDescribeBets()(coupon);
  const { number } = parseMatchdayId(entry.matchdayId);
  const costText = useCostText(countBets(coupon), matchday ?? undefined);
  const plenoMatch = matchday?.matches[PLENO_POSITION - 1];

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="shrink">
          <Text weight="bold" isTabular>
            {costText}
          </Text>
          <Text size="xs" tone="muted">
            {[t('common:matchday', { number }), description].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isSaved && <Chip tone="success" icon="checkmark" label={t('import.savedChip')} />}
        {!isSaved && coupon.pleno && (
          <Chip tone="primary" label={`${t('common:pleno')}: ${formatPleno(coupon.pleno)}`} />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('import.picks', { picks: coupon.picks.join(', ') })}
      >
        <SignStrip signs={coupon.picks} />
      </View>
      {refusal && (
        <Banner
          tone="error"
          icon="lock-closed-outline"
          title={t(`import.refusals.${refusal}`, { number })}
        />
      )}
      {!coupon.pleno && plenoMatch && (
        <View className="gap-2 border-t border-elevated pt-3">
          <Text size="sm" tone="warning">
            {t('import.plenoQuestion')}
          </Text>
          <PlenoToggles
            match={plenoMatch}
            pleno={chosenPleno}
            onToggle={(side, goals) => onChangePleno({ ...chosenPleno, [side]: goals })}
          />
        </View>
      )}
    </Card>
  );
}
