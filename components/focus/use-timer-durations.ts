/** The lengths that the next focus phase and its break will have. */
import { useIsPremium, usePreferences } from '@/components/hooks/use-member';
import { getTimerDurations, type TimerDurations } from '@/lib/focus/timer-durations';

export function useTimerDurations(): TimerDurations {
  const [preferences] = usePreferences();
  return getTimerDurations(preferences, useIsPremium());
}
