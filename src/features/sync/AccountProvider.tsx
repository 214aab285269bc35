import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useApi } from '@/shared/api/context';
import { useServices } from '@/shared/services/context';
import { useClock } from '@/shared/time/context';
import { CouponStoreContext } from '@/state/coupons';
import { SessionContext } from '@/state/session';

import { AccountRuntime } from './AccountRuntime';
import { AccountRuntimeContext } from './context';

export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const api = useApi();
  const { getNow } = useClock();
  const [runtime] = useState(() => new AccountRuntime({ ...services, api, getNow }));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <AccountRuntimeContext value={runtime}>
      <SessionContext value={runtime.sessions}>
        <CouponStoreContext value={runtime.coupons}>{children}</CouponStoreContext>
      </SessionContext>
    </AccountRuntimeContext>
  );
}
