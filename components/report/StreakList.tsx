/** Every habit's current streak, best streak and total. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HabitTile } from '@/components/habits/HabitTile';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { useHasLargeText, useIsNarrowScreen } from '@/components/ui/breakpoints';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { SPACING } from '@/constants/tokens';
import type { RankedHabit } from '@/lib/report/overview';

const STRINGS = REPORT_STRINGS.streaks;

function StreakTag({ habit, currentStreak, isStreakReset }: RankedHabit): ReactNode {
  const label = REPORT_STRINGS.formatDays(currentStreak);
  if (habit.archived)
    return <Tag label={currentStreak > 0 ? `${STRINGS.paused} · ${label}` : STRINGS.paused} tone="neutral" />;
  if (isStreakReset) return <Tag label={STRINGS.streakReset} tone="success" />;
  return currentStreak > 0 && <Tag label={label} icon="flame" tone="warning" />;
}

function StreakRow(rankedHabit: RankedHabit): ReactNode {
  const { habit, bestStreak, totalCheckCount } = rankedHabit;
  const hasLargeText = useHasLargeText();
  const hasTile = !useIsNarrowScreen() && !hasLargeText;
  return (
    <View accessible style={styles.row}>
      {hasTile && <HabitTile icon={habit.icon} size={40} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{habit.name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {totalCheckCount === 0 ? STRINGS.noChecks : STRINGS.formatTotals(bestStreak, totalCheckCount)}
          </AppText>
        </View>
        <StreakTag {...rankedHabit} />
      </View>
    </View>
  );
}

export function StreakList({ rankedHabits }: { rankedHabits: readonly RankedHabit[] }): ReactNode {
  return (
    <>
      <SectionHeader title={STRINGS.title} />
      <ListCard>
        {rankedHabits.length === 0 && (
          <ListRow
            title={STRINGS.emptyTitle}
            subtitle={STRINGS.emptyMessage}
            leading={<IconTile icon="leaf-outline" tone="success" />}
            onPress={() => router.dismissTo('/habits')}
          />
        )}
        {rankedHabits.map((rankedHabit) => (
          <StreakRow key={rankedHabit.habit.id} {...rankedHabit} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  // The tag wraps below the text instead of narrowing it.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
