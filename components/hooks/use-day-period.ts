/** The part of the day, as a greeting names it. The morning mood slot also spans the afternoon. */
import { useDeviceState } from './use-app-stores';

const NOON_HOUR = 12;

export function useDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  return useDeviceState(({ moodSlot, now }) =>
    moodSlot === 'morning' && now.getHours() >= NOON_HOUR ? 'afternoon' : moodSlot,
  );
}
