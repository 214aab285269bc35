import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useContentBottomPadding, useRefreshControl } from './ScreenContent';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh(): Promise<unknown>;
}

/** The body of a screen that is a long list, with the margins of `ScreenContent`. */
export function ScreenList<Item>({ onRefresh, ...props }: ScreenListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding();
  return (
    <FlashList
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
      // New items arrive at the top, where they should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
