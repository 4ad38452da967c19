/** The one saturated card on a screen. Its text uses the `onFeature` colour. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';

import { GradientFill } from './GradientFill';
import { createThemedStyles } from './theme';

export function FeatureCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <GradientFill startColor="featureStart" endColor="featureEnd" direction="diagonal" />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg + 2,
    gap: SPACING.md,
    borderRadius: RADIUS.feature,
    backgroundColor: colors.featureStart,
    boxShadow: `0 8px 20px ${colors.featureStart}38`,
  },
  clip: { borderRadius: RADIUS.feature, overflow: 'hidden' },
}));
