import * as v from 'valibot';

import type { KeyValueStorage, Unsubscribe } from '../services/types';
import { loadPersistedStore } from '../storage/persistedStore';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The phone's clock, corrected by the server's `Date` header. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
  /** Converts a time that was read from the phone's own clock. */
  correctTime(deviceTimeMs: number): number;
  recordServerDate(dateHeader: string, roundTripMs: number): void;
  /** Calls `listener` every second, and when the correction changes. */
  subscribe(listener: () => void): Unsubscribe;
}

/** The correction is stored, so that it also holds after an offline launch. */
export async function loadClock(storage: KeyValueStorage): Promise<Clock> {
  const store = await loadPersistedStore({
    storage,
    key: 'quince:v1:clock',
    schema: v.object({ offsetMs: v.number() }),
    initialState: { offsetMs: 0 },
  });
  const correctTime = (deviceTimeMs: number): number => deviceTimeMs + store.getState().offsetMs;
  const getNow = (): number => correctTime(Date.now());

  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  store.subscribe(notifyListeners);

  return {
    getNow,
    correctTime,
    recordServerDate(dateHeader, roundTripMs) {
      // The header is truncated to seconds and was written at some point of the round trip.
      const earliest = Date.parse(dateHeader);
      const latest = earliest + SECOND_MS + roundTripMs;
      const now = getNow();
      if (now < earliest || now > latest) {
        store.setState({ offsetMs: earliest + SECOND_MS / 2 - Date.now() });
      }
    },
    subscribe(listener) {
      if (listeners.size === 0) tickTimer = setInterval(notifyListeners, SECOND_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(tickTimer);
      };
    },
  };
}
