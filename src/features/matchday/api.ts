import { type ApiClient, readResponse } from '@/shared/api/client';
import type { Matchday } from '@/shared/api/types';

export async function fetchCurrentMatchdays(api: ApiClient): Promise<Matchday[]> {
  return (await readResponse(api.GET('/v1/matchdays/current'))).matchdays;
}

export function fetchMatchday(api: ApiClient, id: string): Promise<Matchday> {
  return readResponse(api.GET('/v1/matchdays/{id}', { params: { path: { id } } }));
}
