import * as v from 'valibot';
import type { StoreApi } from 'zustand';

import { createRequiredContext } from '@/shared/createRequiredContext';
import type { KeyValueStorage } from '@/shared/services/types';
import { loadPersistedStore } from '@/shared/storage/persistedStore';

import { type Draft, draftSchema } from './draft';

export interface DraftStore {
  /** Oldest first. */
  state: StoreApi<{ drafts: Draft[] }>;
  putDraft(draft: Draft): void;
  removeDraft(id: string): void;
}

export async function loadDraftStore(storage: KeyValueStorage): Promise<DraftStore> {
  const state = await loadPersistedStore<{ drafts: Draft[] }>({
    storage,
    key: 'quince:v1:drafts',
    schema: v.object({ drafts: v.array(draftSchema) }),
    initialState: { drafts: [] },
  });
  const listOtherDrafts = (id: string): Draft[] =>
    state.getState().drafts.filter((draft) => draft.id !== id);

  return {
    state,
    putDraft: (draft) => state.setState({ drafts: [...listOtherDrafts(draft.id), draft] }),
    removeDraft: (id) => state.setState({ drafts: listOtherDrafts(id) }),
  };
}

export const [DraftStoreContext, useDraftStore] =
  createRequiredContext<DraftStore>('DraftStoreContext');

/** Newest first. A guest's drafts stay visible after sign-in; an account's are its own. */
export function listVisibleDrafts(drafts: readonly Draft[], accountId: string | null): Draft[] {
  return drafts.filter((draft) => [null, accountId].includes(draft.accountId)).reverse();
}
