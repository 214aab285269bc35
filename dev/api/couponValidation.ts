import * as v from 'valibot';

import { countBets, deriveMode } from '@/domain/picks';
import {
  MAX_BET_COUNT,
  MAX_NAME_LENGTH,
  PLENO_GOALS,
  ROW_COUNT,
  type CouponContent,
} from '@/domain/types';

import { createFieldError, ProblemError } from './responses';

/** The server answers in UTC, and omits a zero fraction. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => new Date(text).toISOString().replace('.000Z', 'Z')),
);

export const couponWriteSchema = v.object({
  matchdayId: v.pipe(v.string(), v.nonEmpty()),
  name: v.nullish(v.pipe(v.string(), v.excludes('\0')), null),
  mode: v.picklist(['single', 'multiple']),
  picks: v.pipe(v.array(v.string()), v.length(ROW_COUNT)),
  pleno: v.object({ home: v.picklist(PLENO_GOALS), away: v.picklist(PLENO_GOALS) }),
  columns: v.nullish(v.pipe(v.array(v.string()), v.nonEmpty()), null),
  boughtAt: v.nullish(timestampSchema, null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  baseRevision: v.pipe(v.number(), v.integer(), v.minValue(0)),
  syncEpoch: v.nullish(v.string(), null),
});

function validateSigns({ picks, columns }: CouponContent): void {
  picks.forEach((pick, index) => {
    if (pick === '' || !/^1?X?2?$/.test(pick)) {
      throw createFieldError(`picks[${index}]`, 'must be signs in the order 1, X, 2');
    }
  });
  columns?.forEach((column, index) => {
    const isCovered = picks.every((pick, rowIndex) => pick.includes(column.charAt(rowIndex)));
    if (column.length !== ROW_COUNT || !isCovered) {
      throw createFieldError(`columns[${index}]`, `must be ${ROW_COUNT} signs among the picks`);
    }
  });
}

/** Returns `content` as the server stores it, or throws the problem that refuses it. */
export function validateContent(content: CouponContent): CouponContent {
  if ([...(content.name ?? '')].length > MAX_NAME_LENGTH) {
    throw createFieldError('name', `must have at most ${MAX_NAME_LENGTH} characters`);
  }
  validateSigns(content);
  const mode = deriveMode(content);
  if (mode === 'multiple' && content.mode === 'single') {
    throw createFieldError('mode', 'must be multiple');
  }
  if (countBets(content) > MAX_BET_COUNT) {
    const field = content.columns ? 'columns' : 'picks';
    const detail = `${field} make ${countBets(content)} bets; the limit is ${MAX_BET_COUNT}`;
    throw new ProblemError(400, 'bet_limit_exceeded', detail, { field });
  }
  return { ...content, mode };
}
