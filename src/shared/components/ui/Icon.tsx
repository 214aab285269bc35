import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type Tone, toneColors } from '../../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or the row around it carries the label. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={toneColors[tone]} aria-hidden />;
}
