/** The press-feedback primitive under every control. Reanimated skips the motion under Reduce Motion. */
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { DURATION_MS, PRESSED_SCALE } from '@/constants/tokens';

import { acceptTap } from './double-tap';

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.5;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): void;
  /** For a stepper. Any other control ignores the second half of a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  role = 'button',
  disabled,
  onPress,
  isRepeatable,
  style,
  ...props
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (isRepeatable || acceptTap(event)) onPress();
      }}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATION_MS.press }))}
      onPressOut={() => pressProgress.set(withSpring(0, { duration: DURATION_MS.card }))}
      style={[style, pressStyle]}
    />
  );
}
