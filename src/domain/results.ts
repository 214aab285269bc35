import {
  PLENO_GOALS,
  PLENO_POSITION,
  ROW_COUNT,
  type MatchdayResults,
  type Pleno,
  type PlenoGoals,
  type Sign,
} from './types';

export function getSignFromGoals(homeGoals: number, awayGoals: number): Sign {
  if (homeGoals === awayGoals) return 'X';
  return homeGoals > awayGoals ? '1' : '2';
}

export function toPlenoGoals(goalCount: number): PlenoGoals {
  return (['0', '1', '2'] as const)[goalCount] ?? 'M';
}

/** Returns the signs of rows 1 to 14, with null for an undecided row. */
export function getResultSigns({ matches }: MatchdayResults): (Sign | null)[] {
  return matches.slice(0, ROW_COUNT).map((match) => match.resultSign);
}

export function getResultPleno({ matches }: MatchdayResults): Pleno | null {
  return matches[PLENO_POSITION - 1]?.resultPleno ?? null;
}

export function formatPleno({ home, away }: Pleno): string {
  return `${home}-${away}`;
}

export function isSamePleno(first: Pleno, second: Pleno): boolean {
  return first.home === second.home && first.away === second.away;
}

/** Null unless both arguments are `0`, `1`, `2` or `M`. */
export function parsePleno(
  homeText: string | undefined,
  awayText: string | undefined,
): Pleno | null {
  const home = PLENO_GOALS.find((goals) => goals === homeText);
  const away = PLENO_GOALS.find((goals) => goals === awayText);
  return home && away ? { home, away } : null;
}
