import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 900;

/** Fades its children out and in, unless the system asks for reduced motion. */
export function Pulse({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.5, { duration: HALF_PERIOD_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity, isMotionReduced]);

  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
