import { calculateCostCents, countBets } from '@/domain/picks';
import type { CouponContent } from '@/domain/types';

import type { ApiContext } from './context';
import { createFieldError, ProblemError } from './responses';
import type { Matchday, Schemas } from './types';

/** A deleted coupon stays, with null content. */
interface CouponRow {
  id: string;
  revision: number;
  content: CouponContent | null;
}

/** One account's coupons. */
export interface CouponTable {
  revision: number;
  restoredRevision: number;
  syncEpoch: string;
  /** By ascending revision. */
  rowsById: Map<string, CouponRow>;
}

export interface CouponStore {
  findCoupon(id: string): Schemas['Coupon'] | undefined;
  listRowsAfter(revision: number): CouponRow[];
  putCoupon(id: string, content: CouponContent, baseRevision: number): void;
  deleteCoupon(id: string, deletedAt: string, baseRevision: number): void;
}

// The schema gives every content the same key order and time format.
const isEqual = (first: CouponContent, second: CouponContent): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

function assertCurrentRevision(baseRevision: number, { revision }: CouponRow): void {
  if (baseRevision === revision) return;
  const detail = `baseRevision is ${baseRevision}, but the coupon is at ${revision}`;
  throw new ProblemError(409, 'revision_conflict', detail);
}

function assertBeforeClosing(field: string, time: string, { closesAt }: Matchday): void {
  if (Date.parse(time) < Date.parse(closesAt)) return;
  throw new ProblemError(409, 'matchday_closed', `${field} must be before ${closesAt}`, { field });
}

function validateChange(stored: CouponContent, changed: CouponContent, matchday: Matchday): void {
  if (isEqual({ ...stored, boughtAt: changed.boughtAt }, changed)) return;
  if (stored.matchdayId !== changed.matchdayId) {
    throw createFieldError('matchdayId', 'must not change');
  }
  if (stored.boughtAt !== null && stored.boughtAt === changed.boughtAt) {
    throw new ProblemError(409, 'coupon_bought', 'a bought coupon cannot be edited');
  }
  assertBeforeClosing('updatedAt', changed.updatedAt, matchday);
}

function deriveStatus({ boughtAt }: CouponContent, { prizes }: Matchday): Schemas['CouponStatus'] {
  if (prizes.some((prize) => prize.prizePerWinnerCents !== null)) return 'settled';
  return boughtAt === null ? 'saved' : 'bought';
}

/** The rules of server/src/coupons/write.rs, in the same order. */
export function openCouponStore(table: CouponTable, { matchdays }: ApiContext): CouponStore {
  function writeRow(id: string, content: CouponContent | null): void {
    table.revision += 1;
    table.rowsById.delete(id);
    table.rowsById.set(id, { id, revision: table.revision, content });
  }

  return {
    findCoupon(id) {
      const row = table.rowsById.get(id);
      if (!row?.content) return undefined;
      const matchday = matchdays.getMatchday(row.content.matchdayId);
      return {
        id,
        ...row.content,
        betCount: countBets(row.content),
        costCents: calculateCostCents(row.content, matchday.betPriceCents),
        status: deriveStatus(row.content, matchday),
        revision: row.revision,
      };
    },

    listRowsAfter: (revision) =>
      [...table.rowsById.values()].filter((row) => row.revision > revision),

    putCoupon(id, content, baseRevision) {
      const matchday = matchdays.findMatchday(content.matchdayId);
      if (!matchday) {
        const detail = `matchday ${content.matchdayId} does not exist`;
        throw new ProblemError(404, 'matchday_not_found', detail, { field: 'matchdayId' });
      }
      const row = table.rowsById.get(id);
      if (row) {
        if (!row.content) throw new ProblemError(409, 'coupon_deleted', 'the coupon was deleted');
        if (isEqual(row.content, content)) return;
        assertCurrentRevision(baseRevision, row);
        validateChange(row.content, content, matchday);
      } else {
        assertBeforeClosing('updatedAt', content.updatedAt, matchday);
      }
      writeRow(id, content);
    },

    deleteCoupon(id, deletedAt, baseRevision) {
      const row = table.rowsById.get(id);
      if (row) {
        if (!row.content) return;
        assertCurrentRevision(baseRevision, row);
        assertBeforeClosing('deletedAt', deletedAt, matchdays.getMatchday(row.content.matchdayId));
      }
      writeRow(id, null);
    },
  };
}
