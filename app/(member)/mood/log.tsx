/** Mood Log. Without `date` and `slot` parameters it opens the current slot. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useMember, useRecords } from '@/components/hooks/use-member';
import { MoodForm } from '@/components/mood/MoodForm';
import { SlotSelector } from '@/components/mood/SlotSelector';
import { useCurrentSlot } from '@/components/mood/use-current-slot';
import { canCreateMoodEntry, type DatedSlot, findMoodEntry, MOOD_SLOTS } from '@/lib/mood/mood-entries';
import { moveMoodDraft } from '@/store/mood-actions';

export default function MoodLogScreen(): ReactNode {
  const member = useMember();
  const parameters = useLocalSearchParams<{ date?: string; slot?: string }>();
  const entries = useRecords(({ moodEntry }) => moodEntry);
  const currentSlot = useCurrentSlot();

  function isAvailable(candidate: DatedSlot): boolean {
    return canCreateMoodEntry(candidate, currentSlot) || findMoodEntry(entries, candidate) !== undefined;
  }

  const [datedSlot, setDatedSlot] = useState(() => {
    const requestedSlot = {
      date: parameters.date ?? currentSlot.date,
      slot: MOOD_SLOTS.find((slot) => slot === parameters.slot) ?? currentSlot.slot,
    };
    return isAvailable(requestedSlot) ? requestedSlot : currentSlot;
  });

  function selectSlot(selectedSlot: DatedSlot): void {
    void moveMoodDraft(member, datedSlot, selectedSlot);
    setDatedSlot(selectedSlot);
  }

  return (
    <MoodForm datedSlot={datedSlot}>
      <SlotSelector value={datedSlot} isAvailable={isAvailable} onChange={selectSlot} />
    </MoodForm>
  );
}
