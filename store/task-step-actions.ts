/** Changes the steps of a task. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import type { Task } from '@/lib/records/types';
import { MAX_STEP_COUNT } from '@/lib/tasks/task-input';

import type { Account } from './account';
import { updateTask } from './task-actions';
import { getRenameDraftSetting } from './task-drafts';

export type TaskStep = Task['steps'][number];

/** Resolves to false, with a message, if the task already has `MAX_STEP_COUNT` steps. */
async function insertStep(account: Account, taskId: string, step: TaskStep, index: number): Promise<boolean> {
  let isAtLimit = false;
  const isSaved = await updateTask(account, taskId, ({ steps }) => {
    isAtLimit = steps.length >= MAX_STEP_COUNT;
    return isAtLimit ? {} : { steps: [...steps.slice(0, index), step, ...steps.slice(index)] };
  });
  if (isAtLimit) account.toasts.showToast({ message: TASK_STRINGS.steps.limit });
  return isSaved && !isAtLimit;
}

export function appendStep(account: Account, taskId: string, title: string): Promise<boolean> {
  const step = { id: account.services.idGenerator.generateUuid(), title, done: false };
  return insertStep(account, taskId, step, MAX_STEP_COUNT);
}

export function updateStep(
  account: Account,
  taskId: string,
  stepId: string,
  changes: Partial<TaskStep>,
): Promise<boolean> {
  return updateTask(account, taskId, ({ steps }) => ({
    steps: steps.map((step) => (step.id === stepId ? { ...step, ...changes } : step)),
  }));
}

export async function removeStep(account: Account, task: Task, step: TaskStep): Promise<void> {
  const index = task.steps.indexOf(step);
  const isSaved = await updateTask(account, task.id, ({ steps }) => ({
    steps: steps.filter(({ id }) => id !== step.id),
  }));
  if (!isSaved) return;
  account.toasts.showToast({
    message: TASK_STRINGS.steps.removed,
    action: { label: COMMON_STRINGS.undo, onPress: () => insertStep(account, task.id, step, index) },
  });
  await account.localSettings.setValue(getRenameDraftSetting(step.id), null);
}
