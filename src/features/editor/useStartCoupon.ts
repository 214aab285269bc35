import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentMatchdays, useOpenMatchday } from '@/features/matchday/hooks';
import { useToast } from '@/shared/components/feedback/Toast';
import { useServices } from '@/shared/services/context';
import type { StoredCoupon } from '@/state/coupons';
import { useSession } from '@/state/session';

import { createDraftFromCoupon, createEmptyDraft, type Draft, type DraftIdentity } from './draft';
import { listVisibleDrafts, useDraftStore } from './draftStore';

interface CouponStarter {
  /** Continues the matchday's draft if there is one. Defaults to the matchday on sale. */
  startNewCoupon(matchdayId?: string): void;
  editCoupon(coupon: StoredCoupon): void;
  duplicateCoupon(coupon: StoredCoupon): void;
}

/** The ways into the editor. */
export function useStartCoupon(): CouponStarter {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { createId } = useServices();
  const draftStore = useDraftStore();
  const accountId = useSession().account?.id ?? null;
  const hasLoaded = useCurrentMatchdays() !== undefined;
  const openMatchdayId = useOpenMatchday()?.id;

  const openEditor = (draft: Draft): void => navigation.navigate('Editor', { draft });
  const listDrafts = (): Draft[] =>
    listVisibleDrafts(draftStore.state.getState().drafts, accountId);
  const createIdentity = (matchdayId: string): DraftIdentity => ({
    id: createId(),
    accountId,
    matchdayId,
  });
  const reportNoneOpen = (): void =>
    showToast({
      tone: 'error',
      message: hasLoaded ? t('noneOpen') : t('common:loadFailure.title'),
    });

  return {
    startNewCoupon(requestedId) {
      const matchdayId = requestedId ?? openMatchdayId;
      if (matchdayId === undefined) return reportNoneOpen();
      const draft = listDrafts().find(
        (candidate) => candidate.matchdayId === matchdayId && candidate.original === null,
      );
      openEditor(draft ?? createEmptyDraft(createIdentity(matchdayId)));
    },
    editCoupon(coupon) {
      const { id, matchdayId, createdAt, updatedAt } = coupon;
      openEditor(
        listDrafts().find((draft) => draft.id === id) ?? {
          ...createDraftFromCoupon({ id, accountId, matchdayId }, coupon),
          original: { createdAt, updatedAt },
        },
      );
    },
    duplicateCoupon(coupon) {
      if (openMatchdayId === undefined) return reportNoneOpen();
      openEditor(createDraftFromCoupon(createIdentity(openMatchdayId), coupon));
    },
  };
}
