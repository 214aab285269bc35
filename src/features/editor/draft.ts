import * as v from 'valibot';

import { countCombinations, deriveMode } from '@/domain/picks';
import {
  applyReduction,
  countReducedBets,
  GUARANTEED_HITS,
  identifyReduction,
} from '@/domain/reductions';
import { type CouponContent, PLENO_GOALS, PLENO_POSITION, ROW_COUNT } from '@/domain/types';

const goalsSchema = v.nullable(v.picklist(PLENO_GOALS));

export const draftSchema = v.object({
  /** Also the id that the coupon is saved under, so that saving twice gives one coupon. */
  id: v.string(),
  /** The account that was signed in when the draft was started; null for a guest. */
  accountId: v.nullable(v.string()),
  matchdayId: v.string(),
  name: v.string(),
  mode: v.picklist(['single', 'multiple']),
  picks: v.pipe(v.array(v.pipe(v.string(), v.regex(/^1?X?2?$/))), v.length(ROW_COUNT)),
  pleno: v.object({ home: goalsSchema, away: goalsSchema }),
  reduction: v.nullable(
    v.variant('kind', [
      v.object({ kind: v.literal('guarantee'), guaranteedHits: v.picklist(GUARANTEED_HITS) }),
      v.object({ kind: v.literal('official'), number: v.number() }),
    ]),
  ),
  /** Imported columns. The picks only summarise them, and cannot be toggled. */
  importedColumns: v.nullable(v.array(v.string())),
  /** The times of the saved coupon that the draft edits; null for a new coupon. */
  original: v.nullable(v.object({ createdAt: v.string(), updatedAt: v.string() })),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftIdentity = Pick<Draft, 'id' | 'accountId' | 'matchdayId'>;
export type DraftBets = Pick<Draft, 'picks' | 'reduction' | 'importedColumns'>;

export function createEmptyDraft(identity: DraftIdentity): Draft {
  return {
    ...identity,
    name: '',
    mode: 'single',
    picks: Array<string>(ROW_COUNT).fill(''),
    pleno: { home: null, away: null },
    reduction: null,
    importedColumns: null,
    original: null,
  };
}

export function createDraftFromCoupon(identity: DraftIdentity, coupon: CouponContent): Draft {
  const reduction = identifyReduction(coupon);
  return {
    ...createEmptyDraft(identity),
    name: coupon.name ?? '',
    mode: coupon.mode,
    picks: coupon.picks,
    pleno: coupon.pleno,
    reduction,
    importedColumns: reduction ? null : coupon.columns,
  };
}

/** Null when no reduction is chosen, or when the chosen one does not fit the picks. */
export function countReducedDraftBets({ picks, reduction }: DraftBets): number | null {
  return reduction && countReducedBets(picks, reduction);
}

/** The number of bets that are paid for. */
export function countDraftBets(draft: DraftBets): number {
  return (
    draft.importedColumns?.length ?? countReducedDraftBets(draft) ?? countCombinations(draft.picks)
  );
}

/** The positions, from 1 to 15, that still need a pick. */
export function listEmptyPositions({ picks, pleno }: Pick<Draft, 'picks' | 'pleno'>): number[] {
  const positions = picks.flatMap((pick, rowIndex) => (pick === '' ? [rowIndex + 1] : []));
  return pleno.home === null || pleno.away === null ? [...positions, PLENO_POSITION] : positions;
}

export function isBlankDraft(draft: Draft): boolean {
  const { picks, pleno, name } = draft;
  return picks.join('') === '' && pleno.home === null && pleno.away === null && name === '';
}

/** Null while a row is empty, and for a multiple that is played in full. */
export function getDraftColumns(draft: DraftBets): string[] | null {
  if (draft.picks.includes('')) return null;
  return draft.importedColumns ?? (draft.reduction && applyReduction(draft.picks, draft.reduction));
}

/** Null while a position is empty. */
export function toCouponContent(draft: Draft, savedAt: string): CouponContent | null {
  const { home, away } = draft.pleno;
  if (home === null || away === null || draft.picks.includes('')) return null;

  const bets = { picks: draft.picks, pleno: { home, away }, columns: getDraftColumns(draft) };
  return {
    ...bets,
    matchdayId: draft.matchdayId,
    // The server refuses control characters, which pasted text can hold.
    name: draft.name.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null,
    mode: deriveMode(bets),
    boughtAt: null,
    createdAt: draft.original?.createdAt ?? savedAt,
    updatedAt: savedAt,
  };
}
