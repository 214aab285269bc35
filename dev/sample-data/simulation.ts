import { MINUTE_MS } from '@/shared/time/clock';

import type { Match, Matchday, ResultInput } from '../api/types';
import { createRandom } from './random';

/** Sample matches are short, so that a goal comes every minute or two. */
export const MATCH_MINUTES = 15;
const HALFTIME_MINUTE = 7;
const GOAL_PROBABILITY_PER_MINUTE = { home: 0.11, away: 0.08 };
const VOID_POSITION = 11;

function countGoals(seed: string, side: 'home' | 'away', elapsedMinutes: number): number {
  const getRandom = createRandom(`${seed}-${side}`);
  let goalCount = 0;
  for (let minute = 0; minute < MATCH_MINUTES; minute += 1) {
    const isGoal = getRandom() < GOAL_PROBABILITY_PER_MINUTE[side] && minute !== HALFTIME_MINUTE;
    const goalMinute = minute + getRandom();
    if (isGoal && goalMinute <= elapsedMinutes) goalCount += 1;
  }
  return goalCount;
}

/** How `match` stands at `time`. One match of every fifth matchday is void, with a drawn sign. */
export function simulateMatch(matchday: Matchday, match: Match, time: number): ResultInput {
  const elapsedMinutes = (time - Date.parse(match.kickoff ?? matchday.closesAt)) / MINUTE_MS;
  if (elapsedMinutes < 0) return { state: 'scheduled' };
  if (matchday.number % 5 === 0 && match.position === VOID_POSITION) {
    return { state: 'void', resultSign: 'X' };
  }

  const seed = `${matchday.number}-${match.position}`;
  const goals = {
    homeGoals: countGoals(seed, 'home', elapsedMinutes),
    awayGoals: countGoals(seed, 'away', elapsedMinutes),
  };
  if (elapsedMinutes >= MATCH_MINUTES) return { state: 'finished', ...goals };
  return { state: Math.floor(elapsedMinutes) === HALFTIME_MINUTE ? 'halftime' : 'live', ...goals };
}

export function hasEnded(matchday: Matchday, time: number): boolean {
  return matchday.matches.every((match) =>
    ['finished', 'void'].includes(simulateMatch(matchday, match, time).state),
  );
}
