import { type ApiClient, readResponse } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { AuthHeaders } from '@/state/session';

export type InstallationInput = Schemas['InstallationInput'];

export async function putInstallation(
  api: ApiClient,
  id: string,
  body: InstallationInput,
  headers: AuthHeaders,
): Promise<void> {
  await readResponse(
    api.PUT('/v1/installations/{id}', { params: { path: { id } }, body, headers }),
  );
}

export async function deleteInstallation(api: ApiClient, id: string): Promise<void> {
  await readResponse(api.DELETE('/v1/installations/{id}', { params: { path: { id } } }));
}
