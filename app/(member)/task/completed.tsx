/** Completed tasks. */
import type { ReactNode } from 'react';

import { TopBar } from '@/components/navigation/TopBar';
import { CompletedTaskList } from '@/components/tasks/CompletedTaskList';
import { Screen } from '@/components/ui/Screen';
import { TASK_STRINGS } from '@/constants/strings/tasks';

export default function CompletedTasksScreen(): ReactNode {
  return (
    <Screen header={<TopBar title={TASK_STRINGS.completed.title} />} isScrollable={false}>
      <CompletedTaskList />
    </Screen>
  );
}
