/** Creates, changes, completes and deletes tasks. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { getAppDate, type IsoDate } from '@/lib/app-date';
import { POINTS_BY_ACTION } from '@/lib/progress/points';
import { findRecord } from '@/lib/records/collection';
import type { Task } from '@/lib/records/types';

import type { Account } from './account';
import { clearTaskDrafts } from './task-drafts';

const OPEN_FIELDS = { status: 'open', doneAt: null, doneDate: null } as const;

export function createTask(
  { saveRecords, services }: Account,
  title: string,
  dueDate: IsoDate | null = null,
): Promise<boolean> {
  const id = services.idGenerator.generateUuid();
  const createdAt = services.clock.getTime().toISOString();
  return saveRecords(() => [
    { ...OPEN_FIELDS, type: 'task', id, deleted: false, title, steps: [], createdAt, dueDate },
  ]);
}

/** `getChanges` receives the latest stored version. A deleted task stays deleted. */
export function updateTask(
  { saveRecords }: Account,
  taskId: string,
  getChanges: (task: Task) => Partial<Task>,
): Promise<boolean> {
  return saveRecords((collections) => {
    const task = findRecord(collections.task, taskId);
    return task ? [{ ...task, ...getChanges(task) }] : [];
  });
}

function reopenTask(account: Account, taskId: string): Promise<boolean> {
  return updateTask(account, taskId, () => OPEN_FIELDS);
}

export async function completeTask(account: Account, taskId: string): Promise<boolean> {
  const now = account.services.clock.getTime();
  account.services.haptics.playSuccess();
  const isSaved = await updateTask(account, taskId, () => ({
    status: 'done',
    doneAt: now.toISOString(),
    doneDate: getAppDate(now),
  }));
  if (isSaved) {
    account.toasts.showToast({
      message: TASK_STRINGS.formatCompleted(POINTS_BY_ACTION.task),
      tone: 'success',
      action: { label: COMMON_STRINGS.undo, onPress: () => reopenTask(account, taskId) },
    });
  }
  return isSaved;
}

/** Undo puts the task back on the day when it was done. */
export async function restoreTask(account: Account, { id, status, doneAt, doneDate }: Task): Promise<void> {
  if (!(await reopenTask(account, id))) return;
  account.toasts.showToast({
    message: TASK_STRINGS.completed.restored,
    action: {
      label: COMMON_STRINGS.undo,
      onPress: () => updateTask(account, id, () => ({ status, doneAt, doneDate })),
    },
  });
}

/** Deletion erases the stored text, so Undo saves `task` again. */
export async function deleteTask(account: Account, task: Task): Promise<boolean> {
  if (!(await updateTask(account, task.id, () => ({ deleted: true })))) return false;
  account.toasts.showToast({
    message: TASK_STRINGS.deleted,
    action: { label: COMMON_STRINGS.undo, onPress: () => account.saveRecords(() => [task]) },
  });
  await clearTaskDrafts(account, task);
  return true;
}
