import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  fillOperatorUrl,
  MIN_TICKET_BET_COUNT,
  type OperatorTicket,
} from '@/domain/operatorTickets';
import { hasSign } from '@/domain/picks';
import { ROW_COUNT, SIGNS } from '@/domain/types';
import type { Matchday } from '@/shared/api/types';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Chip } from '@/shared/components/ui/Chip';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import { useServices } from '@/shared/services/context';

import { type TicketCell, TicketRow } from './TicketRow';
import { describeTicket } from './ticketText';
import { useOpenOperatorPage } from './useOpenOperatorPage';

/** A multiple shows 1, X and 2 with its picks marked; a simple ticket shows one cell a column. */
function listRowCells(ticket: OperatorTicket, rowIndex: number): TicketCell[] {
  if (ticket.kind === 'simple') {
    return ticket.columns.map((column) => ({ text: column.charAt(rowIndex), isMarked: true }));
  }
  return SIGNS.map((sign) => ({
    text: sign,
    isMarked: hasSign(ticket.picks[rowIndex] ?? '', sign),
  }));
}

interface TicketCardProps {
  ticket: OperatorTicket;
  ticketNumber: number;
  matchday: Matchday;
}

export function TicketCard({ ticket, ticketNumber, matchday }: TicketCardProps): ReactElement {
  const { t } = useTranslation(['handoff', 'common']);
  const { formatMoney } = useFormatters();
  const { operatorUrlTemplate } = useServices();
  const openOperatorPage = useOpenOperatorPage();
  const prefilledUrl =
    operatorUrlTemplate && fillOperatorUrl(operatorUrlTemplate, ticket, matchday.number);
  const plenoCells = [ticket.pleno.home, ticket.pleno.away].map((text) => ({
    text,
    isMarked: true,
  }));

  return (
    <Card>
      <View className="items-start gap-2 p-3">
        <View className="w-full flex-row gap-3">
          <View className="flex-1">
            <Text role="heading" weight="bold">
              {t('ticket.title', { number: ticketNumber })}
            </Text>
            <Text size="xs" tone="muted">
              {describeTicket(ticket, t)}
            </Text>
          </View>
          <Text weight="heavy" isTabular>
            {formatMoney(ticket.betCount * matchday.betPriceCents)}
          </Text>
        </View>
        {ticket.betCount < MIN_TICKET_BET_COUNT && (
          <Chip tone="warning" icon="warning-outline" label={t('ticket.lone')} />
        )}
        {ticket.kind === 'official' && (
          <Text size="sm" tone="warning">
            {t('ticket.officialNote', { number: ticket.reductionNumber })}
          </Text>
        )}
      </View>
      {matchday.matches.map((match, index) => (
        <TicketRow
          key={match.position}
          match={match}
          cells={index < ROW_COUNT ? listRowCells(ticket, index) : plenoCells}
        />
      ))}
      {prefilledUrl ? (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('ticket.openPrefilled')}
          onPress={() => openOperatorPage(prefilledUrl)}
          className="m-3"
        />
      ) : null}
    </Card>
  );
}
