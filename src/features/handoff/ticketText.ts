import type { OperatorTicket } from '@/domain/operatorTickets';
import { formatPleno } from '@/domain/results';
import type { Matchday } from '@/shared/api/types';

import { formatMatchLines } from './matchLines';
import type { HandoffTranslator } from './shareText';

/** Multiple · 12 bets */
export function describeTicket(ticket: OperatorTicket, t: HandoffTranslator): string {
  const kind =
    ticket.kind === 'official'
      ? t('ticket.official', { number: ticket.reductionNumber })
      : t(`ticket.${ticket.kind}`);
  return `${kind} · ${t('common:bets', { count: ticket.betCount })}`;
}

/** The copied text: a simple ticket's columns one a line, or a multiple's picks match by match. */
export function formatTicketsText(
  tickets: readonly OperatorTicket[],
  matchday: Matchday,
  t: HandoffTranslator,
): string {
  const blocks = tickets.map((ticket, index) =>
    [
      `${t('ticket.title', { number: index + 1 })} · ${describeTicket(ticket, t)}`,
      ...(ticket.kind === 'simple'
        ? ticket.columns
        : formatMatchLines(ticket.picks, matchday.matches)),
      `${t('common:pleno')}: ${formatPleno(ticket.pleno)}`,
    ].join('\n'),
  );
  const title = `${t('share.game')} · ${t('common:matchday', { number: matchday.number })}`;
  return [title, ...blocks].join('\n\n');
}
