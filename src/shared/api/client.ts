import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';
import * as v from 'valibot';

import type { Services } from '../services/types';
import { type Clock, SECOND_MS } from '../time/clock';
import { ApiError } from './errors';
import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const problemSchema = v.object({ code: v.string() });

export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  clock: Pick<Clock, 'recordServerDate'>,
): ApiClient {
  async function fetchWholeResponse(request: Request): Promise<Response> {
    const startedAt = Date.now();
    const response = await services.fetch(request);
    const { status, headers } = response;
    const dateHeader = headers.get('date');
    if (dateHeader !== null) clock.recordServerDate(dateHeader, Date.now() - startedAt);
    // A response proves a connection, whatever the system reports.
    onlineManager.setOnline(true);
    const body = await response.text();
    return new Response(body === '' ? null : body, { status, headers });
  }

  function fetchWithTimeout(request: Request): Promise<Response> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        controller.abort();
        reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`));
      }, REQUEST_TIMEOUT_MS);
      fetchWholeResponse(new Request(request, { signal: controller.signal }))
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  return createClient<paths>({ baseUrl: services.apiUrl, fetch: fetchWithTimeout });
}

/** Resolves to the body of a successful call; rejects with an `ApiError` in every other case. */
export async function readResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call.catch(() => {
    throw ApiError.fromNetworkFailure(!onlineManager.isOnline());
  });
  if (response.ok) return data as Data;

  const retryAfter = response.headers.get('retry-after');
  throw new ApiError(
    response.status,
    v.is(problemSchema, error) ? error.code : 'unknown',
    retryAfter === null ? null : Number(retryAfter),
  );
}
