import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/shared/api/schema.generated';

import {
  getMatchdayId,
  type Matchday,
  type PrizeInput,
  type Publication,
  type ResultInput,
} from '../api/types';

type ImportSource = 'selae' | 'football-data';
type ImportOperation<Source extends ImportSource> = paths[`/v1/admin/imports/${Source}`]['post'];
type ImportReport<Source extends ImportSource> =
  ImportOperation<Source>['responses'][200]['content']['application/json'];

/** Every method rejects, with the problem in its message, when the server refuses. */
export interface AdminClient {
  /** The typed client with the admin key, for the routes that have no method here. */
  http: Client<paths>;
  getMatchday(id: string): Promise<Matchday>;
  listMatchdays(): Promise<Matchday[]>;
  publishMatchday(publication: Publication): Promise<Matchday>;
  setResult(id: string, position: number, result: ResultInput): Promise<Matchday>;
  setPrizes(id: string, prizes: PrizeInput[]): Promise<Matchday>;
  importFile<Source extends ImportSource>(
    source: Source,
    content: string | Uint8Array<ArrayBuffer>,
    query?: Record<string, string>,
  ): Promise<ImportReport<Source>>;
}

function createRequestError(response: Response, problem: string): Error {
  return new Error(`${response.url} answered ${response.status}: ${problem}`);
}

export async function unwrapData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data === undefined) throw createRequestError(response, JSON.stringify(error));
  return data;
}

export function createAdminClient(baseUrl: string, adminKey: string): AdminClient {
  const headers = { Authorization: `Bearer ${adminKey}` };
  const http = createClient<paths>({ baseUrl, headers });

  return {
    http,

    getMatchday: (id) => unwrapData(http.GET('/v1/matchdays/{id}', { params: { path: { id } } })),

    async listMatchdays() {
      const matchdays: Matchday[] = [];
      let cursor: string | undefined;
      do {
        const page = await unwrapData(http.GET('/v1/matchdays', { params: { query: { cursor } } }));
        matchdays.push(...page.matchdays);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return matchdays;
    },

    publishMatchday: (body) =>
      unwrapData(
        http.PUT('/v1/admin/matchdays/{id}', {
          params: { path: { id: getMatchdayId(body) } },
          body,
        }),
      ),

    setResult: (id, position, body) =>
      unwrapData(
        http.PUT('/v1/admin/matchdays/{id}/matches/{position}/result', {
          params: { path: { id, position } },
          body,
        }),
      ),

    setPrizes: (id, prizes) =>
      unwrapData(
        http.PUT('/v1/admin/matchdays/{id}/prizes', { params: { path: { id } }, body: { prizes } }),
      ),

    async importFile(source, content, query = {}) {
      const url = `${baseUrl}/v1/admin/imports/${source}?${new URLSearchParams(query)}`;
      const response = await fetch(url, { method: 'POST', headers, body: content });
      if (!response.ok) throw createRequestError(response, await response.text());
      return response.json();
    },
  };
}
