import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** The black bar below a pushed screen's content, clear of the home indicator. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return (
    <View className="gap-2 border-t border-elevated bg-bar px-4 pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
