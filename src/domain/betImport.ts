import { parseBetLine, splitFields, splitLines } from './betLines';
import { countCombinations, derivePicks } from './picks';
import { applyReduction } from './reductions';
import { formatPleno, isSamePleno } from './results';
import { hasShareMarker, parseShareLine, type ShareLine } from './shareCode';
import { MAX_BET_COUNT, type Bets, type Pleno } from './types';

export interface ImportedCoupon extends Pick<Bets, 'picks' | 'columns'> {
  /** Null for the lines of a bet file, which name no matchday. */
  matchdayId: string | null;
  /** Null for lines with 14 signs only. */
  pleno: Pleno | null;
}

export interface ImportError {
  code: 'invalid_line' | 'bet_limit_exceeded' | 'missing_columns';
  /** Counted from 1, blank and comment lines included. */
  lineNumber: number;
}

export type ImportResult = { coupons: ImportedCoupon[] } | { error: ImportError };

interface SourceLine {
  lineNumber: number;
  fields: string[];
}

/** A line that starts like this is a bet, valid or not, and never a shared message's prose. */
const BET_PREFIX_PATTERN = /^[1X2]{8}/;

/**
 * Reads a bet file or a shared message. Bet lines become one coupon for each Pleno. The first
 * error rejects the whole text.
 */
export function parseImportText(text: string): ImportResult {
  const lines = splitLines(text)
    .map((line, index) => ({ lineNumber: index + 1, fields: splitFields(line) }))
    .filter(({ fields }) => fields.length > 0);
  const isMessage = lines.some(({ fields }) => hasShareMarker(fields));
  const coupons: ImportedCoupon[] = [];
  const groups = new Map<string, { pleno: Pleno | null; columns: string[] }>();
  let nextIndex = 0;

  for (const [index, { lineNumber, fields }] of lines.entries()) {
    if (index < nextIndex) continue;
    if (hasShareMarker(fields)) {
      const shareLine = parseShareLine(fields);
      if (!shareLine) return createError('invalid_line', lineNumber);
      nextIndex = index + 1 + (shareLine.columnCount ?? 0);
      const result = readSharedCoupon(shareLine, lineNumber, lines.slice(index + 1, nextIndex));
      if ('error' in result) return result;
      coupons.push(result);
      continue;
    }

    const bet = parseBetLine(fields);
    if (!bet) {
      if (isMessage && !BET_PREFIX_PATTERN.test(fields.join(''))) continue;
      return createError('invalid_line', lineNumber);
    }
    const key = bet.pleno ? formatPleno(bet.pleno) : '';
    const group = groups.get(key) ?? { pleno: bet.pleno, columns: [] };
    if (group.columns.length === MAX_BET_COUNT)
      return createError('bet_limit_exceeded', lineNumber);
    group.columns.push(bet.column);
    groups.set(key, group);
  }

  for (const { pleno, columns } of groups.values()) coupons.push(createCoupon(columns, pleno));
  return { coupons };
}

function readSharedCoupon(
  { matchdayId, picks, pleno, officialNumber, columnCount }: ShareLine,
  lineNumber: number,
  columnLines: readonly SourceLine[],
): ImportedCoupon | { error: ImportError } {
  if (officialNumber !== null) {
    const columns = applyReduction(picks, { kind: 'official', number: officialNumber });
    return columns
      ? { matchdayId, picks, pleno, columns }
      : createError('invalid_line', lineNumber);
  }
  if ((columnCount ?? countCombinations(picks)) > MAX_BET_COUNT) {
    return createError('bet_limit_exceeded', lineNumber);
  }
  if (columnCount === null) return { matchdayId, picks, pleno, columns: null };
  if (columnLines.length < columnCount) return createError('missing_columns', lineNumber);

  const coveredColumnPattern = new RegExp(picks.map((pick) => `[${pick}]`).join(''));
  const columns: string[] = [];
  for (const line of columnLines) {
    const bet = parseBetLine(line.fields);
    if (!bet?.pleno || !isSamePleno(bet.pleno, pleno) || !coveredColumnPattern.test(bet.column)) {
      return createError('invalid_line', line.lineNumber);
    }
    columns.push(bet.column);
  }
  return { matchdayId, picks, pleno, columns };
}

/** Columns that are every combination of their signs, once each, are an ordinary coupon. */
function createCoupon(columns: string[], pleno: Pleno | null): ImportedCoupon {
  const picks = derivePicks(columns);
  const isFullMultiple =
    countCombinations(picks) === columns.length && new Set(columns).size === columns.length;
  return { matchdayId: null, picks, pleno, columns: isFullMultiple ? null : columns };
}

function createError(code: ImportError['code'], lineNumber: number): { error: ImportError } {
  return { error: { code, lineNumber } };
}
