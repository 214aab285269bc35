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
import { useOpenPage } from '@/shared/services/useOpenPage';

import { type TicketCell, TicketRow } from './TicketRow';
import { describeTicket } from './ticketText';

/** A multiple shows 1, X and 2 with its picks marked; a simple ticket shows one cell a column. */
function listRowCells(ticket: OperatorTicket, rowIndex: number): TicketCell[] {
  if (ticket.kind === 'simple') {
    return ticket.columns.map((column, index) => ({
      text: column.charAt(rowIndex),
      style: index % 2 === 0 ? 'marked' : 'plain',
    }));
  }
  return SIGNS.map((sign) => ({
    text: sign,
    style: hasSign(ticket.picks[rowIndex] ?? '', sign) ? 'marked' : 'unmarked',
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
  const openPage = useOpenPage();
  const prefilledUrl =
    operatorUrlTemplate && fillOperatorUrl(operatorUrlTemplate, ticket, matchday.number);
  const plenoCells = [ticket.pleno.home, ticket.pleno.away].map((text) => ({
    text,
    style: 'marked' as const,
  }));

  return (
    <Card>
      <View className="items-start gap-2 p-3">
        <View className="w-full">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text role="heading" weight="bold">
              {t('ticket.title', { number: ticketNumber })}
            </Text>
            <Text weight="heavy" isTabular>
              {formatMoney(ticket.betCount * matchday.betPriceCents)}
            </Text>
          </View>
          <Text size="xs" tone="muted">
            {describeTicket(ticket, t)}
          </Text>
          {ticket.kind === 'simple' && ticket.betCount > 1 && (
            <Text size="xs" tone="muted">
              {t('ticket.columns')}
            </Text>
          )}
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
          onPress={() => openPage(prefilledUrl)}
          className="m-3"
        />
      ) : null}
    </Card>
  );
}
