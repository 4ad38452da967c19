/** A habit in the list. A tap toggles today's check, or opens the month view when nothing is due. */
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { SPACING } from '@/constants/tokens';
import { type HabitDayStatus, isDueStatus } from '@/lib/habits/schedule';
import type { HabitStreak } from '@/lib/habits/streaks';
import type { Habit } from '@/lib/records/types';

import { HabitMenu } from './HabitMenu';
import { HabitTile } from './HabitTile';
import { WeekStrip } from './WeekStrip';
import { useHabitDay } from './use-habit-day';
import { useHabitStreak } from './use-habit-streak';
import type { RecentDay } from './use-recent-days';

function getStatusNote(habit: Habit, status: HabitDayStatus, { isStreakReset }: HabitStreak): string | null {
  if (habit.archived) return HABIT_STRINGS.notes.paused;
  if (status === 'rest' || status === 'inactive') return HABIT_STRINGS.notes[status];
  return isStreakReset ? HABIT_STRINGS.notes.streakReset : null;
}

function formatSummary({ currentStreak, bestStreak }: HabitStreak): string {
  return bestStreak === 0
    ? HABIT_STRINGS.notes.noChecks
    : HABIT_STRINGS.formatStreak(currentStreak, bestStreak);
}

interface HabitCardProps {
  habit: Habit;
  recentDays: RecentDay[];
}

export const HabitCard = memo(function HabitCard({ habit, recentDays }: HabitCardProps): ReactNode {
  const { formatTime } = useDateFormatter();
  const today = useAppDate();
  const { status, checkedAt, toggleCheck } = useHabitDay(habit, today);
  const streak = useHabitStreak(habit);

  const isDue = isDueStatus(status);
  const note = getStatusNote(habit, status, streak);
  const summary = formatSummary(streak);
  const checkTime = checkedAt && HABIT_STRINGS.formatCheckTime(formatTime(checkedAt));
  return (
    <Card style={styles.card}>
      <Touchable
        role={isDue ? 'checkbox' : 'button'}
        aria-label={[habit.name, note, summary, checkTime].filter(Boolean).join(', ')}
        aria-checked={isDue ? status === 'done' : undefined}
        onPress={isDue ? toggleCheck : () => router.navigate(`/habit/${habit.id}`)}
        style={styles.mainRow}
      >
        <HiddenAtLargeText>
          <HabitTile icon={habit.icon} size={46} />
        </HiddenAtLargeText>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.name}>
              {habit.name}
            </AppText>
            {checkTime ? (
              <AppText variant="captionStrong" color="success">
                {checkTime}
              </AppText>
            ) : null}
          </View>
          {note ? (
            <AppText variant="captionStrong" color={isDue ? 'success' : 'onPrimaryContainer'}>
              {note}
            </AppText>
          ) : null}
          <AppText variant="caption" color="onSurfaceVariant">
            {summary}
          </AppText>
        </View>
        {isDue ? (
          <CheckCircle isChecked={status === 'done'} size={40} />
        ) : (
          <Icon name="chevron-forward" color="outline" />
        )}
      </Touchable>
      <View style={styles.weekRow}>
        <WeekStrip habit={habit} days={recentDays} />
        <HabitMenu habit={habit} placement="card" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  mainRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { flexShrink: 1 },
  weekRow: { flexDirection: 'row', paddingLeft: 10, paddingRight: SPACING.xs, paddingBottom: SPACING.sm },
});
