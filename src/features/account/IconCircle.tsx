import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/ui/Icon';

export function IconCircle({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-full border border-primary/40 bg-primary/10">
      <Icon name={icon} size={26} tone="primary" />
    </View>
  );
}
