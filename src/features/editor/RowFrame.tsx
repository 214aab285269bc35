import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

/** The padding of an editor row, which an `error` highlights. */
export function RowFrame({
  error,
  children,
}: PropsWithChildren<{ error: string | null }>): ReactElement {
  return (
    <View className={`gap-1.5 px-3 py-1.5 ${error === null ? '' : 'bg-error/15'}`}>
      {children}
      {error !== null && (
        <View className="flex-row items-center justify-end gap-1">
          <Icon name="alert-circle" size={14} tone="error" />
          <Text size="xs" weight="semibold" tone="error" className="shrink">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}
