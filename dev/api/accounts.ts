import * as v from 'valibot';

import type { ApiContext } from './context';
import { createEmptyResponse, createJsonResponse } from './responses';
import { readBody, type Route } from './router';
import { createSessionStore, type Session, type SessionStore } from './sessions';
import { createSignInCodes } from './signInCodes';

/** The methods take an address in lower case, as the server stores it. */
export interface AccountsApi extends Pick<
  SessionStore,
  'authenticate' | 'createSession' | 'findAccount' | 'listSessions'
> {
  routes: Route[];
  /** Throws if no code was sent to `email`. */
  getLastCode(email: string): string;
  /** Makes the account's next request fail with 401. */
  revokeSessions(email: string): void;
  /** Calls `listener` with the sessions that each deleted account had. */
  subscribeToDeletion(listener: (sessions: Session[]) => void): void;
}

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/\.[a-z][^.@]*$/),
);
const codeRequestSchema = v.object({
  email: emailSchema,
  language: v.nullish(v.picklist(['en', 'es'])),
});
const signInSchema = v.object({ email: emailSchema, code: v.pipe(v.string(), v.trim()) });
const refreshSchema = v.object({ refreshToken: v.string() });

export function createAccountsApi(context: ApiContext): AccountsApi {
  const codes = createSignInCodes(context);
  const store = createSessionStore(context.getTime);
  const deletionListeners: ((sessions: Session[]) => void)[] = [];

  const routes: Route[] = [
    {
      method: 'POST',
      path: '/v1/auth/codes',
      async handle({ request }) {
        codes.sendCode((await readBody(request, codeRequestSchema)).email);
        return createEmptyResponse(202);
      },
    },
    {
      method: 'POST',
      path: '/v1/auth/sessions',
      async handle({ request }) {
        const { email, code } = await readBody(request, signInSchema);
        codes.redeemCode(email, code);
        return createJsonResponse(store.createSession(email));
      },
    },
    {
      method: 'POST',
      path: '/v1/auth/sessions/refresh',
      async handle({ request }) {
        const { refreshToken } = await readBody(request, refreshSchema);
        return createJsonResponse(store.refreshSession(refreshToken));
      },
    },
    {
      method: 'DELETE',
      path: '/v1/auth/sessions/current',
      handle({ request }) {
        store.revokeSession(store.authenticate(request));
        return createEmptyResponse();
      },
    },
    {
      method: 'DELETE',
      path: '/v1/account',
      handle({ request }) {
        const { email } = store.authenticate(request).account;
        deletionListeners.forEach((listener) => listener(store.listSessions(email)));
        store.deleteAccount(email);
        return createEmptyResponse();
      },
    },
  ];

  return {
    routes,
    authenticate: store.authenticate,
    createSession: store.createSession,
    findAccount: store.findAccount,
    listSessions: store.listSessions,
    getLastCode: codes.getLastCode,
    revokeSessions: (email) => store.listSessions(email).forEach(store.revokeSession),
    subscribeToDeletion(listener) {
      deletionListeners.push(listener);
    },
  };
}
