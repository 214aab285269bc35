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

/** One step of signing in. */
export function FormCard({ icon, title, message, children }: FormCardProps): ReactElement {
  return (
    <HeroCard className="gap-4">
      <View className="items-center gap-2 pt-2">
        <IconCircle icon={icon} />
        <Text role="heading" size="xl" weight="heavy" className="pt-1 text-center">
          {title}
        </Text>
        <Text size="sm" tone="muted" className="max-w-full text-center">
          {message}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}
