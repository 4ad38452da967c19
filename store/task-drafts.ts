/** Task text that is typed and not saved yet. */
import type { IsoDate } from '@/lib/app-date';
import type { Task } from '@/lib/records/types';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

/** Null while the field has no unsaved text. */
export type TitleDraftSetting = LocalSetting<string | null>;

export const NEW_TASK_DUE_DATE: LocalSetting<IsoDate | null> = { name: 'newTaskDueDate', defaultValue: null };

export function getNewTaskDraftSetting(screenName: 'tasks' | 'today' | 'focus'): TitleDraftSetting {
  return { name: `newTaskDraft/${screenName}`, defaultValue: null };
}

export function getNewStepDraftSetting(taskId: string): TitleDraftSetting {
  return { name: `newStepDraft/${taskId}`, defaultValue: null };
}

export function getRenameDraftSetting(taskOrStepId: string): TitleDraftSetting {
  return { name: `renameDraft/${taskOrStepId}`, defaultValue: null };
}

export async function clearTaskDrafts({ localSettings }: Account, task: Task): Promise<void> {
  const settings = [
    getNewStepDraftSetting(task.id),
    ...[task, ...task.steps].map(({ id }) => getRenameDraftSetting(id)),
  ];
  await Promise.all(settings.map((setting) => localSettings.setValue(setting, null)));
}
