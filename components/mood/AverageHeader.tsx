/** The average score at the top of a history card, with the card's legend or controls beside it. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { computeAverageScore, formatAverageScore } from '@/lib/mood/mood-entries';
import type { MoodEntry } from '@/lib/records/types';

export function AverageHeader({
  entries,
  label,
  children,
}: PropsWithChildren<{ entries: MoodEntry[]; label: string }>): ReactNode {
  return (
    <View style={styles.row}>
      <View accessible style={styles.average}>
        <AppText variant="title">{formatAverageScore(computeAverageScore(entries))}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  average: { flexGrow: 1 },
});
