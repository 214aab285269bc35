import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

/** Small print that qualifies the figures above it. */
export function Note({ children }: { children: string }): ReactElement {
  return (
    <View className="flex-row gap-2 px-0.5">
      <Icon name="information-circle-outline" size={16} tone="muted" />
      <Text size="xs" tone="muted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
