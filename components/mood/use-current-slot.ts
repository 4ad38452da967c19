/** The app date and mood slot that the clock is in. */
import { useDeviceState } from '@/components/hooks/use-app-stores';
import type { DatedSlot } from '@/lib/mood/mood-entries';

export function useCurrentSlot(): DatedSlot {
  return { date: useDeviceState(({ appDate }) => appDate), slot: useDeviceState(({ moodSlot }) => moodSlot) };
}
