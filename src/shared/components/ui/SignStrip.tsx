import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../styles/theme';
import { Text } from './Text';

export type SignCellState = 'idle' | 'hit' | 'miss' | 'live';

export const SIGN_CELL_STYLES: Record<SignCellState, { className: string; tone: Tone }> = {
  idle: { className: 'border-transparent bg-elevated', tone: 'default' },
  hit: { className: 'border-transparent bg-success/15', tone: 'success' },
  // The dashes tell a miss from a hit without relying on colour.
  miss: { className: 'border-dashed border-danger/70 bg-error/15', tone: 'error' },
  live: { className: 'border-primary', tone: 'primary' },
};

/** By the number of signs in the cell, so that a triple fits a 320-point screen. */
const CELL_SIZES = [
  { fontSize: 12, flexGrow: 1 },
  { fontSize: 12, flexGrow: 1 },
  { fontSize: 9, flexGrow: 1.15 },
  { fontSize: 8, flexGrow: 1.45 },
];

interface SignStripProps {
  /** One entry a row; an empty string is drawn as a dot. */
  signs: readonly string[];
  states?: readonly SignCellState[];
}

/** Fourteen small cells on one line. Hidden from screen readers: its container describes it. */
export function SignStrip({ signs, states }: SignStripProps): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {signs.map((sign, index) => {
        const { className, tone } = SIGN_CELL_STYLES[states?.[index] ?? 'idle'];
        const { fontSize, flexGrow } = CELL_SIZES[sign.length] ?? {};
        return (
          <View
            key={index}
            className={`h-6 basis-0 items-center justify-center rounded-md border ${className}`}
            style={{ flexGrow }}
          >
            <Text
              size="xs"
              weight="bold"
              tone={sign === '' ? 'muted' : tone}
              allowFontScaling={false}
              style={{ fontSize }}
            >
              {sign || '·'}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
