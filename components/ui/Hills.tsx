/** Two soft hills that span the screen at the bottom of their parent and fade into the background. */
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { SPACING } from '@/constants/tokens';

import { useTheme } from './theme';

export function Hills(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.hills}>
      <Svg width="100%" height="100%" viewBox="0 0 390 80" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.55} stopColor={colors.backdropNear} />
            <Stop offset={1} stopColor={colors.backdropNear} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d="M0 32Q90 2 190 20T330 26Q370 18 390 0V52H0Z" fill={colors.backdropFar} />
        <Path d="M0 46Q110 54 210 34T390 40V80H0Z" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hills: {
    position: 'absolute',
    left: -SPACING.lg,
    right: -SPACING.lg,
    bottom: -SPACING.xl,
    height: 80,
    pointerEvents: 'none',
  },
});
