import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadFailure } from '@/features/coupons/ReadFailure';
import { useIsMatchdayOpen, useMatchday } from '@/features/matchday/hooks';
import { MatchdayFallback } from '@/features/matchday/MatchdayFallback';
import { parseMatchdayId } from '@/features/matchday/matchdayId';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Footer } from '@/shared/components/layout/Footer';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Button } from '@/shared/components/ui/Button';
import { ResponsiblePlay } from '@/shared/components/ui/ResponsiblePlay';
import { useCoupons } from '@/state/coupons';

import { HandoffTickets } from './HandoffTickets';
import { useSetBought } from './useSetBought';

const NOTICE_ICONS = {
  closed: { icon: 'lock-closed-outline', tone: 'warning' },
  bought: { icon: 'receipt-outline', tone: 'link' },
  missing: { icon: 'ticket-outline', tone: 'muted' },
} as const;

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

  if (status !== 'ready' || !matchday) {
    return (
      <ScreenContent>
        {status === 'error' ? (
          <ReadFailure onRetry={retry} />
        ) : (
          <MatchdayFallback matchdayId={matchdayId} />
        )}
      </ScreenContent>
    );
  }

  const finalNotice = selection.length > 0 ? 'bought' : 'missing';
  const notice = unboughtCoupons.length > 0 ? 'closed' : finalNotice;
  return (
    <>
      <ScreenContent>
        <EmptyState
          {...NOTICE_ICONS[notice]}
          title={t(`${notice}.title`)}
          message={t(`${notice}.message`)}
        />
        <ResponsiblePlay />
      </ScreenContent>
      <Footer>
        {notice === 'closed' ? (
          <Button variant="secondary" label={t('markBought')} onPress={markBought} />
        ) : (
          <Button label={t('bought.done')} onPress={navigation.goBack} />
        )}
      </Footer>
    </>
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
