import { formatBetLines } from './betLines';
import { identifyReduction } from './reductions';
import { formatPleno, parsePleno } from './results';
import { ROW_COUNT, type Bets, type Pleno } from './types';

/**
 * The line of a share text that the importer reads: `#Quince 2026-27-23 1X,2,1,… M-0`. Before the
 * picks, `R4` names an official reduction and `C24` says that the coupon's 24 bet lines follow.
 * The Pleno is last so that a truncated or wrapped line is invalid, never another coupon.
 */
export interface ShareLine {
  matchdayId: string;
  picks: string[];
  pleno: Pleno;
  officialNumber: number | null;
  columnCount: number | null;
}

const MARKER = '#Quince';
const LINE_PATTERN = /^(\d{4}-\d{2}-\d{1,3})(?: R([1-9])| C([1-9]\d*))? ([1X2 ]+) (.)-(.)$/;
const PICK_PATTERN = /^1?X?2?$/;

/** Picks alone would give the reader the full multiple, so a reduction or the columns go too. */
export function formatShareCode(coupon: Bets & { matchdayId: string }): string {
  const head = `${MARKER} ${coupon.matchdayId}`;
  const tail = `${coupon.picks.join(',')} ${formatPleno(coupon.pleno)}`;
  if (!coupon.columns) return `${head} ${tail}`;

  const reduction = identifyReduction(coupon);
  return reduction?.kind === 'official'
    ? `${head} R${reduction.number} ${tail}`
    : `${head} C${coupon.columns.length} ${tail}\n${formatBetLines(coupon)}`;
}

/** The marker counts at the start of a line only, where a share text never puts a name. */
export function hasShareMarker(fields: readonly string[]): boolean {
  return fields[0] === MARKER.toUpperCase();
}

export function parseShareLine(fields: readonly string[]): ShareLine | null {
  const [, matchdayId, officialNumber, columnCount, pickList = '', homeGoals, awayGoals] =
    LINE_PATTERN.exec(fields.slice(1).join(' ')) ?? [];
  const picks = pickList.split(' ');
  const pleno = parsePleno(homeGoals, awayGoals);
  const hasValidPicks =
    picks.length === ROW_COUNT && picks.every((pick) => PICK_PATTERN.test(pick));
  if (!matchdayId || !pleno || !hasValidPicks) return null;

  return {
    matchdayId,
    picks,
    pleno,
    officialNumber: officialNumber ? Number(officialNumber) : null,
    columnCount: columnCount ? Number(columnCount) : null,
  };
}
