import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type Tone, toneColors } from '../../styles/theme';

const SIZE_CLASSES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
};

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  heavy: 'font-extrabold',
};

/** The largest font scale for text inside a cell of fixed size, such as a sign. */
export const CELL_FONT_SCALE = 1.2;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: Tone;
  /** Gives every digit the same width, for scores and money. */
  isTabular?: boolean;
}

export function Text({
  size = 'base',
  weight = 'regular',
  tone = 'default',
  isTabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: toneColors[tone] }, isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
