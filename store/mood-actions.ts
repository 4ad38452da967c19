/** Saves and deletes mood entries. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MOOD_STRINGS } from '@/constants/strings/mood';
import {
  type DatedSlot,
  EMPTY_MOOD_DETAILS,
  findMoodEntry,
  getMoodEntryId,
  isLowMood,
} from '@/lib/mood/mood-entries';
import type { MoodContent, MoodEntry } from '@/lib/records/types';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

const EMPTY_DRAFT = {};

/** The fields that the user has changed in the form and not saved yet. */
export function getMoodDraftSetting(datedSlot: DatedSlot): LocalSetting<Partial<MoodContent>> {
  return { name: `moodDraft/${getMoodEntryId(datedSlot)}`, defaultValue: EMPTY_DRAFT };
}

/** Carries an unsaved new entry along when the user corrects its day or slot, unless that would mix two. */
export async function moveMoodDraft(
  { localSettings, repository }: Account,
  source: DatedSlot,
  target: DatedSlot,
): Promise<void> {
  const { moodEntry } = repository.collections.getState();
  const hasTargetDraft = Object.keys(localSettings.getValue(getMoodDraftSetting(target))).length > 0;
  if (hasTargetDraft || findMoodEntry(moodEntry, source) || findMoodEntry(moodEntry, target)) return;
  await Promise.all([
    localSettings.setValue(getMoodDraftSetting(target), localSettings.getValue(getMoodDraftSetting(source))),
    localSettings.setValue(getMoodDraftSetting(source), EMPTY_DRAFT),
  ]);
}

/** Saving a slot again edits its entry, and keeps the fields that `changes` leaves out. */
export function saveMoodEntry(
  { saveRecords, services }: Account,
  { date, slot }: DatedSlot,
  changes: Pick<MoodContent, 'score'> & Partial<MoodContent>,
): Promise<boolean> {
  if (isLowMood(changes.score)) services.haptics.playSelection();
  else services.haptics.playSuccess();
  return saveRecords(({ moodEntry }) => {
    const entry = findMoodEntry(moodEntry, { date, slot });
    const createdAt = entry?.createdAt ?? services.clock.getTime().toISOString();
    const content = { ...EMPTY_MOOD_DETAILS, ...entry?.content, ...changes };
    return [
      {
        type: 'moodEntry',
        id: getMoodEntryId({ date, slot }),
        deleted: false,
        date,
        slot,
        createdAt,
        content,
      },
    ];
  });
}

export async function deleteMoodEntry({ saveRecords, toasts }: Account, entry: MoodEntry): Promise<boolean> {
  const isDeleted = await saveRecords(() => [{ ...entry, deleted: true }]);
  if (isDeleted) {
    const action = { label: COMMON_STRINGS.undo, onPress: () => saveRecords(() => [entry]) };
    toasts.showToast({ message: MOOD_STRINGS.form.deleted, action });
  }
  return isDeleted;
}
