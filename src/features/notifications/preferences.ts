import * as v from 'valibot';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/shared/services/types';
import { loadPersistedStore } from '@/shared/storage/persistedStore';

export const preferencesSchema = v.object({
  jackpot: v.boolean(),
  finals: v.boolean(),
  onlyMine: v.boolean(),
  scrutiny: v.boolean(),
  prizes: v.boolean(),
  closingReminder: v.boolean(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type PreferencesStore = StoreApi<Preferences>;

export const DEFAULT_PREFERENCES: Preferences = {
  jackpot: false,
  finals: false,
  onlyMine: false,
  scrutiny: false,
  prizes: false,
  closingReminder: false,
};

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore({
    storage,
    key: 'quince:v1:notifications',
    schema: preferencesSchema,
    initialState: DEFAULT_PREFERENCES,
  });
}

/** The age answer "No" hides coupons and all that invites play, so those toggles count as off. */
export function applyAgeAnswer(preferences: Preferences, isAdult: boolean): Preferences {
  if (isAdult) return preferences;
  return { ...preferences, jackpot: false, closingReminder: false, onlyMine: false };
}

/** `onlyMine` filters messages and selects none, so it is not counted. */
export function countEnabledTopics(preferences: Preferences): number {
  const { jackpot, finals, scrutiny, prizes, closingReminder } = preferences;
  return [jackpot, finals, scrutiny, prizes, closingReminder].filter(Boolean).length;
}
