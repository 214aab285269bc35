import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

/** The row of a card whose section has nothing to show. */
export function MissingDataNote({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 p-4">
      <Icon name="information-circle-outline" size={18} tone="muted" />
      <Text size="sm" tone="muted" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
