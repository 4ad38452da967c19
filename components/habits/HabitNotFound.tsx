/** The screen for a habit that has been deleted. */
import type { ReactNode } from 'react';

import { TopBar } from '@/components/navigation/TopBar';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Screen } from '@/components/ui/Screen';
import { HABIT_STRINGS } from '@/constants/strings/habits';

export function HabitNotFound(): ReactNode {
  return (
    <Screen header={<TopBar />}>
      <IllustratedMessage {...HABIT_STRINGS.notFound} />
    </Screen>
  );
}
