import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useServices } from '@/shared/services/context';
import { useClock } from '@/shared/time/context';
import { CouponStoreContext, createCouponStore } from '@/state/coupons';

export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const { storage, createId } = useServices();
  const { getNow } = useClock();
  const [store] = useState(() => createCouponStore({ storage, createId, getNow }));
  useEffect(() => store.setAccountEmail(null), [store]);
  return <CouponStoreContext value={store}>{children}</CouponStoreContext>;
}
