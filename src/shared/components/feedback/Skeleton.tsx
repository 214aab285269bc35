import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '../ui/Card';
import { Pulse } from '../ui/Pulse';

/** The pulsing container of a screen's placeholder shapes. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
        {children}
      </View>
    </Pulse>
  );
}

/** `className` gives the height and the radius of the card that it stands for. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`border border-elevated bg-surface ${className}`} />;
}

export function SkeletonRows({ count }: { count: number }): ReactElement {
  return (
    <RowCard>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 px-4">
          <View className="flex-1 gap-2">
            <View className="h-3 w-3/5 rounded-full bg-elevated" />
            <View className="h-3 w-2/5 rounded-full bg-elevated" />
          </View>
          <View className="h-8 w-14 rounded-control bg-elevated" />
        </View>
      ))}
    </RowCard>
  );
}
