/** The timer's state machine. It runs on a wall-clock end time, so it needs no ticks to stay correct. */
import { getAppDate, type IsoDate } from '@/lib/app-date';
import { MINUTE_MS } from '@/lib/durations';
import type { FocusSession, RecordDraft } from '@/lib/records/types';

import type { TimerDurations } from './timer-durations';

const TRIAL_MINUTES = 2;

/** The record of one focus phase. Its id is fixed at the start, so saving it again cannot award twice. */
export type TimerSession = Omit<RecordDraft<FocusSession>, 'taskId'>;

/** A break keeps the session of the focus phase before it. A trial is the two-minute countdown. */
type PhaseState = { phase: 'focus' | 'break'; session: TimerSession } | { phase: 'trial'; session: null };

export type TimerPhase = PhaseState['phase'];
export type ActiveTimer = PhaseState &
  ({ status: 'running'; endsAtMs: number } | { status: 'paused'; remainingMs: number });
export type EndedTimer = PhaseState & { status: 'ended'; endDate: IsoDate };
export type Timer = ActiveTimer | EndedTimer | { status: 'idle'; phase: null; session: null };

export const IDLE_TIMER: Timer = { status: 'idle', phase: null, session: null };

export function isTimerActive(timer: Timer): timer is ActiveTimer {
  return timer.status === 'running' || timer.status === 'paused';
}

export function isFocusActive(timer: Timer): boolean {
  return isTimerActive(timer) && timer.phase === 'focus';
}

export function getPhaseDurationMs({ phase, session }: PhaseState): number {
  if (phase === 'trial') return TRIAL_MINUTES * MINUTE_MS;
  return (phase === 'focus' ? session.focusMin : session.breakMin) * MINUTE_MS;
}

/** Stays within the phase's duration even if the phone's clock was set back. */
export function getRemainingMs(timer: ActiveTimer, now: Date): number {
  if (timer.status === 'paused') return timer.remainingMs;
  return Math.min(Math.max(timer.endsAtMs - now.getTime(), 0), getPhaseDurationMs(timer));
}

function getPhaseState({ phase, session }: PhaseState): PhaseState {
  return phase === 'trial' ? { phase, session: null } : { phase, session };
}

function runPhase(state: PhaseState, now: Date, remainingMs = getPhaseDurationMs(state)): Timer {
  return { ...getPhaseState(state), status: 'running', endsAtMs: now.getTime() + remainingMs };
}

/** Only a focus phase with no time left completes its session. */
function endPhase(timer: ActiveTimer, now: Date): EndedTimer {
  const endDate = getAppDate(now);
  if (timer.phase !== 'focus') return { ...getPhaseState(timer), status: 'ended', endDate };

  const remainingMs = getRemainingMs(timer, now);
  const session: TimerSession = {
    ...timer.session,
    phase: remainingMs === 0 ? 'finished' : 'abandoned',
    cyclesCompleted: remainingMs === 0 ? 1 : 0,
    focusedSeconds: Math.floor((getPhaseDurationMs(timer) - remainingMs) / 1000),
  };
  return { phase: 'focus', session, status: 'ended', endDate };
}

export function pauseTimer(timer: Timer, now: Date): Timer {
  if (timer.status !== 'running') return timer;
  return { ...getPhaseState(timer), status: 'paused', remainingMs: getRemainingMs(timer, now) };
}

export function resumeTimer(timer: Timer, now: Date): Timer {
  return timer.status === 'paused' ? runPhase(timer, now, timer.remainingMs) : timer;
}

/** A focus phase in progress continues instead of starting over. */
export function startFocus(timer: Timer, now: Date, sessionId: string, durations: TimerDurations): Timer {
  if (isFocusActive(timer)) return resumeTimer(timer, now);
  const session: TimerSession = {
    type: 'focusSession',
    id: sessionId,
    deleted: false,
    date: getAppDate(now),
    focusMin: durations.focusMinutes,
    breakMin: durations.breakMinutes,
    startedAt: now.toISOString(),
    startHour: now.getHours(),
    phase: 'focus',
    cyclesCompleted: 0,
    focusedSeconds: 0,
  };
  return runPhase({ phase: 'focus', session }, now);
}

/** Never replaces a focus phase in progress. */
export function startTrial(timer: Timer, now: Date): Timer {
  return isFocusActive(timer) ? timer : runPhase({ phase: 'trial', session: null }, now);
}

/** The break follows a focus phase by itself. After any other phase, the timer waits for a tap. */
export function moveToNextPhase(timer: Timer, now: Date): Timer {
  if (!isTimerActive(timer)) return timer;
  const endedTimer = endPhase(timer, now);
  return endedTimer.phase === 'focus'
    ? runPhase({ phase: 'break', session: endedTimer.session }, now)
    : endedTimer;
}

export function stopTimer(timer: Timer, now: Date): Timer {
  if (timer.phase === 'trial') return IDLE_TIMER;
  return isTimerActive(timer) ? endPhase(timer, now) : timer;
}

/** Applies every phase end up to `now`. */
export function advanceTimer(timer: Timer, now: Date): Timer {
  if (timer.status !== 'running' || timer.endsAtMs > now.getTime()) return timer;
  return advanceTimer(moveToNextPhase(timer, new Date(timer.endsAtMs)), now);
}

export function clearExpiredResult(timer: Timer, now: Date): Timer {
  return timer.status === 'ended' && timer.endDate < getAppDate(now) ? IDLE_TIMER : timer;
}

/** Returns the session to save if the focus phase ended between `previous` and `next`. */
export function getEndedSession(previous: Timer, next: Timer): TimerSession | null {
  return isFocusActive(previous) && !isFocusActive(next) ? next.session : null;
}
