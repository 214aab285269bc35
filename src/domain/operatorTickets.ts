import { countBets, listColumns } from './picks';
import { identifyReduction } from './reductions';
import { formatPleno } from './results';
import type { Bets, Pleno } from './types';

/** What the player marks on one of the operator's tickets. */
export type OperatorTicket = { pleno: Pleno; betCount: number } & (
  | { kind: 'simple'; columns: string[] }
  | { kind: 'multiple'; picks: string[] }
  | { kind: 'official'; picks: string[]; reductionNumber: number }
);

/** The operator sells no ticket with fewer bets. */
export const MIN_TICKET_BET_COUNT = 2;
const MAX_SIMPLE_COLUMN_COUNT = 8;

/**
 * Arranges the coupons of one matchday as tickets, without adding or dropping a bet. Singles, and
 * columns that are not an official reduction, share simple tickets when their Pleno is the same.
 */
export function groupOperatorTickets(coupons: readonly Bets[]): OperatorTicket[] {
  const tickets: OperatorTicket[] = [];
  const simpleGroups = new Map<string, { pleno: Pleno; columns: string[] }>();

  for (const coupon of coupons) {
    const { picks, pleno } = coupon;
    const betCount = countBets(coupon);
    const reduction = identifyReduction(coupon);
    if (reduction?.kind === 'official') {
      tickets.push({ kind: 'official', picks, pleno, betCount, reductionNumber: reduction.number });
    } else if (!coupon.columns && betCount > 1) {
      tickets.push({ kind: 'multiple', picks, pleno, betCount });
    } else {
      const columns = simpleGroups.get(formatPleno(pleno))?.columns ?? [];
      simpleGroups.set(formatPleno(pleno), { pleno, columns: columns.concat(listColumns(coupon)) });
    }
  }

  for (const group of simpleGroups.values()) {
    for (const columns of splitColumns(group.columns)) {
      tickets.push({ kind: 'simple', columns, pleno: group.pleno, betCount: columns.length });
    }
  }
  return tickets;
}

/**
 * Fills `{matchday}`, `{signs}`, `{pleno}` and `{reduction}` in `template`. Null for an official
 * reduction when `template` has no `{reduction}`: the page would price the full multiple.
 */
export function fillOperatorUrl(
  template: string,
  ticket: OperatorTicket,
  matchdayNumber: number,
): string | null {
  if (ticket.kind === 'official' && !template.includes('{reduction}')) return null;
  const values: Record<string, string | number> = {
    matchday: matchdayNumber,
    signs: (ticket.kind === 'simple' ? ticket.columns : ticket.picks).join(','),
    pleno: formatPleno(ticket.pleno),
    reduction: ticket.kind === 'official' ? ticket.reductionNumber : '',
  };
  return template.replace(/\{(matchday|signs|pleno|reduction)\}/g, (_, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
}

/** Fills each ticket, except that 9 remaining columns split 7 + 2 so that none is left alone. */
function splitColumns(columns: readonly string[]): string[][] {
  const chunks: string[][] = [];
  let start = 0;
  while (start < columns.length) {
    const leavesLoneColumn = columns.length - start === MAX_SIMPLE_COLUMN_COUNT + 1;
    const end = start + MAX_SIMPLE_COLUMN_COUNT - (leavesLoneColumn ? 1 : 0);
    chunks.push(columns.slice(start, end));
    start = end;
  }
  return chunks;
}
