import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Set for a filter; leave out for an action. */
  isSelected?: boolean;
}

export function Pill({ label, onPress, icon, isSelected }: PillProps): ReactElement {
  const colorClasses = isSelected ? 'border-primary bg-primary' : 'border-elevated bg-surface';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-2 ${colorClasses}`}
      >
        {icon && <Icon name={icon} size={16} tone={isSelected ? 'inverse' : 'primary'} />}
        <Text size="sm" weight="semibold" tone={isSelected ? 'inverse' : 'default'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls to the screen's edges from inside content that has the 16-point margin. */
export function PillRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
