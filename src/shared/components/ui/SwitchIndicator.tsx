import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** The track's width, less its padding and the thumb. */
const THUMB_TRAVEL = 20;
const DURATION_MS = 150;

/** Decorative: the row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS }) }],
  }));
  return (
    <View className={`w-12 flex-row rounded-full p-1 ${isOn ? 'bg-primary' : 'bg-neutral'}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-5 w-5 rounded-full ${isOn ? 'bg-background' : 'bg-foreground'}`} />
      </Animated.View>
    </View>
  );
}
