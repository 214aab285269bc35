import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** True on a narrow phone or with large text, where rows drop their decoration or stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
