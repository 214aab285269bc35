import { DAY_MS } from '@/shared/time/clock';

import type { Matchday } from '../api/types';
import { buildRound, FIRST_DIVISION_TEAMS, type Fixture, SECOND_DIVISION_TEAMS } from './fixtures';
import { createRandom } from './random';

const DIVISIONS = { SP1: FIRST_DIVISION_TEAMS, SP2: SECOND_DIVISION_TEAMS };
const WEEK_MS = 7 * DAY_MS;
const WEEKS_PER_YEAR = 52;
const ROUNDS_PER_SEASON = 38;
const PAST_SEASON_COUNT = 2;
const BOOKMAKER_OVERROUND = 1.05;
/** This match of every matchday has no odds, so that its percentages come from past results. */
const POSITION_WITHOUT_ODDS = 12;

export interface LeagueMatch extends Fixture {
  division: string;
  /** `2027-01-16` */
  date: string;
  score: { homeGoals: number; awayGoals: number } | null;
  /** Of the signs 1, X and 2. */
  probabilities: [number, number, number];
  hasOdds: boolean;
}

interface Round {
  number: number;
  time: number;
  /** The matchday that holds the round's matches, if any. */
  matchday?: Matchday;
}

function drawGoals(getRandom: () => number, meanGoals: number): number {
  const shotCount = 8;
  const shots = Array.from({ length: shotCount }, getRandom);
  return shots.filter((shot) => shot < meanGoals / shotCount).length;
}

function buildMatch(
  division: string,
  teams: string[],
  fixture: Fixture,
  round: Round,
): LeagueMatch {
  const { homeTeam, awayTeam } = fixture;
  // From -1 to 1; the lists have the strongest team first.
  const homeEdge =
    (teams.indexOf(awayTeam) - teams.indexOf(homeTeam)) / FIRST_DIVISION_TEAMS.length;
  const draw = 0.3 - 0.12 * Math.abs(homeEdge);
  const homeWin = (1 - draw) * (0.58 + 0.36 * homeEdge);

  const match = round.matchday?.matches.find((candidate) => candidate.homeTeam === homeTeam);
  const date = new Date(match?.kickoff ?? round.time).toISOString().slice(0, 10);
  const getRandom = createRandom(`${date}-${homeTeam}`);
  const { homeGoals, awayGoals } = match ?? {
    homeGoals: drawGoals(getRandom, 1.45 + 0.8 * homeEdge),
    awayGoals: drawGoals(getRandom, 1.1 - 0.7 * homeEdge),
  };
  const isPlayed = !round.matchday || round.matchday.status === 'scrutinised';
  return {
    ...fixture,
    division,
    date,
    score: isPlayed && homeGoals !== null && awayGoals !== null ? { homeGoals, awayGoals } : null,
    probabilities: [homeWin, draw, 1 - homeWin - draw],
    hasOdds: match?.position !== POSITION_WITHOUT_ODDS,
  };
}

function listRounds(matchdays: Matchday[]): Round[] {
  const published = matchdays
    .map((matchday) => ({ number: matchday.number, time: Date.parse(matchday.closesAt), matchday }))
    .sort((first, second) => first.time - second.time);
  const [earliest] = published;
  if (!earliest) return [];

  const rounds: Round[] = [];
  for (let yearsAgo = PAST_SEASON_COUNT; yearsAgo >= 0; yearsAgo -= 1) {
    const roundCount = yearsAgo === 0 ? earliest.number - 1 : ROUNDS_PER_SEASON;
    for (let number = 1; number <= roundCount; number += 1) {
      const weeksAgo = earliest.number - number + yearsAgo * WEEKS_PER_YEAR;
      rounds.push({ number, time: earliest.time - weeksAgo * WEEK_MS });
    }
  }
  return [...rounds, ...published];
}

/** The league rounds of the sample `matchdays`, after generated weekly rounds that lead up to them. */
export function buildLeagueMatches(matchdays: Matchday[]): LeagueMatch[] {
  return listRounds(matchdays).flatMap((round) =>
    Object.entries(DIVISIONS).flatMap(([division, teams]) =>
      buildRound(teams, round.number).map((fixture) => buildMatch(division, teams, fixture, round)),
    ),
  );
}

/** A file in football-data.co.uk's format, for `POST /v1/admin/imports/football-data`. */
export function buildLeagueCsv(matchdays: Matchday[]): string {
  const rows = buildLeagueMatches(matchdays).map((match) => [
    match.division,
    match.date.split('-').reverse().join('/'),
    match.homeTeam,
    match.awayTeam,
    match.score?.homeGoals,
    match.score?.awayGoals,
    ...match.probabilities.map((probability) =>
      match.hasOdds ? (1 / (probability * BOOKMAKER_OVERROUND)).toFixed(2) : '',
    ),
  ]);
  return ['Div,Date,HomeTeam,AwayTeam,FTHG,FTAG,AvgH,AvgD,AvgA', ...rows, ''].join('\r\n');
}
