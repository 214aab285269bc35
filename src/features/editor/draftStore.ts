import * as v from 'valibot';
import type { StoreApi } from 'zustand';

import { createRequiredContext } from '@/shared/createRequiredContext';
import type { KeyValueStorage } from '@/shared/services/types';
import { loadPersistedStore } from '@/shared/storage/persistedStore';

import { type Draft, draftSchema } from './draft';

export interface DraftStore {
  /** Oldest first. */
  state: StoreApi<{ drafts: Draft[] }>;
  findDraft(id: string): Draft | undefined;
  putDraft(draft: Draft): void;
  removeDraft(id: string): void;
}

export async function loadDraftStore(storage: KeyValueStorage): Promise<DraftStore> {
  const state = await loadPersistedStore<{ drafts: Draft[] }>({
    storage,
    key: 'quince:v1:drafts',
    schema: v.object({
      // An untouched draft is left over from an editor that was open when the app ended.
      drafts: v.pipe(
        v.array(draftSchema),
        v.filterItems((draft) => draft.isDirty),
      ),
    }),
    initialState: { drafts: [] },
  });
  const listOtherDrafts = (id: string): Draft[] =>
    state.getState().drafts.filter((draft) => draft.id !== id);

  return {
    state,
    findDraft: (id) => state.getState().drafts.find((draft) => draft.id === id),
    putDraft: (draft) => state.setState({ drafts: [...listOtherDrafts(draft.id), draft] }),
    removeDraft: (id) => state.setState({ drafts: listOtherDrafts(id) }),
  };
}

export const [DraftStoreContext, useDraftStore] =
  createRequiredContext<DraftStore>('DraftStoreContext');
