import type { ReactElement } from 'react';

import { Text } from './Text';

/** The small upper-case label above a figure. */
export function Overline({ children }: { children: string }): ReactElement {
  return (
    <Text size="xs" weight="bold" tone="muted" className="shrink uppercase tracking-widest">
      {children}
    </Text>
  );
}
