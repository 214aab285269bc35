import * as v from 'valibot';

import type { SecureStorage } from '@/shared/services/types';

/** SecureStore allows no colon in a key. */
export const SESSION_KEY = 'quince.v1.session';

const storedSessionSchema = v.object({
  refreshToken: v.string(),
  account: v.object({ id: v.string(), email: v.string() }),
});

export type StoredSession = v.InferOutput<typeof storedSessionSchema>;
export type Account = StoredSession['account'];

/** Resolves to null when the value is missing or invalid; rejects when the read fails. */
export async function readStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  const schema = v.pipe(v.string(), v.parseJson(), storedSessionSchema);
  const result = v.safeParse(schema, await storage.getItem(SESSION_KEY));
  return result.success ? result.output : null;
}

/** Picks its two fields, so that a session token passed along is never written. */
export function writeStoredSession(
  storage: SecureStorage,
  { refreshToken, account }: StoredSession,
): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify({ refreshToken, account }));
}

export function removeStoredSession(storage: SecureStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
