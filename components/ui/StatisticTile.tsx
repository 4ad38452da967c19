/** A figure with its label and icon. Two share a row where both fit. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { useHasLargeText, useIsNarrowScreen } from './breakpoints';

interface StatisticTileProps {
  icon: ReactNode;
  value: string;
  label: string;
}

export function StatisticTile({ icon, value, label }: StatisticTileProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isIconAbove = useIsNarrowScreen() && !hasLargeText;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, !isIconAbove && styles.horizontalTile, hasLargeText && styles.fullWidth]}
    >
      {icon}
      <View style={styles.text}>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function StatisticRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '45%', gap: SPACING.sm, padding: 14, paddingRight: SPACING.sm },
  horizontalTile: { flexDirection: 'row', alignItems: 'center' },
  fullWidth: { flexBasis: '100%' },
  text: { flexShrink: 1 },
});
