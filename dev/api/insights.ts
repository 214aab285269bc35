import { buildSampleInsights } from '../sample-data/insights';
import type { ApiContext } from './context';
import { createJsonResponse } from './responses';
import type { Route } from './router';
import type { Schemas } from './types';

export interface InsightsApi {
  routes: Route[];
  /** What the route answers: the sample league's insights, unless they were set. */
  getInsights(matchdayId: string): Schemas['MatchInsight'][];
  setInsights(matchdayId: string, insights: Schemas['MatchInsight'][]): void;
}

export function createInsightsApi({ matchdays }: ApiContext): InsightsApi {
  const insightsByMatchdayId = new Map<string, Schemas['MatchInsight'][]>();

  function getInsights(matchdayId: string): Schemas['MatchInsight'][] {
    const matchday = matchdays.getMatchday(matchdayId);
    return insightsByMatchdayId.get(matchdayId) ?? buildSampleInsights(matchday);
  }

  return {
    getInsights,
    setInsights: (matchdayId, insights) => void insightsByMatchdayId.set(matchdayId, insights),
    routes: [
      {
        method: 'GET',
        path: '/v1/matchdays/{id}/insights',
        handle: ({ params: { id: matchdayId = '' } }) =>
          createJsonResponse<Schemas['MatchdayInsights']>({
            matchdayId,
            insights: getInsights(matchdayId),
          }),
      },
    ],
  };
}
