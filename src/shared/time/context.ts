import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../createRequiredContext';
import type { Clock } from './clock';

export const [ClockContext, useClock] = createRequiredContext<Clock>('ClockContext');

/** Returns a value derived from the corrected time, and renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean | null | undefined>(
  selectValue: (nowMs: number) => Value,
): Value {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getNow()));
}
