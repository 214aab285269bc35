import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../services/types';

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  schema: v.GenericSchema<unknown, State>;
  initialState: State;
}

/**
 * Resolves to a store once its stored state has been read, so that no write can precede the read.
 * An unreadable value gives `initialState` and is overwritten by the next change: keep only
 * replaceable state here, never coupons.
 */
export async function loadPersistedStore<State extends object>({
  storage,
  key,
  schema,
  initialState,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (name) => storage.getItem(name),
        removeItem: (name) => storage.removeItem(name),
        // The state stays in memory, and the next change writes all of it again.
        setItem: (name, value) => storage.setItem(name, value).catch(() => undefined),
      })),
      merge(storedState, currentState) {
        const result = v.safeParse(schema, storedState);
        return result.success ? result.output : currentState;
      },
    }),
  );
  await store.persist.rehydrate();
  return store;
}
