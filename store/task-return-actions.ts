/** The offer to reschedule past-due tasks after a period of inactivity. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import type { IsoDate } from '@/lib/app-date';
import { findLastChangeDate, isInactiveSince } from '@/lib/tasks/inactivity';
import { listOpenTasks, listPastDueTasks } from '@/lib/tasks/open-tasks';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

/** With fewer, there is nothing to choose between. */
export const MIN_PAST_DUE_TASK_COUNT = 2;
/** The app date on which the offer shows. */
export const RETURN_PROMPT_DATE: LocalSetting<IsoDate | null> = {
  name: 'returnPromptDate',
  defaultValue: null,
};
const LAST_VISIT_DATE: LocalSetting<IsoDate | null> = { name: 'lastVisitDate', defaultValue: null };

/** Decides once a day whether to make the offer. */
export async function recordVisit(
  { localSettings, repository, sync }: Account,
  today: IsoDate,
): Promise<void> {
  const lastVisitDate = localSettings.getValue(LAST_VISIT_DATE);
  if (lastVisitDate === today) return;
  await localSettings.setValue(LAST_VISIT_DATE, today);
  if (lastVisitDate !== null && !isInactiveSince(lastVisitDate, today)) return;
  if (listPastDueTasks(repository.collections.getState().task, today).length < MIN_PAST_DUE_TASK_COUNT)
    return;

  // Activity on another phone is known only after a pull. Offline, this phone's records decide.
  await sync.syncRecords().catch(() => undefined);
  const lastChangeDate = findLastChangeDate(repository.collections.getState(), today);
  if (lastChangeDate !== null && isInactiveSince(lastChangeDate, today)) {
    await localSettings.setValue(RETURN_PROMPT_DATE, today);
  }
}

function saveDueDates(
  { saveRecords }: Account,
  dueDatesById: ReadonlyMap<string, IsoDate | null>,
): Promise<boolean> {
  return saveRecords((collections) =>
    listOpenTasks(collections.task)
      .filter(({ id }) => dueDatesById.has(id))
      .map((task) => ({ ...task, dueDate: dueDatesById.get(task.id) ?? null })),
  );
}

/** Moves `keptTaskId` to `today`, and clears the date of every other past-due task. */
export async function reschedulePastDueTasks(
  account: Account,
  keptTaskId: string,
  today: IsoDate,
): Promise<void> {
  const tasks = listPastDueTasks(account.repository.collections.getState().task, today);
  const previousDueDates = new Map(tasks.map(({ id, dueDate }) => [id, dueDate]));
  const nextDueDates = new Map(tasks.map(({ id }) => [id, id === keptTaskId ? today : null]));
  if (!(await saveDueDates(account, nextDueDates))) return;
  account.toasts.showToast({
    message: TASK_STRINGS.returnPrompt.applied,
    action: { label: COMMON_STRINGS.undo, onPress: () => saveDueDates(account, previousDueDates) },
  });
}
