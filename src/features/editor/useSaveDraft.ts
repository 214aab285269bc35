import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { CouponContent } from '@/domain/types';
import { getMatchdayStatus } from '@/features/matchday/matchdayStatus';
import type { Matchday } from '@/shared/api/types';
import { playErrorHaptic, playSuccessHaptic } from '@/shared/haptics';
import { useClock } from '@/shared/time/context';
import { useCouponActions } from '@/state/coupons';

import { listEmptyPositions, toCouponContent } from './draft';
import { useDraftStore } from './draftStore';
import { useEditor } from './editorStore';

interface DraftSaver {
  saveDraft(): void;
  isSaving: boolean;
  hasFailed: boolean;
}

/** `onIncomplete` receives the first empty position of a draft that cannot be saved yet. */
export function useSaveDraft(
  matchday: Matchday,
  onIncomplete: (position: number) => void,
): DraftSaver {
  const navigation = useNavigation();
  const { getNow } = useClock();
  const { saveCoupon } = useCouponActions();
  const draftStore = useDraftStore();
  const { state } = useEditor();

  const mutation = useMutation({
    mutationFn(content: CouponContent) {
      const { id, original } = state.getState().draft;
      return saveCoupon(id, content, original?.updatedAt ?? null);
    },
    onError: playErrorHaptic,
    onSuccess(couponId) {
      playSuccessHaptic();
      draftStore.removeDraft(state.getState().draft.id);
      state.setState({ hasUnsavedChanges: false });
      navigation.dispatch(
        StackActions.popTo('CouponDetail', { matchdayId: matchday.id, couponId }),
      );
    },
  });

  function saveDraft(): void {
    const now = getNow();
    // The screen turns read-only on the clock's next tick, up to a second after closing.
    if (getMatchdayStatus(matchday, now) !== 'open') return playErrorHaptic();

    const { draft } = state.getState();
    const content = toCouponContent(draft, new Date(now).toISOString());
    if (content) return mutation.mutate(content);

    playErrorHaptic();
    state.setState({ showsEmptyRows: true, refusedDraft: null });
    onIncomplete(Math.min(...listEmptyPositions(draft)));
  }

  return { saveDraft, isSaving: mutation.isPending, hasFailed: mutation.isError };
}
