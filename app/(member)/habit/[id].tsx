/** One habit's total, streaks and month view. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HabitHeading } from '@/components/habits/HabitHeading';
import { HabitMenu } from '@/components/habits/HabitMenu';
import { HabitMonthCard } from '@/components/habits/HabitMonthCard';
import { HabitNotFound } from '@/components/habits/HabitNotFound';
import { HabitTotals } from '@/components/habits/HabitTotals';
import { RecentDaysCard } from '@/components/habits/RecentDaysCard';
import { useMember, useRecords } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { findRecord } from '@/lib/records/collection';
import { resumeHabit } from '@/store/habit-actions';

export default function HabitHistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useMember();
  const goBack = useGoBack();
  const habit = useRecords((collections) => findRecord(collections.habit, id));
  if (!habit) return <HabitNotFound />;

  const header = (
    <TopBar trailing={<HabitMenu habit={habit} placement="header" onDeleted={goBack} />}>
      <HabitHeading habit={habit} />
    </TopBar>
  );
  const resumeButton = habit.archived && (
    <Button label={HABIT_STRINGS.menu.resume} icon="play" onPress={() => resumeHabit(member, habit)} />
  );
  return (
    <Screen header={header} footer={resumeButton}>
      <HabitTotals habit={habit} />
      <HabitMonthCard habit={habit} />
      <SectionHeader title={HABIT_STRINGS.history.recentDays} />
      <RecentDaysCard habit={habit} />
    </Screen>
  );
}
