import * as v from 'valibot';

import { preferencesSchema } from '@/features/notifications/preferences';

import type { AccountsApi } from './accounts';
import { createEmptyResponse, createFieldError } from './responses';
import { readBody, type Route, type RouteInput } from './router';
import type { Session } from './sessions';

const installationSchema = v.object({
  deviceToken: v.pipe(v.string(), v.regex(/^[\w:.-]{1,1024}$/)),
  platform: v.picklist(['ios', 'android']),
  language: v.picklist(['en', 'es']),
  ageConfirmed: v.nullish(v.boolean()),
  couponMatchdayIds: v.pipe(v.array(v.string()), v.maxLength(2000)),
  preferences: preferencesSchema,
});
type InstallationInput = v.InferOutput<typeof installationSchema>;

export interface InstallationsApi {
  routes: Route[];
  /** `email` is that of the bound account, and null for a guest. */
  list(): (InstallationInput & { email: string | null })[];
}

function readInstallationId({ params }: RouteInput): string {
  if (!v.is(v.pipe(v.string(), v.uuid()), params.id))
    throw createFieldError('id', 'must be a UUID');
  return params.id;
}

/** Stores installations and sends nothing: messages come from the real server's outbox only. */
export function createInstallationsApi(accounts: AccountsApi): InstallationsApi {
  const installations = new Map<string, { input: InstallationInput; session: Session | null }>();

  function getBoundEmail(session: Session | null): string | null {
    if (!session) return null;
    const { email } = session.account;
    return accounts.listSessions(email).includes(session) ? email : null;
  }

  accounts.subscribeToDeletion((sessions) => {
    for (const [id, { session }] of installations) {
      if (session && sessions.includes(session)) installations.delete(id);
    }
  });

  const routes: Route[] = [
    {
      method: 'PUT',
      path: '/v1/installations/{id}',
      async handle(routeInput) {
        const { request } = routeInput;
        const session = request.headers.has('Authorization')
          ? accounts.authenticate(request)
          : null;
        const id = readInstallationId(routeInput);
        const input = await readBody(request, installationSchema);
        for (const [otherId, other] of installations) {
          if (other.input.deviceToken === input.deviceToken) installations.delete(otherId);
        }
        installations.set(id, { input, session });
        return createEmptyResponse();
      },
    },
    {
      method: 'DELETE',
      path: '/v1/installations/{id}',
      handle(routeInput) {
        installations.delete(readInstallationId(routeInput));
        return createEmptyResponse();
      },
    },
  ];

  return {
    routes,
    list: () =>
      [...installations.values()].map(({ input, session }) => ({
        ...input,
        email: getBoundEmail(session),
      })),
  };
}
