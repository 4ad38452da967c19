/** A habit's total, which never resets, above its two streaks. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { StatisticRow, StatisticTile } from '@/components/ui/StatisticTile';
import { TotalCard } from '@/components/ui/TotalCard';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import type { Habit } from '@/lib/records/types';

import { useHabitStreak } from './use-habit-streak';

const STRINGS = HABIT_STRINGS.history;

export function HabitTotals({ habit }: { habit: Habit }): ReactNode {
  const { currentStreak, bestStreak, totalCheckCount } = useHabitStreak(habit);
  return (
    <>
      <TotalCard
        total={totalCheckCount}
        label={STRINGS.formatTotalLabel(totalCheckCount)}
        hint={STRINGS.totalHint}
      />
      <StatisticRow>
        <StatisticTile
          icon={<IconTile icon="flame-outline" tone="warning" size={44} />}
          value={STRINGS.formatDays(currentStreak)}
          label={STRINGS.currentStreak}
        />
        <StatisticTile
          icon={<IconTile icon="trophy-outline" tone="success" size={44} />}
          value={STRINGS.formatDays(bestStreak)}
          label={STRINGS.bestStreak}
        />
      </StatisticRow>
    </>
  );
}
