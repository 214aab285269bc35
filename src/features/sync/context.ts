import { createRequiredContext } from '@/shared/createRequiredContext';

import type { AccountRuntime } from './AccountRuntime';

export const [AccountRuntimeContext, useAccountRuntime] =
  createRequiredContext<AccountRuntime>('AccountRuntimeContext');
