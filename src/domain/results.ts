import {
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
