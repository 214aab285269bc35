import * as v from 'valibot';

import type { KeyValueStorage } from '@/shared/services/types';

const checkpointSchema = v.object({
  accountId: v.string(),
  syncEpoch: v.string(),
  cursor: v.string(),
});

/** How far an account's download has got, and which database its revisions belong to. */
export type Checkpoint = v.InferOutput<typeof checkpointSchema>;

function getCheckpointKey(owner: string): string {
  return `quince:v1:sync:${owner}`;
}

/** Resolves to null when the value is missing or invalid; rejects when the read fails. */
export async function readCheckpoint(
  storage: KeyValueStorage,
  owner: string,
): Promise<Checkpoint | null> {
  const schema = v.pipe(v.string(), v.parseJson(), checkpointSchema);
  const result = v.safeParse(schema, await storage.getItem(getCheckpointKey(owner)));
  return result.success ? result.output : null;
}

export function writeCheckpoint(
  storage: KeyValueStorage,
  owner: string,
  checkpoint: Checkpoint,
): Promise<void> {
  return storage.setItem(getCheckpointKey(owner), JSON.stringify(checkpoint));
}

export function removeCheckpoint(storage: KeyValueStorage, owner: string): Promise<void> {
  return storage.removeItem(getCheckpointKey(owner));
}
