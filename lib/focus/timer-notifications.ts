/** The phase-end notifications that a timer needs. They never name the task. */
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import type { LocalNotification } from '@/lib/services/notifier';

import { getPhaseDurationMs, type Timer, type TimerPhase } from './timer';

export const TIMER_NOTIFICATION_IDS: Record<TimerPhase, string> = {
  focus: 'timer:focus',
  break: 'timer:break',
  trial: 'timer:trial',
};

function buildNotification(phase: TimerPhase, fireAt: number): LocalNotification {
  const id = TIMER_NOTIFICATION_IDS[phase];
  return { ...FOCUS_STRINGS.notifications[phase], id, channel: 'timer', fireAt, route: '/focus' };
}

/** A focus phase also gets its break's notification, because the app may not be running by then. */
export function planTimerNotifications(timer: Timer): LocalNotification[] {
  if (timer.status !== 'running') return [];
  const notification = buildNotification(timer.phase, timer.endsAtMs);
  if (timer.phase !== 'focus') return [notification];
  const breakDurationMs = getPhaseDurationMs({ phase: 'break', session: timer.session });
  return [notification, buildNotification('break', timer.endsAtMs + breakDurationMs)];
}
