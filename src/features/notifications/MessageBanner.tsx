import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/shared/components/ui/IconButton';
import { Logo } from '@/shared/components/ui/Logo';
import { Text } from '@/shared/components/ui/Text';
import type { PushMessage } from '@/shared/services/pushGateway';

const MARGIN = 8;

interface MessageBannerProps {
  message: PushMessage;
  onOpen(): void;
  onDismiss(): void;
}

/** Takes the place of the system's notification while the app is in the foreground. */
export function MessageBanner({ message, onOpen, onDismiss }: MessageBannerProps): ReactElement {
  const { t } = useTranslation('notifications');
  const insets = useSafeAreaInsets();
  return (
    <Animated.View entering={FadeInUp} style={[styles.container, { top: insets.top + MARGIN }]}>
      <View
        role="status"
        className="flex-row items-center rounded-card border border-primary/30 bg-elevated pr-1 shadow-lg shadow-bar"
      >
        <Pressable
          role="button"
          aria-label={`${message.title}. ${message.body}`}
          accessibilityHint={t('banner.openHint')}
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
        >
          <Logo size={36} />
          <View className="flex-1 gap-0.5">
            <Text size="sm" weight="bold" numberOfLines={3}>
              {message.title}
            </Text>
            <Text size="xs" tone="muted" numberOfLines={4}>
              {message.body}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon="close"
          label={t('banner.dismiss')}
          hasBackground={false}
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: MARGIN, right: MARGIN },
});
