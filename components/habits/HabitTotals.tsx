/** A habit's total, which never resets, above its two streaks. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FeatureCard } from '@/components/ui/FeatureCard';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PebbleStack } from '@/components/ui/PebbleStack';
import type { Tone } from '@/components/ui/theme';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { SPACING } from '@/constants/tokens';
import type { Habit } from '@/lib/records/types';

import { useHabitStreak } from './use-habit-streak';

const STRINGS = HABIT_STRINGS.history;

interface StreakCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  dayCount: number;
}

function StreakCard({ icon, tone, label, dayCount }: StreakCardProps): ReactNode {
  return (
    <Card accessible style={styles.streakCard}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.streakText}>
        <AppText variant="section">{STRINGS.formatDays(dayCount)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function HabitTotals({ habit }: { habit: Habit }): ReactNode {
  const { currentStreak, bestStreak, totalCheckCount } = useHabitStreak(habit);
  return (
    <>
      <FeatureCard accessible style={styles.totalCard}>
        <View style={styles.totalText}>
          <AppText variant="display" color="onFeature">
            {totalCheckCount}
          </AppText>
          <AppText variant="bodyStrong" color="onFeature">
            {STRINGS.formatTotalLabel(totalCheckCount)}
          </AppText>
          <AppText variant="caption" color="onFeature">
            {STRINGS.totalHint}
          </AppText>
        </View>
        <View>
          <PebbleStack layerCount={0} face={totalCheckCount > 0 ? 'great' : 'good'} width={110} />
        </View>
      </FeatureCard>
      <View style={styles.streakRow}>
        <StreakCard
          icon="flame-outline"
          tone="warning"
          label={STRINGS.currentStreak}
          dayCount={currentStreak}
        />
        <StreakCard icon="trophy-outline" tone="success" label={STRINGS.bestStreak} dayCount={bestStreak} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  totalCard: { flexDirection: 'row', alignItems: 'center' },
  totalText: { flex: 1 },
  streakRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  streakCard: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
  },
  streakText: { flexShrink: 1 },
});
