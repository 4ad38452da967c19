/** The check-in form for one slot. Unsaved changes are kept as a draft. */
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { CrisisCard } from '@/components/help/CrisisCard';
import { useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { LockedEntriesNotice } from '@/components/recovery/LockedEntriesNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { FieldError } from '@/components/ui/FieldError';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MOOD_STRINGS } from '@/constants/strings/mood';
import { containsCrisisLanguage } from '@/lib/journal/crisis-detection';
import {
  type DatedSlot,
  EMPTY_MOOD_DETAILS,
  findMoodEntry,
  getMoodEntryId,
  MAX_NOTE_LENGTH,
} from '@/lib/mood/mood-entries';
import { isLockedRecord } from '@/lib/records/registry';
import type { MoodContent } from '@/lib/records/types';
import { countCodePoints } from '@/lib/text';
import { deleteMoodEntry, getMoodDraftSetting, saveMoodEntry } from '@/store/mood-actions';

import { FeelingPicker } from './FeelingPicker';
import { MoodNoteField } from './MoodNoteField';
import { MoodPreview } from './MoodPreview';
import { MoodScorePicker } from './MoodScorePicker';
import { TagPicker } from './TagPicker';

const STRINGS = MOOD_STRINGS.form;

export function MoodForm({ datedSlot, children }: PropsWithChildren<{ datedSlot: DatedSlot }>): ReactNode {
  const member = useMember();
  const goBack = useGoBack();
  const entry = useRecords(({ moodEntry }) => findMoodEntry(moodEntry, datedSlot));
  const [draft, setDraft] = useLocalSetting(getMoodDraftSetting(datedSlot));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);

  const { score, ...details } = { ...EMPTY_MOOD_DETAILS, ...entry?.content, ...draft };
  const isLocked = entry !== undefined && isLockedRecord(entry);
  const updateDraft = (changes: Partial<MoodContent>): void => setDraft({ ...draft, ...changes });

  function closeForm(): void {
    setDraft({});
    goBack();
  }

  async function saveEntry(): Promise<void> {
    setHasSubmitted(true);
    setIsConfirmingReplacement(false);
    if (score && (await saveMoodEntry(member, datedSlot, { score, ...details }))) closeForm();
  }

  async function deleteEntry(): Promise<void> {
    if (entry && (await deleteMoodEntry(member, entry))) closeForm();
  }

  const deleteButton = entry && !isLocked && (
    <RoundButton icon="trash-outline" label={STRINGS.delete} onPress={deleteEntry} />
  );
  const footer = (
    <>
      {hasSubmitted && !score && <FieldError message={STRINGS.scoreRequired} />}
      <Button
        label={COMMON_STRINGS.save}
        disabled={countCodePoints(details.note) > MAX_NOTE_LENGTH}
        onPress={isLocked && score ? () => setIsConfirmingReplacement(true) : saveEntry}
      />
    </>
  );
  return (
    <Screen header={<TopBar title={STRINGS.title} leading="close" trailing={deleteButton} />} footer={footer}>
      {children}
      {isLocked && <LockedEntriesNotice title={STRINGS.lockedTitle} />}
      <MoodPreview score={score} />
      <Card>
        <MoodScorePicker
          selectedScore={score}
          onSelect={(selectedScore) => updateDraft({ score: selectedScore })}
        />
      </Card>
      {score && (
        <FeelingPicker
          key={getMoodEntryId(datedSlot)}
          score={score}
          feelings={details.feelings}
          onChange={(feelings) => updateDraft({ feelings })}
        />
      )}
      <TagPicker tags={details.tags} tagLevels={details.tagLevels} onChange={updateDraft} />
      <MoodNoteField note={details.note} onChange={(note) => updateDraft({ note })} />
      {containsCrisisLanguage(details.note) && <CrisisCard />}
      <ConfirmationSheet
        isOpen={isConfirmingReplacement}
        title={STRINGS.replaceTitle}
        message={STRINGS.replaceMessage}
        confirmLabel={STRINGS.replace}
        onConfirm={saveEntry}
        onClose={() => setIsConfirmingReplacement(false)}
      />
    </Screen>
  );
}
