export const GUEST_OWNER = 'guest';

const KEY_PREFIX = 'quince:v1:coupon:';
const ENTRY_STATES = ['local', 'synced', 'pending', 'deleted', 'rejected'] as const;

/** `local` and `synced` entries have this sequence, so they sort before every queued change. */
export const BASE_SEQUENCE = 0;

export type EntryState = (typeof ENTRY_STATES)[number];

/** Everything that the index and the upload queue need is in the storage key. */
export interface EntryKey {
  owner: string;
  matchdayId: string;
  id: string;
  /** Orders a coupon's entries, and the upload queue. The highest one is what the user sees. */
  sequence: number;
  state: EntryState;
}

/**
 * An account's owner is its e-mail address, not its id: an account that a database restore
 * removed gets a new id at its next sign-in, and must find its coupons again.
 */
export function getAccountOwner(email: string): string {
  return encodeURIComponent(email);
}

export function formatEntryKey({ owner, matchdayId, id, sequence, state }: EntryKey): string {
  return `${KEY_PREFIX}${owner}:${matchdayId}:${id}:${sequence}:${state}`;
}

function isEntryState(value: string | undefined): value is EntryState {
  return (ENTRY_STATES as readonly (string | undefined)[]).includes(value);
}

/** Returns null for a key of another store or of another format version. */
export function parseEntryKey(storageKey: string): EntryKey | null {
  if (!storageKey.startsWith(KEY_PREFIX)) return null;
  const [owner, matchdayId, id, sequenceText, state] = storageKey
    .slice(KEY_PREFIX.length)
    .split(':');
  const sequence = Number(sequenceText);
  if (!owner || !matchdayId || !id || !Number.isInteger(sequence) || !isEntryState(state)) {
    return null;
  }
  return { owner, matchdayId, id, sequence, state };
}

export function isSyncedKey(key: EntryKey): boolean {
  return key.state === 'synced';
}

export function isQueuedKey(key: EntryKey): boolean {
  return key.state === 'pending' || key.state === 'deleted';
}
