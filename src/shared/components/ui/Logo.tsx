import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-primary"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Text
        weight="heavy"
        tone="inverse"
        allowFontScaling={false}
        style={{ fontSize: size * 0.5, lineHeight: size * 0.7 }}
      >
        15
      </Text>
    </View>
  );
}
