import { type PropsWithChildren, type ReactElement, type Ref, useState } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/theme';

/** Clears the raised centre button of the tab bar. */
const BOTTOM_PADDING = 32;

export function useContentBottomPadding(): number {
  return useSafeAreaInsets().bottom + BOTTOM_PADDING;
}

/** The spinner shows for a pull only, not for a refresh in the background. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.elevated}
    />
  );
}

interface ScreenContentProps extends PropsWithChildren {
  /** Enables pull-to-refresh. */
  onRefresh?(): Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen, with its margins and 12 points between children. */
export function ScreenContent({ onRefresh, ref, children }: ScreenContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View className="grow gap-3 px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
