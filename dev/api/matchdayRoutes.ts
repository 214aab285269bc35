import type { MatchdayStore } from './matchdayStore';
import { createJsonResponse } from './responses';
import type { Route } from './router';
import type { Matchday } from './types';

const DEFAULT_PAGE_SIZE = 20;

/** Those on sale or in play, and the latest finished one, by closing time. */
function selectCurrent(newestFirst: Matchday[]): Matchday[] {
  const latestFinished = newestFirst.find(
    ({ status }) => status === 'finished' || status === 'scrutinised',
  );
  return newestFirst
    .filter(
      (matchday) =>
        matchday === latestFinished || ['open', 'closed', 'live'].includes(matchday.status),
    )
    .reverse();
}

function selectPage(
  newestFirst: Matchday[],
  query: URLSearchParams,
): { matchdays: Matchday[]; nextCursor: string | null; seasons: string[] } {
  const season = query.get('season');
  const limit = Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  const filtered = newestFirst.filter((matchday) => !season || matchday.season === season);
  const start = filtered.findIndex(({ id }) => id === query.get('cursor')) + 1;
  const matchdays = filtered.slice(start, start + limit);
  return {
    matchdays,
    nextCursor: start + limit < filtered.length ? (matchdays.at(-1)?.id ?? null) : null,
    seasons: [...new Set(newestFirst.map((matchday) => matchday.season))].sort().reverse(),
  };
}

export function createMatchdayRoutes(store: MatchdayStore): Route[] {
  return [
    {
      method: 'GET',
      path: '/v1/matchdays/current',
      handle: () => createJsonResponse({ matchdays: selectCurrent(store.listMatchdays()) }),
    },
    {
      method: 'GET',
      path: '/v1/matchdays',
      handle: ({ query }) => createJsonResponse(selectPage(store.listMatchdays(), query)),
    },
    {
      method: 'GET',
      path: '/v1/matchdays/{id}',
      handle: ({ params: { id = '' } }) => createJsonResponse(store.getMatchday(id)),
    },
  ];
}
