import { createStore } from 'zustand/vanilla';

import { MINUTE_MS, SECOND_MS } from '../time/clock';
import { ApiError } from './errors';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

/** Doubles with each failure. The jitter spreads the phones that one outage failed together. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds || 0) * SECOND_MS : 0;
  return Math.max(backoffMs * (0.5 + Math.random() / 2), retryAfterMs);
}

/** Runs one sync at a time, and retries a failed one with backoff while it is resumed. */
export class SyncScheduler {
  readonly store = createStore<{ status: SyncStatus }>(() => ({ status: 'idle' }));

  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isPaused = true;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sync: () => Promise<void>) {}

  /** Resolves when a sync that started after this call has ended. Never rejects: see `store`. */
  run(): Promise<void> {
    // Otherwise a few saves in a tunnel would put the next retry minutes away.
    this.failureCount = 0;
    return this.requestRun();
  }

  resume(): void {
    this.isPaused = false;
    void this.run();
  }

  /** Schedules no retry until `resume`. A sync in progress continues. */
  pause(): void {
    this.isPaused = true;
    clearTimeout(this.retryTimer);
  }

  private requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    this.store.setState({ status: 'syncing' });
    let status: SyncStatus;
    do {
      this.isRunRequested = false;
      status = await this.runOnce();
    } while (this.isRunRequested);
    this.activeRun = null;
    this.store.setState({ status });
  }

  private async runOnce(): Promise<SyncStatus> {
    clearTimeout(this.retryTimer);
    try {
      await this.sync();
      this.failureCount = 0;
      return 'idle';
    } catch (error) {
      this.failureCount += 1;
      if (!this.isPaused) {
        const delayMs = getRetryDelayMs(this.failureCount, error);
        this.retryTimer = setTimeout(() => void this.requestRun(), delayMs);
      }
      return error instanceof ApiError && error.code === 'network' ? 'offline' : 'failed';
    }
  }
}
