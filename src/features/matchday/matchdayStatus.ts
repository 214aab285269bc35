import type { Match, Matchday, MatchdayStatus } from '@/shared/api/types';

/** The status at `nowMs`. A cached matchday opens and closes on time, with no new response. */
export function getMatchdayStatus(matchday: Matchday, nowMs: number): MatchdayStatus {
  const { status, opensAt, closesAt } = matchday;
  if (status !== 'upcoming' && status !== 'open') return status;
  if (nowMs >= Date.parse(closesAt)) return 'closed';
  return opensAt !== null && nowMs < Date.parse(opensAt) ? 'upcoming' : 'open';
}

export function hasClosed(status: MatchdayStatus): boolean {
  return status !== 'upcoming' && status !== 'open';
}

export function isMatchInPlay({ state }: Match): boolean {
  return state === 'live' || state === 'halftime';
}

export function hasPrizeAmounts({ prizes }: Matchday): boolean {
  return (
    prizes.length > 0 &&
    prizes.every((prize) => prize.winners === 0 || prize.prizePerWinnerCents !== null)
  );
}

/** True from the first kick-off until the prize amounts are published. */
export function needsPolling(matchday: Matchday, nowMs: number): boolean {
  const status = getMatchdayStatus(matchday, nowMs);
  if (status !== 'closed') return hasClosed(status) && !hasPrizeAmounts(matchday);
  return matchday.matches.some(({ kickoff }) => kickoff === null || Date.parse(kickoff) <= nowMs);
}

/** The matchday that Home opens on: in play, else on sale, else the last by closing time. */
export function findFeaturedMatchday(matchdays: Matchday[], nowMs: number): Matchday | undefined {
  const findByStatus = (status: MatchdayStatus): Matchday | undefined =>
    matchdays.find((matchday) => getMatchdayStatus(matchday, nowMs) === status);
  return findByStatus('live') ?? findByStatus('closed') ?? findByStatus('open') ?? matchdays.at(-1);
}
