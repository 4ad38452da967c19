/** Today. */
import type { ReactNode } from 'react';

import { FirstStepCard } from '@/components/first-step/FirstStepCard';
import { ModePicker } from '@/components/first-step/ModePicker';
import { MoodPrompt } from '@/components/mood/MoodPrompt';
import { RecoveryKeyPrompt } from '@/components/recovery/RecoveryKeyPrompt';
import { ConnectionNotice } from '@/components/today/ConnectionNotice';
import { DailyProgress } from '@/components/today/DailyProgress';
import { TodayHeader } from '@/components/today/TodayHeader';
import { Screen } from '@/components/ui/Screen';

export default function TodayScreen(): ReactNode {
  return (
    <Screen hasBackdrop header={<TodayHeader />}>
      <DailyProgress />
      <MoodPrompt />
      <ConnectionNotice />
      <ModePicker />
      <FirstStepCard />
      <RecoveryKeyPrompt />
    </Screen>
  );
}
