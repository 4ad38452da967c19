/** One pebble per completed action: four under the companion, then smaller stacks beside it. */
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { PebbleStack } from '@/components/ui/PebbleStack';
import { SmallPebbleStack } from '@/components/ui/SmallPebbleStack';
import { STACK_LAYERS } from '@/constants/artwork';
import { DURATION_MS } from '@/constants/tokens';

/** Fits the tallest stack, so that a new pebble never moves the cards below. */
const SCENE_HEIGHT = 108;
const DROP_HEIGHT = 12;
const MAX_SIDE_STACK_SIZE = 8;

interface DailyProgressIllustrationProps {
  completedActionCount: number;
  /** The stack drops into place each time this grows. A low mood adds a pebble without a celebration. */
  celebratedActionCount: number;
}

export function DailyProgressIllustration({
  completedActionCount,
  celebratedActionCount,
}: DailyProgressIllustrationProps): ReactNode {
  const offset = useSharedValue(0);
  const dropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const previousCountRef = useRef(celebratedActionCount);

  useEffect(() => {
    if (celebratedActionCount > previousCountRef.current) {
      offset.set(
        withSequence(
          withTiming(-DROP_HEIGHT, { duration: DURATION_MS.press }),
          withSpring(0, { duration: DURATION_MS.celebration, dampingRatio: 0.5 }),
        ),
      );
    }
    previousCountRef.current = celebratedActionCount;
  }, [celebratedActionCount, offset]);

  const sideCount = Math.min(
    Math.max(completedActionCount - STACK_LAYERS.length, 0),
    2 * MAX_SIDE_STACK_SIZE,
  );
  return (
    <View style={styles.scene}>
      <SmallPebbleStack pebbleCount={Math.ceil(sideCount / 2)} width={28} />
      <Animated.View style={[styles.mainStack, dropStyle]}>
        <PebbleStack
          layerCount={completedActionCount}
          width={completedActionCount < STACK_LAYERS.length ? 122 : 108}
        />
      </Animated.View>
      <SmallPebbleStack pebbleCount={Math.floor(sideCount / 2)} width={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { height: SCENE_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  // Narrower than the drawing, whose empty margins overlap the side stacks.
  mainStack: { width: 84, alignItems: 'center' },
});
