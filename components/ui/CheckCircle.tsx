/** The round check mark of a habit, task or step. The control around it carries the role and state. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '@/constants/tokens';

import { Icon } from './Icon';
import { createThemedStyles } from './theme';

interface CheckCircleProps {
  isChecked: boolean;
  size?: number;
}

export function CheckCircle({ isChecked, size = 26 }: CheckCircleProps): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isChecked ? 1 : 0, { duration: DURATION_MS.card }) }],
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Animated.View style={[styles.fill, { width: size, height: size }, fillStyle]}>
        <Icon name="checkmark" size={size * 0.62} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  },
  fill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.success,
  },
}));
