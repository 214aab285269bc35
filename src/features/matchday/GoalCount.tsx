import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/shared/components/ui/Text';
import { colors } from '@/shared/styles/theme';

const HIGHLIGHT_OPACITY = 0.45;
const HIGHLIGHT_DURATION_MS = 2500;

/** One team's goals, highlighted briefly when they change. */
export function GoalCount({ count, isInPlay }: { count: number; isInPlay: boolean }): ReactElement {
  const opacity = useSharedValue(0);
  const previousCount = useRef(count);

  useEffect(() => {
    if (previousCount.current === count) return;
    previousCount.current = count;
    // A fade moves nothing, so it also plays with reduced motion.
    opacity.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(HIGHLIGHT_OPACITY, { duration: 100 }),
        withTiming(0, { duration: HIGHLIGHT_DURATION_MS }),
      ),
    );
  }, [count, opacity]);

  const highlightStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View className="min-w-5 items-center">
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
      <Text size="sm" weight="heavy" tone={isInPlay ? 'primary' : 'default'} isTabular>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: { backgroundColor: colors.primary, borderRadius: 6 },
});
