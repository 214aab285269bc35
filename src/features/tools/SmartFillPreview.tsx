import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCombinations } from '@/domain/picks';
import { calculatePrizeChances } from '@/domain/prizeChances';
import type { MatchdayProbabilities } from '@/domain/probabilities';
import { useCostText } from '@/features/coupons/couponText';
import type { Matchday } from '@/shared/api/types';
import { Card, Divider } from '@/shared/components/ui/Card';
import { SignStrip } from '@/shared/components/ui/SignStrip';
import { Text } from '@/shared/components/ui/Text';

import { Note } from './Note';
import { useFormatChance } from './useFormatChance';
import { ValueRow } from './ValueRow';

interface SmartFillPreviewProps {
  matchday: Matchday;
  probabilities: MatchdayProbabilities;
  originalPicks: readonly string[];
  picks: string[];
}

export function SmartFillPreview({
  matchday,
  probabilities,
  originalPicks,
  picks,
}: SmartFillPreviewProps): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const costText = useCostText(countCombinations(picks), matchday);
  const formatChance = useFormatChance();
  const bets = { picks, columns: null, pleno: null };
  const { byCategory, equalThirdsRowCount } = calculatePrizeChances(bets, matchday, probabilities);

  return (
    <>
      <Card className="gap-3 p-3">
        <Text size="lg" weight="heavy" isTabular>
          {costText}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('smartFill.preview', { picks: picks.join(', ') })}
        >
          <SignStrip signs={picks} states={originalPicks.map((pick) => (pick ? 'idle' : 'live'))} />
        </View>
        <Divider />
        <ValueRow label={t('common:categories.c14')} value={formatChance(byCategory.c14)} />
        <ValueRow label={t('chance.title')} value={formatChance(byCategory.c10)} tone="primary" />
      </Card>
      {equalThirdsRowCount > 0 && <Note>{t('equalThirds', { count: equalThirdsRowCount })}</Note>}
    </>
  );
}
