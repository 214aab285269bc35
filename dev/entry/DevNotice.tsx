import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { colors } from '@/shared/styles/theme';

export interface Notice {
  title: string;
  text: string;
}

type NoticeStore = StoreApi<{ notice: Notice | null }>;

export function createNoticeStore(): NoticeStore {
  return createStore<{ notice: Notice | null }>(() => ({ notice: null }));
}

/** Shows what a stand-in would have sent out of the app: an e-mail or a shared text. */
export function DevNotice({ store }: { store: NoticeStore }): ReactElement | null {
  const { notice } = useStore(store);
  if (!notice) return null;
  return (
    <Pressable
      role="button"
      testID="dev-notice"
      style={styles.notice}
      onPress={() => store.setState({ notice: null })}
    >
      <Text style={styles.title}>{notice.title} (tap to close)</Text>
      <Text style={styles.text}>{notice.text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    gap: 4,
    padding: 12,
    borderRadius: 12,
    backgroundColor: colors.warning,
  },
  title: { color: colors.background, fontSize: 12, fontWeight: '700' },
  text: { color: colors.background, fontSize: 16 },
});
