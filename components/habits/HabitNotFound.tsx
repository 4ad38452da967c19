/** The screen for a habit that has been deleted. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TopBar } from '@/components/navigation/TopBar';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Screen } from '@/components/ui/Screen';
import { HABIT_STRINGS } from '@/constants/strings/habits';

export function HabitNotFound(): ReactNode {
  return (
    <Screen
      header={<TopBar />}
      footer={<Button label={HABIT_STRINGS.seeHabits} onPress={() => router.dismissTo('/habits')} />}
    >
      <IllustratedMessage {...HABIT_STRINGS.notFound} />
    </Screen>
  );
}
