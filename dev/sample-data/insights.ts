import { PLENO_POSITION } from '@/domain/types';

import type { Match, Matchday, Schemas } from '../api/types';
import { buildLeagueMatches, type LeagueMatch } from './league';
import { getSeason } from './publication';

const PAST_MATCH_COUNT = 5;
const OUTCOME_POINTS = { W: 3, D: 1, L: 0 };
const SAMPLE_PLENO = {
  home: { '0': 21, '1': 33, '2': 26, M: 20 },
  away: { '0': 36, '1': 37, '2': 19, M: 8 },
};

type PastMatch = Schemas['PastMatch'];

function listResults(results: PastMatch[], team: string): PastMatch[] {
  return results.filter(({ homeTeam, awayTeam }) => homeTeam === team || awayTeam === team);
}

function getOutcome({ homeTeam, homeGoals, awayGoals }: PastMatch, team: string): 'W' | 'D' | 'L' {
  if (homeGoals === awayGoals) return 'D';
  return homeGoals > awayGoals === (homeTeam === team) ? 'W' : 'L';
}

function takeLatest(results: PastMatch[]): PastMatch[] {
  return results.slice(-PAST_MATCH_COUNT).reverse();
}

function getForm(results: PastMatch[], team: string): string {
  const latest = listResults(results, team).slice(-PAST_MATCH_COUNT);
  return latest.map((result) => getOutcome(result, team)).join('');
}

/** Highest first. */
function countPoints(results: PastMatch[]): { team: string; points: number }[] {
  const pointsByTeam = new Map<string, number>();
  for (const result of results) {
    for (const team of [result.homeTeam, result.awayTeam]) {
      const points = OUTCOME_POINTS[getOutcome(result, team)];
      pointsByTeam.set(team, (pointsByTeam.get(team) ?? 0) + points);
    }
  }
  return [...pointsByTeam]
    .map(([team, points]) => ({ team, points }))
    .sort((first, second) => second.points - first.points);
}

function buildInsight(
  match: Match,
  listed: LeagueMatch,
  league: LeagueMatch[],
  updatedAt: string,
): Schemas['MatchInsight'] {
  const { homeTeam, awayTeam, division, probabilities } = listed;
  const results = league.flatMap(({ date, score, ...other }) =>
    score && other.division === division && date < listed.date
      ? { date, homeTeam: other.homeTeam, awayTeam: other.awayTeam, ...score }
      : [],
  );
  const season = getSeason(Date.parse(listed.date));
  const table = countPoints(results.filter(({ date }) => getSeason(Date.parse(date)) === season));
  const homeIndex = table.findIndex(({ team }) => team === homeTeam);
  const awayIndex = table.findIndex(({ team }) => team === awayTeam);
  const hasTable = table.length > 0;
  const pctHome = Math.round(100 * probabilities[0]);
  const pctDraw = Math.round(100 * probabilities[1]);
  return {
    matchId: match.id,
    position: match.position,
    pctHome,
    pctDraw,
    pctAway: 100 - pctHome - pctDraw,
    source: listed.hasOdds ? 'odds' : 'model',
    updatedAt,
    homeForm: getForm(results, homeTeam),
    awayForm: getForm(results, awayTeam),
    homeResults: takeLatest(listResults(results, homeTeam)),
    awayResults: takeLatest(listResults(results, awayTeam)),
    homePosition: hasTable ? homeIndex + 1 : null,
    awayPosition: hasTable ? awayIndex + 1 : null,
    homePoints: table[homeIndex]?.points ?? null,
    awayPoints: table[awayIndex]?.points ?? null,
    homeDivision: hasTable ? division : null,
    awayDivision: hasTable ? division : null,
    headToHead: takeLatest(listResults(listResults(results, homeTeam), awayTeam)),
    pleno: match.position === PLENO_POSITION ? SAMPLE_PLENO : null,
  };
}

/** Plausible insights for the sample league's matches. The server's model and tie-breaks are absent. */
export function buildSampleInsights(matchday: Matchday): Schemas['MatchInsight'][] {
  const league = buildLeagueMatches([matchday]);
  const newestFirst = [...league].reverse();
  return matchday.matches.flatMap((match) => {
    const listed = newestFirst.find(
      ({ homeTeam, awayTeam }) => homeTeam === match.homeTeam && awayTeam === match.awayTeam,
    );
    return listed ? buildInsight(match, listed, league, matchday.publishedAt) : [];
  });
}
