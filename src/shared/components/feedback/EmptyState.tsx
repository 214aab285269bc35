import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../styles/theme';
import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Centres itself in the space that is left on the screen. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow justify-center py-6">
      <Card className="gap-2 px-6 pb-6 pt-8">
        <View className="mb-3 h-24 w-24 items-center justify-center self-center rounded-full border border-elevated bg-background">
          <Icon name={icon} size={42} tone={tone} />
        </View>
        <Text role="heading" size="xl" weight="bold" className="text-center">
          {title}
        </Text>
        <Text size="sm" tone="muted" className="text-center">
          {message}
        </Text>
        {action && <Button className="mt-3" {...action} />}
      </Card>
    </View>
  );
}
