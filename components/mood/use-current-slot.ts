/** The app date and mood slot that the clock is in. */
import { useAppDate, useDeviceState } from '@/components/hooks/use-app-stores';
import type { DatedSlot } from '@/lib/mood/mood-entries';

export function useCurrentSlot(): DatedSlot {
  return { date: useAppDate(), slot: useDeviceState(({ moodSlot }) => moodSlot) };
}
