/** A soft surface that groups content. */
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';

import { createThemedStyles, getCardShadow, type Tone, TONE_ROLES, useTheme } from './theme';

interface CardProps extends ViewProps {
  /** Gives a flat, tinted card instead of a raised one. */
  tone?: Tone;
}

export function Card({ tone, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const surfaceStyle = tone ? { backgroundColor: colors[TONE_ROLES[tone].container] } : styles.raised;
  return <View {...props} style={[styles.card, surfaceStyle, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.card },
  raised: { backgroundColor: colors.surface, boxShadow: getCardShadow(colors) },
}));
