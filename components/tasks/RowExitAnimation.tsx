/** Fades and collapses a row, after a delay in which its check mark fills. */
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS, SPACING } from '@/constants/tokens';

export const EXIT_DURATION_MS = DURATION_MS.celebration + DURATION_MS.card;

export function RowExitAnimation({
  isExiting,
  children,
}: PropsWithChildren<{ isExiting: boolean }>): ReactNode {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get(),
  }));

  useEffect(() => {
    if (!isExiting) return;
    const collapse = withTiming(1, { duration: DURATION_MS.card, reduceMotion: ReduceMotion.System });
    // Reduce Motion keeps the delay, so that a double tap cannot reach the next row.
    progress.set(withDelay(DURATION_MS.celebration, collapse, ReduceMotion.Never));
    return () => progress.set(0);
  }, [isExiting, progress]);

  return (
    <View style={styles.clip}>
      <Animated.View onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)} style={rowStyle}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Spans the card's padding, into which the row's touch targets reach.
  clip: { overflow: 'hidden', marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg },
});
