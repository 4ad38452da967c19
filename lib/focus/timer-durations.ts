/** The phase lengths that a member's plan allows. */
import { BREAK_MINUTES, FOCUS_MINUTES, type Preferences } from '@/lib/preferences';

export type TimerDurations = Pick<Preferences, 'focusMinutes' | 'breakMinutes'>;

/** Without Premium the chosen lengths stay stored, and apply again after a renewal. */
export function getTimerDurations(
  { focusMinutes, breakMinutes }: Preferences,
  isPremium: boolean,
): TimerDurations {
  if (isPremium) return { focusMinutes, breakMinutes };
  return { focusMinutes: FOCUS_MINUTES.default, breakMinutes: BREAK_MINUTES.default };
}
