/** The top tasks on Today, with a row that adds one in place. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextLink } from '@/components/ui/TextLink';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { listHabits } from '@/lib/habits/habits';
import { createTask } from '@/store/task-actions';
import { getNewTaskDraftSetting } from '@/store/task-drafts';

import { AddRow } from './AddRow';
import { EmptyPlanCard } from './EmptyPlanCard';
import { TaskRow } from './TaskRow';
import { useOpenTasks } from './use-open-tasks';

const TOP_TASK_COUNT = 3;
const DRAFT_SETTING = getNewTaskDraftSetting('today');

export function TodayTasks(): ReactNode {
  const member = useMember();
  const { tasks, checkTask } = useOpenTasks();
  const hasHabits = useRecords(({ habit }) => listHabits(habit).length > 0);
  const [draft] = useLocalSetting(DRAFT_SETTING);
  const [isAdding, setIsAdding] = useState(false);

  async function addTask(title: string): Promise<boolean> {
    if (!(await createTask(member, title))) return false;
    // The new task may not be among the top ones.
    member.toasts.showToast({ message: TASK_STRINGS.added });
    setIsAdding(false);
    return true;
  }

  if (tasks.length === 0 && !hasHabits && !isAdding && draft === null) {
    return <EmptyPlanCard onAddTask={() => setIsAdding(true)} />;
  }
  return (
    <>
      <SectionHeader
        title={TASK_STRINGS.topTasks}
        trailing={<TextLink label={TASK_STRINGS.seeAll} onPress={() => router.navigate('/tasks')} />}
      />
      <ListCard>
        {tasks.slice(0, TOP_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} isTodayLabelHidden={task.steps.length > 0} onCheck={checkTask} />
        ))}
        <AddRow
          label={TASK_STRINGS.addTask}
          draftSetting={DRAFT_SETTING}
          isEditing={isAdding}
          onEditingChange={setIsAdding}
          onSave={addTask}
        />
      </ListCard>
    </>
  );
}
