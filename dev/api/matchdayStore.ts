import { PRIZE_CATEGORIES } from '@/domain/types';

import { applyResult, deriveStatus, hasBegun, isDecided } from './matchdayRules';
import { createFieldError, ProblemError } from './responses';
import {
  getMatchdayId,
  type Match,
  type Matchday,
  type PrizeInput,
  type Publication,
  type ResultInput,
} from './types';

type StoredMatchday = Omit<Matchday, 'status' | 'syncEpoch'>;

export interface MatchdayStore {
  findMatchday(id: string): Matchday | undefined;
  /** Throws a `not_found` problem for an unknown `id`. */
  getMatchday(id: string): Matchday;
  listMatchdays(): Matchday[];
  publishMatchday(publication: Publication): Matchday;
  setResult(id: string, position: number, result: ResultInput): Matchday;
  setPrizes(id: string, prizes: PrizeInput[]): Matchday;
  /** Calls `listener` with each changed matchday. Returns the unsubscribe function. */
  subscribe(listener: (matchday: Matchday) => void): () => void;
}

const NO_RESULT = {
  state: 'scheduled',
  homeGoals: null,
  awayGoals: null,
  resultSign: null,
  resultPleno: null,
  replacedAt: null,
} as const;

function mergeFixtures(publication: Publication, existing: Match[], timestamp: string): Match[] {
  return [...publication.matches]
    .sort((first, second) => first.position - second.position)
    .map(({ position, homeTeam, awayTeam, kickoff = null }) => {
      const fixture = { position, homeTeam, awayTeam, kickoff };
      const match = existing[position - 1];
      if (!match) {
        return { id: `${getMatchdayId(publication)}-${position}`, ...fixture, ...NO_RESULT };
      }
      const isReplaced = match.homeTeam !== homeTeam || match.awayTeam !== awayTeam;
      return { ...match, ...fixture, replacedAt: isReplaced ? timestamp : match.replacedAt };
    });
}

export function createMatchdayStore(
  getTime: () => number,
  getSyncEpoch: () => string,
): MatchdayStore {
  const storedById = new Map<string, StoredMatchday>();
  const listeners = new Set<(matchday: Matchday) => void>();

  function addDerivedFields(stored: StoredMatchday): Matchday {
    const matchday = { ...stored, syncEpoch: getSyncEpoch() };
    return { ...matchday, status: deriveStatus(matchday, getTime()) };
  }

  function getStored(id: string): StoredMatchday {
    const stored = storedById.get(id);
    if (!stored) throw new ProblemError(404, 'not_found', `matchday ${id} does not exist`);
    return stored;
  }

  /** A write that changes nothing keeps the revision and notifies nobody. */
  function commitWrite(updated: StoredMatchday): Matchday {
    if (JSON.stringify(updated) === JSON.stringify(storedById.get(updated.id))) {
      return addDerivedFields(updated);
    }
    const stored = { ...updated, revision: updated.revision + 1 };
    storedById.set(stored.id, stored);
    const matchday = addDerivedFields(stored);
    listeners.forEach((listener) => listener(matchday));
    return matchday;
  }

  return {
    findMatchday: (id) => (storedById.has(id) ? addDerivedFields(getStored(id)) : undefined),

    getMatchday: (id) => addDerivedFields(getStored(id)),

    listMatchdays: () =>
      [...storedById.values()]
        .map(addDerivedFields)
        .sort(
          (first, second) =>
            Date.parse(second.closesAt) - Date.parse(first.closesAt) ||
            (second.id > first.id ? 1 : -1),
        ),

    publishMatchday(publication) {
      const id = getMatchdayId(publication);
      const existing = storedById.get(id);
      const timestamp = new Date(getTime()).toISOString();
      if (existing?.matches.some(hasBegun) && Date.parse(publication.closesAt) > getTime()) {
        throw createFieldError('closesAt', 'must not be in the future once a result is known');
      }
      return commitWrite({
        id,
        season: publication.season,
        number: publication.number,
        revision: existing?.revision ?? 0,
        opensAt: publication.opensAt ?? null,
        closesAt: publication.closesAt,
        publishedAt: existing?.publishedAt ?? timestamp,
        jackpotCents: publication.jackpotCents,
        betPriceCents: publication.betPriceCents,
        matches: mergeFixtures(publication, existing?.matches ?? [], timestamp),
        prizes: existing?.prizes ?? [],
      });
    },

    setResult(id, position, result) {
      const stored = getStored(id);
      const matches = stored.matches.map((match) =>
        match.position === position ? applyResult(match, result) : match,
      );
      if (matches.some(hasBegun) && getTime() < Date.parse(stored.closesAt)) {
        throw new ProblemError(409, 'matchday_open', `matchday ${id} closes at ${stored.closesAt}`);
      }
      return commitWrite({ ...stored, matches });
    },

    setPrizes(id, inputs) {
      const stored = getStored(id);
      if (!stored.matches.every(isDecided)) {
        throw new ProblemError(409, 'results_incomplete', `matchday ${id} has an undecided match`);
      }
      const prizes = PRIZE_CATEGORIES.flatMap((category) =>
        inputs
          .filter((input) => input.category === category)
          .map(({ winners, prizePerWinnerCents = null }) => ({
            category,
            winners,
            prizePerWinnerCents,
          })),
      );
      return commitWrite({ ...stored, prizes });
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
