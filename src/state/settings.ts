import * as v from 'valibot';
import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/shared/createRequiredContext';
import { getDefaultLanguage, type Language, LANGUAGES } from '@/shared/i18n/languages';
import { useServices } from '@/shared/services/context';
import type { KeyValueStorage } from '@/shared/services/types';
import { loadPersistedStore } from '@/shared/storage/persistedStore';

export const SETTINGS_KEY = 'quince:v1:settings';

const settingsSchema = v.object({
  ageAnswer: v.picklist(['unanswered', 'yes', 'no']),
  tutorialSeen: v.boolean(),
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  monthlyLimitCents: v.nullable(v.number()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export const DEFAULT_SETTINGS: Settings = {
  ageAnswer: 'unanswered',
  tutorialSeen: false,
  language: null,
  monthlyLimitCents: null,
};

export function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return loadPersistedStore({
    storage,
    key: SETTINGS_KEY,
    schema: settingsSchema,
    initialState: DEFAULT_SETTINGS,
  });
}

export const [SettingsContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsContext');

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useSettingsStore(), (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useSettingsStore().setState;
}

export function useIsAdult(): boolean {
  return useSetting('ageAnswer') === 'yes';
}

/** The language in use: the chosen one, or else the device's. */
export function useLanguage(): Language {
  const { deviceLocale } = useServices();
  return useSetting('language') ?? getDefaultLanguage(deviceLocale);
}
