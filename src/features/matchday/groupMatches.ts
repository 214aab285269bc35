import type { Match } from '@/shared/api/types';

export interface MatchGroup {
  /** The start of the day, in milliseconds since the Unix epoch; null for unknown kick-offs. */
  dayStart: number | null;
  matches: Match[];
}

/** Groups by the phone's calendar day, keeping the coupon's order. Unknown kick-offs come first. */
export function groupMatchesByDay(matches: readonly Match[]): MatchGroup[] {
  const groups = new Map<number | null, MatchGroup>();
  for (const match of matches) {
    const dayStart = match.kickoff === null ? null : new Date(match.kickoff).setHours(0, 0, 0, 0);
    const group = groups.get(dayStart) ?? { dayStart, matches: [] };
    group.matches.push(match);
    groups.set(dayStart, group);
  }
  return [...groups.values()].sort(
    (first, second) => (first.dayStart ?? 0) - (second.dayStart ?? 0),
  );
}
