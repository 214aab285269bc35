import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartCoupon } from '@/features/editor/useStartCoupon';
import type { Matchday } from '@/shared/api/types';
import { Button } from '@/shared/components/ui/Button';
import { HeroCard } from '@/shared/components/ui/Card';
import { Overline } from '@/shared/components/ui/Overline';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import { useCouponIndex } from '@/state/coupons';
import { useIsAdult } from '@/state/settings';

import { ClosingTime } from './ClosingTime';
import { useMatchdayStatus, useOpenMatchday } from './hooks';
import { hasClosed } from './matchdayStatus';
import { MatchdayStatusChip } from './MatchdayStatusChip';
import { ResultsLine } from './ResultsLine';

function CouponButtons({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation(['matchday', 'common']);
  const navigation = useNavigation();
  const { startNewCoupon } = useStartCoupon();
  const isOpen = useMatchdayStatus(matchday) === 'open';
  const hasOpenMatchday = useOpenMatchday() !== undefined;
  const couponCount = useCouponIndex().countsByMatchday[matchday.id] ?? 0;

  return (
    <>
      {hasOpenMatchday && (
        <Button
          icon="add"
          label={t('common:newCoupon')}
          onPress={() => startNewCoupon(isOpen ? matchday.id : undefined)}
        />
      )}
      <Button
        variant="secondary"
        label={t('myCoupons')}
        accessibilityLabel={`${t('myCoupons')}, ${couponCount}`}
        trailing={
          <View className="min-w-6 items-center rounded-full bg-background px-1.5 py-1">
            <Text size="xs" weight="heavy" tone="primary" isTabular>
              {couponCount}
            </Text>
          </View>
        }
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Coupons', params: { matchdayId: matchday.id } })
        }
      />
    </>
  );
}

export function MatchdayHero({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const { formatRoundMoney } = useFormatters();
  const status = useMatchdayStatus(matchday);
  const isAdult = useIsAdult();
  const isOver = status === 'finished' || status === 'scrutinised';

  return (
    <HeroCard isHighlighted={status === 'open' || status === 'live'} className="gap-4">
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <Overline>{t('jackpot')}</Overline>
          <MatchdayStatusChip matchday={matchday} />
        </View>
        <Text
          size="3xl"
          weight="heavy"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={CELL_FONT_SCALE}
        >
          {matchday.jackpotCents > 0 ? formatRoundMoney(matchday.jackpotCents) : t('noJackpot')}
        </Text>
        <ClosingTime matchday={matchday} />
      </View>
      {hasClosed(status) && <ResultsLine matchday={matchday} />}
      {(isAdult || isOver) && (
        <View className="gap-2">
          {isAdult && <CouponButtons matchday={matchday} />}
          {isOver && (
            <Button
              variant="secondary"
              icon="trophy-outline"
              label={t('seePrizes')}
              onPress={() => navigation.navigate('MatchdayDetail', { matchdayId: matchday.id })}
            />
          )}
        </View>
      )}
    </HeroCard>
  );
}
