/** A gradient that fills its parent. */
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ColorRole } from '@/constants/palettes';

import { useTheme } from './theme';

interface GradientFillProps {
  startColor: ColorRole;
  endColor: ColorRole;
  direction: 'vertical' | 'diagonal';
}

export function GradientFill({ startColor, endColor, direction }: GradientFillProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={direction === 'diagonal' ? 1 : 0} y2={1}>
            <Stop offset={0} stopColor={colors[startColor]} />
            <Stop offset={1} stopColor={colors[endColor]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { pointerEvents: 'none' } });
