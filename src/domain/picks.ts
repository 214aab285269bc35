import { ROW_COUNT, SIGNS, type Bets, type CouponMode, type Sign } from './types';

export interface PickShape {
  doubleCount: number;
  tripleCount: number;
}

export function hasSign(pick: string, sign: Sign): boolean {
  return pick.includes(sign);
}

export function listSigns(pick: string): Sign[] {
  return SIGNS.filter((sign) => hasSign(pick, sign));
}

/** Returns the new pick, which is `''` when no sign is left. Single mode replaces the sign. */
export function toggleSign(pick: string, sign: Sign, mode: CouponMode): string {
  if (hasSign(pick, sign)) return pick.replace(sign, '');
  return mode === 'single' ? sign : listSigns(pick + sign).join('');
}

export function countPickShape(picks: readonly string[]): PickShape {
  return {
    doubleCount: picks.filter((pick) => pick.length === 2).length,
    tripleCount: picks.filter((pick) => pick.length === 3).length,
  };
}

export function countShapeCombinations({ doubleCount, tripleCount }: PickShape): number {
  return 2 ** doubleCount * 3 ** tripleCount;
}

/** An empty row counts as one sign. */
export function countCombinations(picks: readonly string[]): number {
  return countShapeCombinations(countPickShape(picks));
}

export function countBets({ picks, columns }: Pick<Bets, 'picks' | 'columns'>): number {
  return columns ? columns.length : countCombinations(picks);
}

export function calculateCostCents(
  bets: Pick<Bets, 'picks' | 'columns'>,
  betPriceCents: number,
): number {
  return countBets(bets) * betPriceCents;
}

/** `single` means one sign in every row and one bet; an imported line can repeat. */
export function deriveMode(bets: Pick<Bets, 'picks' | 'columns'>): CouponMode {
  return countCombinations(bets.picks) > 1 || countBets(bets) > 1 ? 'multiple' : 'single';
}

/** Gives each empty row one sign. `random` returns a number in [0, 1). */
export function fillRandomPicks(picks: readonly string[], random: () => number): string[] {
  return picks.map((pick) => pick || SIGNS.join('').charAt(Math.floor(random() * SIGNS.length)));
}

/** Lists every combination of `picks`; the last row changes fastest. */
export function expandColumns(picks: readonly string[]): string[] {
  let columns = [''];
  for (const pick of picks) {
    const extendedColumns: string[] = [];
    for (const column of columns) {
      for (const sign of pick) extendedColumns.push(column + sign);
    }
    columns = extendedColumns;
  }
  return columns;
}

/** Lists the columns that are paid for. */
export function listColumns({ picks, columns }: Pick<Bets, 'picks' | 'columns'>): string[] {
  return columns ?? expandColumns(picks);
}

/** Returns, for each row, the signs that at least one column uses. */
export function derivePicks(columns: readonly string[]): string[] {
  return Array.from({ length: ROW_COUNT }, (_, rowIndex) =>
    SIGNS.filter((sign) => columns.some((column) => column[rowIndex] === sign)).join(''),
  );
}
