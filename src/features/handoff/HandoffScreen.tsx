import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadFailure } from '@/features/coupons/ReadFailure';
import { useIsMatchdayOpen, useMatchday } from '@/features/matchday/hooks';
import { MatchdayFallback } from '@/features/matchday/MatchdayFallback';
import { parseMatchdayId } from '@/features/matchday/matchdayId';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { ResponsiblePlay } from '@/shared/components/ui/ResponsiblePlay';
import { useCoupons } from '@/state/coupons';

import { HandoffTickets } from './HandoffTickets';
import { useSetBought } from './useSetBought';

type HandoffParams = { matchdayId: string; couponIds: string[] };

function HandoffContent({ matchdayId, couponIds }: HandoffParams): ReactElement {
  const { t } = useTranslation('handoff');
  const navigation = useNavigation();
  const matchday = useMatchday(matchdayId);
  const { status, coupons, retry } = useCoupons([matchdayId]);
  const isOpen = useIsMatchdayOpen(matchdayId);
  const setBought = useSetBought();

  const selection = coupons.filter(({ id }) => couponIds.includes(id));
  const unboughtCoupons = selection.filter(({ boughtAt }) => boughtAt === null);
  const markBought = (): void => void setBought(unboughtCoupons, true);

  if (matchday && isOpen && unboughtCoupons.length > 0) {
    return <HandoffTickets matchday={matchday} coupons={selection} onMarkBought={markBought} />;
  }

  const renderNotice = (): ReactElement => {
    if (status === 'error') return <ReadFailure onRetry={retry} />;
    if (!matchday || status === 'loading') return <MatchdayFallback matchdayId={matchdayId} />;
    if (unboughtCoupons.length > 0) {
      const action = { label: t('markBought'), variant: 'secondary', onPress: markBought } as const;
      return (
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t('closed.title')}
          message={t('closed.message')}
          action={action}
        />
      );
    }
    const action = { label: t('bought.done'), onPress: navigation.goBack };
    return selection.length > 0 ? (
      <EmptyState
        icon="receipt-outline"
        tone="link"
        title={t('bought.title')}
        message={t('bought.message')}
        action={action}
      />
    ) : (
      <EmptyState
        icon="ticket-outline"
        tone="muted"
        title={t('missing.title')}
        message={t('missing.message')}
        action={action}
      />
    );
  };
  return (
    <ScreenContent>
      {renderNotice()}
      <ResponsiblePlay />
    </ScreenContent>
  );
}

export function HandoffScreen({ route }: StaticScreenProps<HandoffParams>): ReactElement {
  const { t } = useTranslation(['handoff', 'common']);
  const { number } = parseMatchdayId(route.params.matchdayId);
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('common:matchday', { number })} />
      <HandoffContent {...route.params} />
    </Screen>
  );
}
