import * as v from 'valibot';

import type { paths } from '@/shared/api/schema.generated';

import { createFieldError, createProblemResponse, ProblemError } from './responses';

export interface RouteInput {
  request: Request;
  /** Values of the path's `{name}` segments. */
  params: Record<string, string | undefined>;
  query: URLSearchParams;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: keyof paths;
  handle(input: RouteInput): Response | Promise<Response>;
}

function matchPath(template: string, pathname: string): RouteInput['params'] | null {
  const templateSegments = template.split('/');
  const segments = pathname.split('/').map(decodeURIComponent);
  if (segments.length !== templateSegments.length) return null;

  const params: RouteInput['params'] = {};
  for (const [index, segment] of templateSegments.entries()) {
    if (segment.startsWith('{')) params[segment.slice(1, -1)] = segments[index];
    else if (segment !== segments[index]) return null;
  }
  return params;
}

/** Answers with the first route that matches `request`. */
export async function routeRequest(routes: Route[], request: Request): Promise<Response> {
  const url = new URL(request.url);
  try {
    for (const route of routes) {
      const params = route.method === request.method && matchPath(route.path, url.pathname);
      if (params) return await route.handle({ request, params, query: url.searchParams });
    }
    throw new ProblemError(404, 'not_found', `no route for ${request.method} ${url.pathname}`);
  } catch (error) {
    if (error instanceof ProblemError) return createProblemResponse(error);
    throw error;
  }
}

/** Reads the JSON body, or throws an `invalid_request` problem that names the first bad field. */
export async function readBody<Schema extends v.GenericSchema>(
  request: Request,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  const body: unknown = await request.json().catch(() => {
    throw new ProblemError(400, 'invalid_request', 'the body is not JSON');
  });
  const result = v.safeParse(schema, body);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw createFieldError(v.getDotPath(issue) ?? 'body', issue.message);
}
