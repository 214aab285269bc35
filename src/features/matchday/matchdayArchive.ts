import * as v from 'valibot';

import type { Matchday } from '@/shared/api/types';
import type { KeyValueStorage } from '@/shared/services/types';

import { matchdaySchema } from './matchdaySchema';

interface ArchivedMatchday {
  matchday: Matchday;
  /** Milliseconds since the Unix epoch, on the phone's own clock. */
  receivedAt: number;
}

/**
 * Holds each matchday under its own key, without expiry, so that old coupons are scored offline.
 * The server can supply any of them again, so a failed read or write counts as an absent one.
 */
export interface MatchdayArchive {
  read(id: string): Promise<ArchivedMatchday | null>;
  write(matchday: Matchday): Promise<void>;
  listMissingIds(ids: readonly string[]): Promise<string[]>;
}

const storedValueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ matchday: matchdaySchema, receivedAt: v.number() }),
);

const getKey = (id: string): string => `quince:v1:matchday:${id}`;

export function createMatchdayArchive(storage: KeyValueStorage): MatchdayArchive {
  return {
    async read(id) {
      const value = await storage.getItem(getKey(id)).catch(() => null);
      const result = v.safeParse(storedValueSchema, value);
      return result.success ? result.output : null;
    },
    write: (matchday) =>
      storage
        .setItem(getKey(matchday.id), JSON.stringify({ matchday, receivedAt: Date.now() }))
        .catch(() => undefined),
    async listMissingIds(ids) {
      const keys = new Set(await storage.getAllKeys().catch(() => []));
      return ids.filter((id) => !keys.has(getKey(id)));
    },
  };
}
