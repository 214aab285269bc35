import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/shared/components/ui/Card';
import type { IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

import { IconCircle } from './IconCircle';

interface FormCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** One step of signing in. The heading is compact so that the field stays above the keyboard. */
export function FormCard({ icon, title, message, children }: FormCardProps): ReactElement {
  return (
    <HeroCard className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} />
        <Text role="heading" size="xl" weight="heavy" className="flex-1">
          {title}
        </Text>
      </View>
      <Text size="sm" tone="muted">
        {message}
      </Text>
      {children}
    </HeroCard>
  );
}
