import { type ApiClient, readResponse } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { Language } from '@/shared/i18n/languages';

export type SessionTokens = Schemas['SessionTokens'];
export type AuthHeaders = Record<string, string>;

export async function requestCode(
  api: ApiClient,
  email: string,
  language: Language,
): Promise<void> {
  await readResponse(api.POST('/v1/auth/codes', { body: { email, language } }));
}

export function verifyCode(api: ApiClient, email: string, code: string): Promise<SessionTokens> {
  return readResponse(api.POST('/v1/auth/sessions', { body: { email, code } }));
}

export function refreshSession(api: ApiClient, refreshToken: string): Promise<SessionTokens> {
  return readResponse(api.POST('/v1/auth/sessions/refresh', { body: { refreshToken } }));
}

export async function revokeSession(api: ApiClient, headers: AuthHeaders): Promise<void> {
  await readResponse(api.DELETE('/v1/auth/sessions/current', { headers }));
}

export async function deleteAccount(api: ApiClient, headers: AuthHeaders): Promise<void> {
  await readResponse(api.DELETE('/v1/account', { headers }));
}
