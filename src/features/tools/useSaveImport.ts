import { useState } from 'react';

import type { ImportedCoupon } from '@/domain/betImport';
import { deriveMode } from '@/domain/picks';
import type { Pleno } from '@/domain/types';
import { useServices } from '@/shared/services/context';
import { useClock } from '@/shared/time/context';
import { useCouponActions } from '@/state/coupons';

export interface ImportItem {
  coupon: ImportedCoupon;
  matchdayId: string;
  pleno: Pleno;
}

interface ImportSaver {
  /** After a failed write, these are left out of the next attempt so that none is saved twice. */
  savedCoupons: readonly ImportedCoupon[];
  isSaving: boolean;
  /** Writes the items in order, and rejects at the first failure. */
  saveItems(items: readonly ImportItem[]): Promise<void>;
}

export function useSaveImport(): ImportSaver {
  const { createId } = useServices();
  const { getNow } = useClock();
  const { saveCoupon } = useCouponActions();
  const [savedCoupons, setSavedCoupons] = useState<ImportedCoupon[]>([]);
  const [isSaving, setIsSaving] = useState(false);

  const writeItems = async (items: readonly ImportItem[]): Promise<void> => {
    const updatedAt = new Date(getNow()).toISOString();
    for (const [index, { coupon, matchdayId, pleno }] of items.entries()) {
      // Coupons are listed by createdAt, so a millisecond each keeps the order of the preview.
      const createdAt = new Date(Date.parse(updatedAt) - items.length + index).toISOString();
      const times = { boughtAt: null, createdAt, updatedAt };
      const content = {
        ...coupon,
        ...times,
        matchdayId,
        pleno,
        name: null,
        mode: deriveMode(coupon),
      };
      await saveCoupon(createId(), content, null);
      setSavedCoupons((previous) => [...previous, coupon]);
    }
  };

  return {
    savedCoupons,
    isSaving,
    saveItems(items) {
      setIsSaving(true);
      return writeItems(items).finally(() => setIsSaving(false));
    },
  };
}
