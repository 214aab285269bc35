import { randomUUID } from 'node:crypto';

import type { Backend } from './backends';

/** Untyped, so that a test can send what the schema forbids. */
export function createClient(backend: Backend, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await backend.fetch(path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: unknown) => sendRequest('POST', path, body),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type Client = ReturnType<typeof createClient>;

export function generateEmail() {
  return `player-${randomUUID()}@example.com`;
}

export async function receiveCode(backend: Backend, email: string) {
  await createClient(backend).post('/v1/auth/codes', { email });
  return backend.takeSignInCode(email);
}

/** Signs in to a new account. */
export async function signIn(backend: Backend) {
  const email = generateEmail();
  const code = await receiveCode(backend, email);
  const { body: tokens } = await createClient(backend).post('/v1/auth/sessions', { email, code });
  return { ...tokens, client: createClient(backend, tokens.sessionToken) };
}

/** The expected value for `toMatchObject` on a response. */
export function buildProblem(status: number, code: string, field: string | null = null) {
  return { status, body: { status, code, field } };
}
