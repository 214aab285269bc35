import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshAll } from '@/features/matchday/hooks';
import { Banner } from '@/shared/components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '@/shared/components/feedback/Skeleton';
import { Section } from '@/shared/components/layout/Section';
import { Card } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Text } from '@/shared/components/ui/Text';

import { BalanceCard } from './BalanceCard';
import { HitsChart } from './HitsChart';
import { Note } from './Note';
import { useSeasonTotals } from './useSeasonTotals';

export function SeasonSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-48 rounded-hero" />
      <SkeletonBlock className="h-14 rounded-card" />
      <SkeletonBlock className="h-56 rounded-card" />
    </Skeleton>
  );
}

export function SeasonSummary({ matchdayIds }: { matchdayIds: readonly string[] }): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const refreshAll = useRefreshAll();
  const { totals, isLoading, isIncomplete, retryCoupons } = useSeasonTotals(matchdayIds);
  if (isLoading) return <SeasonSkeleton />;

  const { bestResult, unsettledCount } = totals;
  const retryLoading = (): void => {
    retryCoupons();
    void refreshAll();
  };

  return (
    <>
      {isIncomplete && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('season.incomplete')}
          action={{ label: t('common:retry'), onPress: retryLoading }}
        />
      )}
      <BalanceCard totals={totals} />
      {unsettledCount > 0 && <Note>{t('season.unsettled', { count: unsettledCount })}</Note>}
      {totals.wonCents > 0 && <Note>{t('season.beforeTax')}</Note>}
      {bestResult && (
        <Card>
          <ListRow
            icon="trophy-outline"
            title={`${t('season.bestResult')}: ${t('season.hits', { count: bestResult.hits })}`}
            description={[
              t('common:matchday', { number: bestResult.matchdayNumber }),
              t(bestResult.isBought ? 'season.boughtLegend' : 'season.notBoughtLegend'),
            ].join(' · ')}
          />
        </Card>
      )}
      <Section title={t('season.chart')}>
        {bestResult ? (
          <HitsChart results={totals.hitsByMatchday} />
        ) : (
          <Card className="p-4">
            <Text size="sm" tone="muted">
              {t('season.chartEmpty')}
            </Text>
          </Card>
        )}
      </Section>
    </>
  );
}
