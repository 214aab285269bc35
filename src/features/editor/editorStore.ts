import { createStore, type StoreApi, useStore } from 'zustand';

import { countCombinations, fillRandomPicks, toggleSign } from '@/domain/picks';
import { MAX_BET_COUNT, PLENO_GOALS, type Pleno, type PlenoGoals, type Sign } from '@/domain/types';
import { createRequiredContext } from '@/shared/createRequiredContext';

import { countDraftBets, createEmptyDraft, type Draft, isBlankDraft } from './draft';
import type { DraftStore } from './draftStore';

export interface EditorState {
  draft: Draft;
  /** True from the first change until the draft is saved. */
  hasUnsavedChanges: boolean;
  /** Set by a save that empty rows blocked; those rows are then highlighted. */
  showsEmptyRows: boolean;
  /** The last change, if the bet limit refused it. */
  refusedDraft: Draft | null;
}

export interface Editor {
  state: StoreApi<EditorState>;
  /** Returns false, and changes nothing, when the result would exceed the bet limit. */
  updateDraft(changes: Partial<Draft>): boolean;
  toggleRowSign(rowIndex: number, sign: Sign): boolean;
  togglePlenoGoals(side: keyof Pleno, goals: PlenoGoals): void;
  replacePicks(picks: string[]): void;
  fillEmptyRows(random: () => number): void;
  /** Empties the rows that have more than one sign. */
  switchToSingle(): void;
  clearDraft(): void;
}

/** The state of one visit to the editor. Each change is also written to `draftStore`. */
export function createEditor(initialDraft: Draft, draftStore: DraftStore): Editor {
  const state = createStore<EditorState>(() => ({
    draft: initialDraft,
    hasUnsavedChanges: false,
    showsEmptyRows: false,
    refusedDraft: null,
  }));
  const getDraft = (): Draft => state.getState().draft;

  function updateDraft(changes: Partial<Draft>): boolean {
    const draft = { ...getDraft(), ...changes };
    if (countDraftBets(draft) > MAX_BET_COUNT) {
      state.setState({ refusedDraft: draft });
      return false;
    }
    const isBlank = isBlankDraft(draft);
    state.setState({ draft, hasUnsavedChanges: !isBlank, refusedDraft: null });
    if (isBlank) draftStore.removeDraft(draft.id);
    else draftStore.putDraft(draft);
    return true;
  }

  return {
    state,
    updateDraft,
    toggleRowSign(rowIndex, sign) {
      const { picks, mode } = getDraft();
      return updateDraft({
        picks: picks.map((pick, index) =>
          index === rowIndex ? toggleSign(pick, sign, mode) : pick,
        ),
      });
    },
    togglePlenoGoals(side, goals) {
      const { pleno } = getDraft();
      updateDraft({ pleno: { ...pleno, [side]: pleno[side] === goals ? null : goals } });
    },
    replacePicks(picks) {
      const mode = countCombinations(picks) > 1 ? 'multiple' : getDraft().mode;
      updateDraft({ picks, mode, reduction: null });
    },
    fillEmptyRows(random) {
      const { picks, pleno } = getDraft();
      const drawGoals = (): PlenoGoals =>
        PLENO_GOALS[Math.floor(random() * PLENO_GOALS.length)] ?? '0';
      updateDraft({
        picks: fillRandomPicks(picks, random),
        pleno: { home: pleno.home ?? drawGoals(), away: pleno.away ?? drawGoals() },
      });
    },
    switchToSingle() {
      const picks = getDraft().picks.map((pick) => (pick.length > 1 ? '' : pick));
      updateDraft({ picks, mode: 'single', reduction: null });
    },
    clearDraft() {
      const { id, accountId, matchdayId, mode, original } = getDraft();
      updateDraft({ ...createEmptyDraft({ id, accountId, matchdayId }), mode, original });
      state.setState({ showsEmptyRows: false });
    },
  };
}

export const [EditorContext, useEditor] = createRequiredContext<Editor>('EditorContext');

/** Each row selects its own pick, so that a toggle renders that row and the footer only. */
export function useEditorValue<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditor().state, selectValue);
}
