import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tintClasses, type TintTone, toneColors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Pulse } from './Pulse';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: TintTone;
  dot?: 'steady' | 'pulsing';
  icon?: IconName;
}

export function Chip({ label, tone = 'muted', dot, icon }: ChipProps): ReactElement {
  const dotView = (
    <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: toneColors[tone] }} />
  );
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${tintClasses[tone]}`}
    >
      {dot === 'steady' && dotView}
      {dot === 'pulsing' && <Pulse>{dotView}</Pulse>}
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text size="xs" weight="bold" tone={tone} className="shrink" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
