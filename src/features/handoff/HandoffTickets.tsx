import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fillOperatorUrl, groupOperatorTickets } from '@/domain/operatorTickets';
import type { Matchday } from '@/shared/api/types';
import { useToast } from '@/shared/components/feedback/Toast';
import { Footer } from '@/shared/components/layout/Footer';
import { SectionTitle } from '@/shared/components/layout/Section';
import { Button } from '@/shared/components/ui/Button';
import { Pill } from '@/shared/components/ui/Pill';
import { useServices } from '@/shared/services/context';
import { useOpenPage } from '@/shared/services/useOpenPage';
import type { StoredCoupon } from '@/state/coupons';

import { HandoffSummary } from './HandoffSummary';
import { TicketCard } from './TicketCard';
import { formatTicketsText } from './ticketText';

const OPERATOR_URL = 'https://juegos.loteriasyapuestas.es/jugar/la-quiniela/apuesta/';

interface HandoffTicketsProps {
  matchday: Matchday;
  coupons: readonly StoredCoupon[];
  onMarkBought(): void;
}

/** The hand-off of a matchday on sale. The list is virtualised: 5,000 columns are 625 tickets. */
export function HandoffTickets({
  matchday,
  coupons,
  onMarkBought,
}: HandoffTicketsProps): ReactElement {
  const { t } = useTranslation(['handoff', 'common']);
  const { clipboard, operatorUrlTemplate } = useServices();
  const showToast = useToast();
  const openPage = useOpenPage();
  const tickets = groupOperatorTickets(coupons.filter(({ boughtAt }) => boughtAt === null));

  // One link can pre-fill one ticket; with several, each card has its own.
  const onlyTicket = tickets.length === 1 ? tickets[0] : undefined;
  const prefilledUrl =
    operatorUrlTemplate &&
    onlyTicket &&
    fillOperatorUrl(operatorUrlTemplate, onlyTicket, matchday.number);

  const copyTickets = (): Promise<void> =>
    clipboard.setText(formatTicketsText(tickets, matchday, t)).then(
      () => showToast({ message: t('copied') }),
      () => showToast({ message: t('copyFailure'), tone: 'error' }),
    );

  const header = (
    <View className="px-4 pb-1">
      <View className="gap-3">
        <HandoffSummary matchday={matchday} coupons={coupons} tickets={tickets} />
      </View>
      <SectionTitle
        title={t('whatToMark')}
        trailing={<Pill icon="copy-outline" label={t('copy')} onPress={copyTickets} />}
      />
    </View>
  );
  return (
    <>
      <FlashList
        data={tickets}
        tabIndex={0}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <View className="px-4 pb-3">
            <TicketCard ticket={item} ticketNumber={index + 1} matchday={matchday} />
          </View>
        )}
      />
      <Footer>
        <Button
          icon="open-outline"
          label={t('open')}
          onPress={() => openPage(prefilledUrl || OPERATOR_URL)}
        />
        <Button
          variant="secondary"
          icon="checkmark-circle-outline"
          label={t('markBought')}
          onPress={onMarkBought}
        />
      </Footer>
    </>
  );
}
