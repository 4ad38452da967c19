/** Today. */
import type { ReactNode } from 'react';

import { CalendarStrip } from '@/components/calendar/CalendarStrip';
import { FirstStepCard } from '@/components/first-step/FirstStepCard';
import { ModePicker } from '@/components/first-step/ModePicker';
import { TodayHabits } from '@/components/habits/TodayHabits';
import { ArticleSuggestion } from '@/components/learn/ArticleSuggestion';
import { MoodPrompt } from '@/components/mood/MoodPrompt';
import { PreviousAccountNotice } from '@/components/recovery/PreviousAccountNotice';
import { RecoveryKeyPrompt } from '@/components/recovery/RecoveryKeyPrompt';
import { ReturnPrompt } from '@/components/tasks/ReturnPrompt';
import { TodayTasks } from '@/components/tasks/TodayTasks';
import { AllDoneNotice } from '@/components/today/AllDoneNotice';
import { ConnectionNotice } from '@/components/today/ConnectionNotice';
import { DailyProgress } from '@/components/today/DailyProgress';
import { TodayHeader } from '@/components/today/TodayHeader';
import { Screen } from '@/components/ui/Screen';

export default function TodayScreen(): ReactNode {
  return (
    <Screen hasBackdrop header={<TodayHeader />}>
      <DailyProgress />
      <ReturnPrompt />
      <MoodPrompt />
      <ConnectionNotice />
      <PreviousAccountNotice />
      <AllDoneNotice />
      <ModePicker />
      <FirstStepCard />
      <CalendarStrip />
      <TodayHabits />
      <TodayTasks />
      <RecoveryKeyPrompt />
      <ArticleSuggestion />
    </Screen>
  );
}
