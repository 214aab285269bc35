import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { CouponRepository } from './CouponRepository';
import type { Entry } from './entry';
import { isQueuedKey, type EntryKey } from './entryKey';
import type { LoadStatus, MatchdayCoupons, StoredCoupon, SyncCounts } from './types';

export interface CouponViewState extends SyncCounts {
  status: LoadStatus;
  countsByMatchday: Record<string, number>;
  /** Holds only the matchdays whose coupons have been read. */
  matchdays: Record<string, MatchdayCoupons>;
  failedMatchdayIds: readonly string[];
}

function compareByAge(first: StoredCoupon, second: StoredCoupon): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** What the screens show: an immutable snapshot of the visible owners' coupons. */
export class CouponView {
  readonly store = createStore<CouponViewState>(() => ({
    status: 'loading',
    countsByMatchday: {},
    matchdays: {},
    failedMatchdayIds: [],
    pendingCount: 0,
    rejectedCount: 0,
    localCount: 0,
  }));

  private readonly couponByEntry = new WeakMap<Entry, StoredCoupon>();
  private latestKeysByMatchday = new Map<string, EntryKey[]>();
  private owners: readonly string[] | null = null;

  constructor(private readonly repository: CouponRepository) {
    repository.subscribe((keys) => this.refresh(new Set(keys.map((key) => key.matchdayId))));
  }

  /** When two of `owners` hold one id, the first owner's coupon is shown. */
  setOwners(owners: readonly string[]): void {
    if (shallow(owners, this.owners)) return;
    this.owners = owners;
    this.refresh(new Set(Object.keys(this.store.getState().matchdays)));
  }

  async loadIndex(): Promise<void> {
    if (this.repository.hasIndex) return;
    this.store.setState({ status: 'loading' });
    try {
      await this.repository.runExclusive(() => undefined);
    } catch {
      this.store.setState({ status: 'error' });
    }
  }

  async loadMatchdays(matchdayIds: readonly string[]): Promise<void> {
    const listOtherFailures = (): string[] =>
      this.store.getState().failedMatchdayIds.filter((id) => !matchdayIds.includes(id));
    this.store.setState({ failedMatchdayIds: listOtherFailures() });
    try {
      await this.repository.runExclusive(() =>
        this.repository.read(
          matchdayIds
            .flatMap((matchdayId) => this.latestKeysByMatchday.get(matchdayId) ?? [])
            .flatMap((key) => this.repository.getKeys(key.owner, key.id)),
        ),
      );
    } catch {
      this.store.setState({ failedMatchdayIds: [...listOtherFailures(), ...matchdayIds] });
    }
  }

  private refresh(changedMatchdayIds: ReadonlySet<string>): void {
    if (!this.owners || !this.repository.hasIndex) return;
    const syncCounts = this.groupLatestKeys(this.owners);
    const previous = this.store.getState();
    const countsByMatchday: Record<string, number> = {};
    const matchdays: Record<string, MatchdayCoupons> = {};
    for (const [matchdayId, keys] of this.latestKeysByMatchday) {
      countsByMatchday[matchdayId] = keys.length;
      const unchanged = changedMatchdayIds.has(matchdayId) ? null : previous.matchdays[matchdayId];
      const matchday = unchanged ?? this.collectCachedCoupons(keys);
      if (matchday) matchdays[matchdayId] = matchday;
    }
    this.store.setState({
      status: 'ready',
      countsByMatchday: shallow(countsByMatchday, previous.countsByMatchday)
        ? previous.countsByMatchday
        : countsByMatchday,
      matchdays,
      ...syncCounts,
    });
  }

  private groupLatestKeys(owners: readonly string[]): SyncCounts {
    const counts: SyncCounts = { pendingCount: 0, rejectedCount: 0, localCount: 0 };
    const seenIds = new Set<string>();
    this.latestKeysByMatchday = new Map();
    for (const owner of owners) {
      this.repository.getIndex(owner).forEach((keys, id) => {
        const key = keys[keys.length - 1];
        if (!key) return;
        if (isQueuedKey(key)) counts.pendingCount += 1;
        if (key.state === 'rejected') counts.rejectedCount += 1;
        if (key.state === 'local') counts.localCount += 1;
        if (key.state === 'deleted' || seenIds.has(id)) return;
        seenIds.add(id);
        const matchdayKeys = this.latestKeysByMatchday.get(key.matchdayId);
        if (matchdayKeys) matchdayKeys.push(key);
        else this.latestKeysByMatchday.set(key.matchdayId, [key]);
      });
    }
    return counts;
  }

  /** Returns null when one of `keys` has not been read yet. */
  private collectCachedCoupons(keys: readonly EntryKey[]): MatchdayCoupons | null {
    const coupons: StoredCoupon[] = [];
    for (const key of keys) {
      const entry = this.repository.getCachedEntry(key);
      if (entry === undefined) return null;
      if (entry) coupons.push(this.toStoredCoupon(entry));
    }
    return { coupons: coupons.sort(compareByAge), unreadableCount: keys.length - coupons.length };
  }

  private toStoredCoupon(entry: Entry): StoredCoupon {
    const { id, state } = entry.key;
    const { content, rejectionCode, isConflictCopy } = entry.value;
    const coupon = this.couponByEntry.get(entry) ?? {
      ...content,
      id,
      syncState: state === 'deleted' ? 'pending' : state,
      rejectionCode,
      isConflictCopy,
    };
    this.couponByEntry.set(entry, coupon);
    return coupon;
  }
}
