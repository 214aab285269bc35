import type { KeyValueStorage } from '@/shared/services/types';

import { parseEntry, type Entry } from './entry';
import { formatEntryKey, parseEntryKey, type EntryKey } from './entryKey';

/** Each coupon's keys, by coupon id, in ascending sequence. */
export type OwnerIndex = ReadonlyMap<string, readonly EntryKey[]>;

export interface Commit {
  write?: readonly Entry[];
  remove?: readonly EntryKey[];
}

type ChangeListener = (changedKeys: readonly EntryKey[]) => void;

/** Coupon entries in key-value storage, with an index built from the keys alone. */
export class CouponRepository {
  private readonly indexByOwner = new Map<string, Map<string, EntryKey[]>>();
  /** By storage key. Null marks a value that could not be parsed. */
  private readonly cache = new Map<string, Entry | null>();
  private readonly listeners = new Set<ChangeListener>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private lastSequence = 0;
  private isIndexLoaded = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /**
   * Runs `task` after every earlier task, once the index is loaded. `read` and `commit` must be
   * called inside a task, so that no write is based on an outdated or a failed read.
   */
  runExclusive<Result>(task: () => Promise<Result> | Result): Promise<Result> {
    const result = this.lastTask.then(async () => {
      if (!this.isIndexLoaded) await this.loadIndex();
      return task();
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  get hasIndex(): boolean {
    return this.isIndexLoaded;
  }

  getIndex(owner: string): OwnerIndex {
    return this.indexByOwner.get(owner) ?? new Map();
  }

  getKeys(owner: string, id: string): readonly EntryKey[] {
    return this.getIndex(owner).get(id) ?? [];
  }

  listKeys(owner: string): EntryKey[] {
    return [...this.getIndex(owner).values()].flat();
  }

  /** Returns undefined for an entry that has not been read, and null for an unreadable one. */
  getCachedEntry(key: EntryKey): Entry | null | undefined {
    return this.cache.get(formatEntryKey(key));
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Returns null for an unreadable entry, which stays in storage and is read again next time. */
  async read(keys: readonly EntryKey[]): Promise<(Entry | null)[]> {
    const missingKeys = keys.filter((key) => !this.getCachedEntry(key));
    if (missingKeys.length > 0) {
      const storedValues = new Map(await this.storage.multiGet(missingKeys.map(formatEntryKey)));
      for (const key of missingKeys) {
        const storageKey = formatEntryKey(key);
        this.cache.set(storageKey, parseEntry(key, storedValues.get(storageKey)));
      }
      this.notifyListeners(missingKeys);
    }
    return keys.map((key) => this.getCachedEntry(key) ?? null);
  }

  /** Like `read`, without the unreadable entries. */
  async readValid(keys: readonly EntryKey[]): Promise<Entry[]> {
    return (await this.read(keys)).filter((entry) => entry !== null);
  }

  /** Writes before it removes: an interruption can leave a spare entry, but never a missing one. */
  async commit({ write = [], remove = [] }: Commit): Promise<void> {
    const changedKeys: EntryKey[] = [];
    try {
      if (write.length > 0) {
        await this.storage.multiSet(
          write.map(({ key, value }) => [formatEntryKey(key), JSON.stringify(value)]),
        );
        for (const entry of write) {
          this.addKey(entry.key);
          this.cache.set(formatEntryKey(entry.key), entry);
          changedKeys.push(entry.key);
        }
      }
      if (remove.length > 0) {
        await this.storage.multiRemove(remove.map(formatEntryKey));
        for (const key of remove) {
          this.removeKey(key);
          this.cache.delete(formatEntryKey(key));
          changedKeys.push(key);
        }
      }
    } finally {
      if (changedKeys.length > 0) this.notifyListeners(changedKeys);
    }
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async loadIndex(): Promise<void> {
    for (const storageKey of await this.storage.getAllKeys()) {
      const key = parseEntryKey(storageKey);
      if (key) this.addKey(key);
    }
    this.isIndexLoaded = true;
    this.notifyListeners([]);
  }

  private addKey(key: EntryKey): void {
    let index = this.indexByOwner.get(key.owner);
    if (!index) {
      index = new Map();
      this.indexByOwner.set(key.owner, index);
    }
    const keys = index.has(key.id)
      ? [...this.getOtherKeys(key), key].sort((first, second) => first.sequence - second.sequence)
      : [key];
    index.set(key.id, keys);
    this.lastSequence = Math.max(this.lastSequence, key.sequence);
  }

  private removeKey(key: EntryKey): void {
    const index = this.indexByOwner.get(key.owner);
    const otherKeys = this.getOtherKeys(key);
    if (otherKeys.length > 0) index?.set(key.id, otherKeys);
    else index?.delete(key.id);
  }

  private getOtherKeys(key: EntryKey): EntryKey[] {
    const storageKey = formatEntryKey(key);
    return this.getKeys(key.owner, key.id).filter((other) => formatEntryKey(other) !== storageKey);
  }

  private notifyListeners(changedKeys: readonly EntryKey[]): void {
    for (const listener of this.listeners) listener(changedKeys);
  }
}
