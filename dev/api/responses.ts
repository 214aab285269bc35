import type { Schemas } from './types';

/** Thrown by a route to answer with `application/problem+json`. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['Problem']['code'],
    detail: string,
    readonly options: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(detail);
  }
}

export function createFieldError(field: string, detail: string): ProblemError {
  return new ProblemError(400, 'invalid_request', `${field} ${detail}`, { field });
}

export function createJsonResponse<Body>(body: Body, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createEmptyResponse(status = 204): Response {
  return new Response(null, { status });
}

export function createProblemResponse({ status, code, message, options }: ProblemError): Response {
  const response = createJsonResponse<Schemas['Problem']>(
    { status, code, title: code, detail: message, field: options.field ?? null },
    status,
  );
  response.headers.set('Content-Type', 'application/problem+json');
  if (options.retryAfterSeconds !== undefined) {
    response.headers.set('Retry-After', String(options.retryAfterSeconds));
  }
  return response;
}
