/** The tasks that are done, a month at a time. */
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { useMember, useRecords } from '@/components/hooks/use-member';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import type { Task } from '@/lib/records/types';
import { listCompletedMonths } from '@/lib/tasks/completed-tasks';
import { deleteTask, restoreTask } from '@/store/task-actions';

import { CompletedTaskRow } from './CompletedTaskRow';
import { SwipeableTaskList } from './SwipeableTaskList';

const STRINGS = TASK_STRINGS.completed;
const MONTHS_PER_PAGE = 3;

export function CompletedTaskList(): ReactNode {
  const member = useMember();
  const formatter = useDateFormatter();
  const collection = useRecords(({ task }) => task);
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const [menu, setMenu] = useState<{ task: Task; isOpen: boolean } | null>(null);
  const openMenu = useCallback((task: Task) => setMenu({ task, isOpen: true }), []);
  const sections = useMemo(
    () =>
      listCompletedMonths(collection, monthCount).map(({ month, tasks }) => ({
        key: month,
        title: formatter.formatMonth(month),
        data: tasks,
      })),
    [collection, formatter, monthCount],
  );

  return (
    <>
      <SwipeableTaskList
        sections={sections}
        renderTask={(task) => <CompletedTaskRow task={task} onOpenMenu={openMenu} />}
        emptyState={
          <IllustratedMessage
            title={STRINGS.emptyTitle}
            message={STRINGS.emptyMessage}
            illustration={<PebbleStack layerCount={2} width={190} />}
          />
        }
        onEndReached={() => setMonthCount(sections.length + MONTHS_PER_PAGE)}
      />
      {menu && (
        <MenuSheet
          isOpen={menu.isOpen}
          title={menu.task.title}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          items={[
            {
              label: STRINGS.restore,
              icon: 'arrow-undo-outline',
              onPress: () => restoreTask(member, menu.task),
            },
            {
              label: TASK_STRINGS.form.delete,
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deleteTask(member, menu.task),
            },
          ]}
        />
      )}
    </>
  );
}
