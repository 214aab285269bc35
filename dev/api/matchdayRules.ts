// The server's derivations, repeated here so that the app can run without it.
import { PLENO_POSITION, type PlenoGoals, type Sign } from '@/domain/types';

import { createFieldError } from './responses';
import type { Match, Matchday, ResultInput } from './types';

function deriveSign(homeGoals: number, awayGoals: number): Sign {
  if (homeGoals === awayGoals) return 'X';
  return homeGoals > awayGoals ? '1' : '2';
}

function derivePlenoGoals(goals: number): PlenoGoals {
  return (['0', '1', '2'] as const)[goals] ?? 'M';
}

export function isDecided(match: Match): boolean {
  return (match.position === PLENO_POSITION ? match.resultPleno : match.resultSign) !== null;
}

/** A sign or Pleno that the operator fixed wins over the goals. */
export function applyResult(match: Match, result: ResultInput): Match {
  const { state, homeGoals = null, awayGoals = null } = result;
  const hasFinalScore = state === 'finished' && homeGoals !== null && awayGoals !== null;
  const derivedSign = hasFinalScore ? deriveSign(homeGoals, awayGoals) : null;
  const derivedPleno =
    hasFinalScore && match.position === PLENO_POSITION
      ? { home: derivePlenoGoals(homeGoals), away: derivePlenoGoals(awayGoals) }
      : null;

  const updated: Match = {
    ...match,
    state,
    homeGoals,
    awayGoals,
    resultSign: result.resultSign ?? derivedSign,
    resultPleno: result.resultPleno ?? derivedPleno,
  };
  if (state === 'finished' && !isDecided(updated)) {
    throw createFieldError('homeGoals', 'is required for a finished match with no fixed result');
  }
  return updated;
}

export function hasBegun(match: Match): boolean {
  return match.state === 'live' || match.state === 'halftime' || isDecided(match);
}

export function deriveStatus(matchday: Omit<Matchday, 'status'>, time: number): Matchday['status'] {
  if (matchday.prizes.length > 0) return 'scrutinised';
  if (matchday.matches.every(isDecided)) return 'finished';
  if (matchday.matches.some(hasBegun)) return 'live';
  if (time >= Date.parse(matchday.closesAt)) return 'closed';
  return matchday.opensAt !== null && time < Date.parse(matchday.opensAt) ? 'upcoming' : 'open';
}
