import { countCodeBets, decodeColumnIndexes, findBestCode } from './coveringCodes';
import { countCombinations, countPickShape, expandColumns, type PickShape } from './picks';
import OFFICIAL_TABLES from './tables/officialReductions.json';
import { SIGNS, type Bets } from './types';

export const GUARANTEED_HITS = [13, 12, 11] as const;
export type GuaranteedHits = (typeof GUARANTEED_HITS)[number];

export type Reduction =
  { kind: 'guarantee'; guaranteedHits: GuaranteedHits } | { kind: 'official'; number: number };

export interface OfficialReduction extends PickShape {
  number: number;
  /** Verified against every outcome. Number 6 is often advertised as 12, and guarantees 9. */
  guaranteedHits: number;
  /** Each lists the doubles, then the triples. `1`, `X` and `2` index the row's picks. */
  columns: string[];
}

export const OFFICIAL_REDUCTIONS: readonly OfficialReduction[] = OFFICIAL_TABLES.map((table) => ({
  ...table,
  columns: table.columns.split(' '),
}));

export function findOfficialReduction(picks: readonly string[]): OfficialReduction | undefined {
  const { doubleCount, tripleCount } = countPickShape(picks);
  return OFFICIAL_REDUCTIONS.find(
    (official) => official.doubleCount === doubleCount && official.tripleCount === tripleCount,
  );
}

/** Returns columns of which one has `guaranteedHits` or more if all 14 results are in `picks`. */
export function reducePicks(picks: readonly string[], guaranteedHits: GuaranteedHits): string[] {
  const code = findBestCode(countPickShape(picks), guaranteedHits);
  const rowsFromLast = [
    ...listRows(picks, 3).slice(0, code.tripleCount),
    ...listRows(picks, 2).slice(0, code.doubleCount),
  ].reverse();

  return decodeColumnIndexes(code).flatMap((columnIndex) => {
    const narrowedPicks = [...picks];
    let quotient = columnIndex;
    for (const { pick, rowIndex } of rowsFromLast) {
      narrowedPicks[rowIndex] = pick.charAt(quotient % pick.length);
      quotient = Math.floor(quotient / pick.length);
    }
    return expandColumns(narrowedPicks);
  });
}

/** Null where `reduction` does not fit `picks` or saves nothing. Builds no columns. */
export function countReducedBets(picks: readonly string[], reduction: Reduction): number | null {
  if (reduction.kind === 'official') {
    const official = findOfficialReduction(picks);
    return official?.number === reduction.number ? official.columns.length : null;
  }
  const shape = countPickShape(picks);
  const betCount = countCodeBets(findBestCode(shape, reduction.guaranteedHits), shape);
  return betCount < countCombinations(picks) ? betCount : null;
}

/** Null where `reduction` does not fit `picks` or saves nothing. No row may be empty. */
export function applyReduction(picks: readonly string[], reduction: Reduction): string[] | null {
  if (countReducedBets(picks, reduction) === null) return null;
  if (reduction.kind === 'guarantee') return reducePicks(picks, reduction.guaranteedHits);

  const rows = [...listRows(picks, 2), ...listRows(picks, 3)];
  return (findOfficialReduction(picks)?.columns ?? []).map((tableColumn) => {
    const signs = [...picks];
    rows.forEach(({ pick, rowIndex }, tableIndex) => {
      signs[rowIndex] = pick.charAt(SIGNS.findIndex((sign) => sign === tableColumn[tableIndex]));
    });
    return signs.join('');
  });
}

/** Lists the reductions that fit `picks`: the official one first, then by falling guarantee. */
export function listReductions(picks: readonly string[]): Reduction[] {
  const official = findOfficialReduction(picks);
  const reductions: Reduction[] = [
    ...(official ? [{ kind: 'official', number: official.number } as const] : []),
    ...GUARANTEED_HITS.map((guaranteedHits) => ({ kind: 'guarantee', guaranteedHits }) as const),
  ];
  return reductions.filter((reduction) => countReducedBets(picks, reduction) !== null);
}

/** Returns the reduction of `picks` that gives exactly `columns`, in any order. */
export function identifyReduction({
  picks,
  columns,
}: Pick<Bets, 'picks' | 'columns'>): Reduction | null {
  if (!columns) return null;
  const matchesColumns = (reduction: Reduction): boolean => {
    if (countReducedBets(picks, reduction) !== columns.length) return false;
    const columnSet = new Set(columns);
    return applyReduction(picks, reduction)?.every((column) => columnSet.has(column)) ?? false;
  };
  return listReductions(picks).find(matchesColumns) ?? null;
}

function listRows(
  picks: readonly string[],
  signCount: number,
): { pick: string; rowIndex: number }[] {
  return picks
    .map((pick, rowIndex) => ({ pick, rowIndex }))
    .filter(({ pick }) => pick.length === signCount);
}
