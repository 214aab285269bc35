import { getExternalEventId } from '../sample-data/publication';
import { simulateMatch } from '../sample-data/simulation';
import type { Matchday } from '../api/types';
import { startHttpService, type HttpService } from './http';

function buildScores(matchday: Matchday, time: number): object[] {
  return matchday.matches.map((match) => {
    const { state, homeGoals = null, awayGoals = null } = simulateMatch(matchday, match, time);
    return {
      externalEventId: getExternalEventId(matchday.id, match.position),
      state,
      homeGoals,
      awayGoals,
      observedAt: new Date(time).toISOString(),
    };
  });
}

/** A stand-in for `SCORE_FEED_URL` that reports the simulated scores of sample matchdays. */
export function startScoreFeed(getMatchdaysInPlay: () => Matchday[]): Promise<HttpService> {
  return startHttpService((_request, response) => {
    const scores = getMatchdaysInPlay().flatMap((matchday) => buildScores(matchday, Date.now()));
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify({ scores }));
  });
}
