import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { playSelectionHaptic } from '@/shared/haptics';
import { type StoredCoupon, useCoupons } from '@/state/coupons';

interface CouponSelection {
  /** Null unless coupons are being selected. */
  selectedCoupons: StoredCoupon[] | null;
  startSelection(): void;
  endSelection(): void;
  toggleCoupon(coupon: StoredCoupon): void;
}

export function useCouponSelection(): CouponSelection {
  const [selection, setSelection] = useState<StoredCoupon[] | null>(null);
  // Read again from the store, because a sync can change or delete a selected coupon.
  const { coupons } = useCoupons([...new Set(selection?.map(({ matchdayId }) => matchdayId))]);
  const isSelecting = selection !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedCoupons:
      selection && coupons.filter(({ id }) => selection.some((selected) => selected.id === id)),
    startSelection: () => setSelection([]),
    endSelection: () => setSelection(null),
    toggleCoupon(coupon) {
      playSelectionHaptic();
      setSelection((previous) => {
        const others = previous?.filter(({ id }) => id !== coupon.id) ?? [];
        return others.length < (previous?.length ?? 0) ? others : [...others, coupon];
      });
    },
  };
}
