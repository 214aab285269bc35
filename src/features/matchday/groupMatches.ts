import type { Match } from '@/shared/api/types';

export interface MatchGroup {
  /** The first kick-off of the day; null for the matches whose kick-off is unknown. */
  firstKickoff: string | null;
  matches: Match[];
}

const getKickoffTime = ({ kickoff }: Match): number => (kickoff === null ? 0 : Date.parse(kickoff));

/** Groups by the phone's calendar day, in kick-off order. Unknown kick-offs come first. */
export function groupMatchesByDay(matches: readonly Match[]): MatchGroup[] {
  const groups = new Map<string, MatchGroup>();
  const sortedMatches = [...matches].sort(
    (first, second) =>
      getKickoffTime(first) - getKickoffTime(second) || first.position - second.position,
  );
  for (const match of sortedMatches) {
    const day = new Date(getKickoffTime(match)).toDateString();
    const group = groups.get(day) ?? { firstKickoff: match.kickoff, matches: [] };
    group.matches.push(match);
    groups.set(day, group);
  }
  return [...groups.values()];
}
