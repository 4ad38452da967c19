/** Saves and removes the lines of the safety plan. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SAFETY_PLAN_STRINGS } from '@/constants/strings/safety-plan';
import type { SafetyPlanContent, SafetyPlanItem, SafetyPlanSection } from '@/lib/records/types';
import type { ReadableSafetyPlanItem, SafetyPlanInput } from '@/lib/safety-plan/safety-plan';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

/** The unsaved input for `item`, or for a new line of `section` when `item` is null. */
export function getSafetyPlanDraftSetting(
  section: SafetyPlanSection,
  item: SafetyPlanItem | null,
): LocalSetting<SafetyPlanInput | null> {
  return { name: `safetyPlanDraft/${item?.id ?? section}`, defaultValue: null };
}

/** Replaces the content of `item`, or adds a line when `item` is null. A failed write keeps the draft. */
export async function saveSafetyPlanItem(
  { localSettings, saveRecords, services }: Account,
  item: SafetyPlanItem | null,
  content: SafetyPlanContent,
): Promise<boolean> {
  const id = item?.id ?? services.idGenerator.generateUuid();
  const createdAt = item?.createdAt ?? services.clock.getTime().toISOString();
  const isSaved = await saveRecords(() => [
    { type: 'safetyPlanItem', id, deleted: false, createdAt, content },
  ]);
  if (isSaved) await localSettings.setValue(getSafetyPlanDraftSetting(content.section, item), null);
  return isSaved;
}

export async function deleteSafetyPlanItem(
  { localSettings, saveRecords, toasts }: Account,
  item: ReadableSafetyPlanItem,
): Promise<boolean> {
  const isDeleted = await saveRecords(() => [{ ...item, deleted: true }]);
  if (isDeleted) {
    await localSettings.setValue(getSafetyPlanDraftSetting(item.content.section, item), null);
    const action = { label: COMMON_STRINGS.undo, onPress: () => saveRecords(() => [item]) };
    toasts.showToast({ message: SAFETY_PLAN_STRINGS.removed, action });
  }
  return isDeleted;
}
