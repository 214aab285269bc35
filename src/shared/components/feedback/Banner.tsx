import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const TONE_CLASSES = {
  warning: 'border-warning/40 bg-warning/10',
  error: 'border-error/40 bg-error/10',
  link: 'border-link/40 bg-link/10',
  success: 'border-success/40 bg-success/10',
};

interface BannerProps {
  tone: keyof typeof TONE_CLASSES;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  className?: string;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  className = '',
}: BannerProps): ReactElement {
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`min-h-11 flex-row flex-wrap items-center justify-end gap-x-3 rounded-control border px-3 ${TONE_CLASSES[tone]} ${className}`}
    >
      <View className="shrink grow basis-52 flex-row items-center gap-2.5 py-2.5">
        <Icon name={icon} size={18} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text size="sm" weight="semibold" tone={tone}>
            {title}
          </Text>
          {message ? <Text size="xs">{message}</Text> : null}
        </View>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text size="sm" weight="bold" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
