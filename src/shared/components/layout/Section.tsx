import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2 px-0.5 pt-2">
      <Text role="heading" weight="bold" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Section({
  children,
  ...title
}: PropsWithChildren<SectionTitleProps>): ReactElement {
  return (
    <View className="gap-2">
      <SectionTitle {...title} />
      {children}
    </View>
  );
}
