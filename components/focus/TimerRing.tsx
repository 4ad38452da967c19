/** The ring that empties as a phase runs. It animates on the UI thread, without rendering again. */
import { type PropsWithChildren, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useTheme } from '@/components/ui/theme';
import type { ColorRole } from '@/constants/palettes';
import {
  getPhaseDurationMs,
  getRemainingMs,
  isTimerActive,
  type Timer,
  type TimerPhase,
} from '@/lib/focus/timer';

const VIEW_SIZE = 288;
const STROKE_WIDTH = 20;
const RING_RADIUS = (VIEW_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** Steps of half a point look continuous, and spare a long phase from redrawing on every frame. */
const STEPS_PER_REVOLUTION = 2 * CIRCUMFERENCE;
const PHASE_COLORS: Record<TimerPhase, { track: ColorRole; arc: ColorRole }> = {
  focus: { track: 'primaryContainer', arc: 'primary' },
  break: { track: 'successContainer', arc: 'success' },
  trial: { track: 'warningContainer', arc: 'highlight' },
};
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Goes from 1 to 0 during a phase, and is 1 outside one. */
function useRemainingRatio(timer: Timer): SharedValue<number> {
  const { device, services } = useAppStores();
  const ratio = useSharedValue(1);

  useEffect(() => {
    function startAnimation(): void {
      if (!isTimerActive(timer)) return ratio.set(1);
      const remainingMs = getRemainingMs(timer, services.clock.getTime());
      const startRatio = remainingMs / getPhaseDurationMs(timer);
      ratio.set(startRatio);
      if (timer.status === 'paused' || remainingMs === 0) return;
      const easing = Easing.steps(Math.ceil(startRatio * STEPS_PER_REVOLUTION));
      // Reduce Motion would jump to an empty ring, which misreports the time left.
      ratio.set(withTiming(0, { duration: remainingMs, easing, reduceMotion: ReduceMotion.Never }));
    }

    startAnimation();
    // The frame clock stops while the phone sleeps, so each resume and minute realigns the ring.
    const unsubscribe = device.state.subscribe(startAnimation);
    return () => {
      unsubscribe();
      cancelAnimation(ratio);
    };
  }, [device, ratio, services, timer]);

  return ratio;
}

export function TimerRing({
  timer,
  size,
  children,
}: PropsWithChildren<{ timer: Timer; size: number }>): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const ratio = useRemainingRatio(timer);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - ratio.get()) }));
  const { track, arc } = PHASE_COLORS[timer.phase ?? 'focus'];

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0.7} y1={1} x2={0.3} y2={0}>
            <Stop offset={0} stopColor={colors[arc]} />
            <Stop offset={1} stopColor={colors[arc]} stopOpacity={0.55} />
          </LinearGradient>
        </Defs>
        <Circle r={RING_RADIUS} fill={colors.surface} stroke={colors[track]} strokeWidth={STROKE_WIDTH} />
        <AnimatedCircle
          r={RING_RADIUS}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeOpacity={timer.status === 'paused' ? 0.45 : 1}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90)"
          animatedProps={arcProps}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content, { paddingBottom: size * 0.08 }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  content: { alignItems: 'center', justifyContent: 'center' },
});
