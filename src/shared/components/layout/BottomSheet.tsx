import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 220;

function SlideIn({ children }: PropsWithChildren): ReactElement {
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[styles.sheet, style]}>{children}</Animated.View>;
}

export interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Called once the sheet has gone. iOS presents no other sheet, its own included, before then. */
  onClosed?(): void;
  /** Stays in view below the scrolling children. */
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  onClosed,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reportsDismissal = Platform.OS === 'ios';

  const wasVisible = useRef(false);
  useEffect(() => {
    if (wasVisible.current && !isVisible && !reportsDismissal) onClosed?.();
    wasVisible.current = isVisible;
  });

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={reportsDismissal ? onClosed : undefined}
    >
      <View className="flex-1 bg-bar/70">
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="grow"
            style={{ minHeight: insets.top + 24 }}
          />
          <SlideIn>
            <View
              className="shrink rounded-t-hero border-t border-elevated bg-background pt-3"
              style={{ paddingBottom: Math.max(insets.bottom, 16) }}
            >
              <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2">
                <Text role="heading" size="xl" weight="bold" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t('close')}
                  hasBackground={false}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4"
              >
                {children}
              </ScrollView>
              {footer ? <View className="gap-2 px-4 pt-4">{footer}</View> : null}
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, sheet: { flexShrink: 1 } });
