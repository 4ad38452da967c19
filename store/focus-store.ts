/** Runs this phone's timer: stores each transition, saves its session and keeps the screen awake. */
import { Mutex } from 'async-mutex';

import { FOCUS_STRINGS } from '@/constants/strings/focus';
import {
  advanceTimer,
  clearExpiredResult,
  getEndedSession,
  getRemainingMs,
  IDLE_TIMER,
  moveToNextPhase,
  pauseTimer,
  resumeTimer,
  startFocus,
  startTrial,
  stopTimer,
  type Timer,
  type TimerSession,
} from '@/lib/focus/timer';
import { getTimerDurations, type TimerDurations } from '@/lib/focus/timer-durations';
import { isPremiumActive } from '@/lib/plan';
import { readPreferences } from '@/lib/preferences';
import { POINTS_BY_ACTION } from '@/lib/progress/points';

import type { Account } from './account';
import { hasResumed } from './device-store';
import { createTimerNotifications, type TimerNotifications } from './focus-notifications';
import type { LocalSetting } from './local-settings-store';

export const FOCUS_TIMER: LocalSetting<Timer> = { name: 'focusTimer', defaultValue: IDLE_TIMER };
export const LINKED_TASK_ID: LocalSetting<string | null> = { name: 'focusTaskId', defaultValue: null };

type Transition = (timer: Timer, now: Date) => Timer;

export interface FocusStore {
  state: TimerNotifications['state'];
  startFocus(taskId: string | null): Promise<void>;
  startTrial(taskId: string): Promise<void>;
  pauseTimer(): Promise<void>;
  resumeTimer(): Promise<void>;
  skipPhase(): Promise<void>;
  stopTimer(): Promise<void>;
}

function readDurations({ profile, repository }: Account, now: Date): TimerDurations {
  const preferences = readPreferences(repository.collections.getState().preference);
  return getTimerDurations(preferences, isPremiumActive(profile.state.getState(), now));
}

async function saveSession(
  { localSettings, saveRecords, services, toasts }: Account,
  session: TimerSession,
): Promise<boolean> {
  const isSaved = await saveRecords(() => [{ ...session, taskId: localSettings.getValue(LINKED_TASK_ID) }]);
  if (isSaved && session.phase === 'finished') {
    services.haptics.playSuccess();
    toasts.showToast({ message: FOCUS_STRINGS.formatReward(POINTS_BY_ACTION.focus), tone: 'success' });
  }
  return isSaved;
}

export function createFocusStore(account: Account): FocusStore {
  const { device, localSettings } = account;
  const { clock, idGenerator, notifier, screenWakeLock } = account.services;
  const { state, reconcileNotifications } = createTimerNotifications(notifier, getTimer);
  const lock = new Mutex();
  let phaseEndTimeout: ReturnType<typeof setTimeout> | undefined;
  let releaseWakeLock: (() => void) | null = null;
  let isClosed = false;

  /** A closed account has no timer, so work still in flight schedules nothing after a sign-out. */
  function getTimer(): Timer {
    return isClosed ? IDLE_TIMER : localSettings.getValue(FOCUS_TIMER);
  }

  /** In the background, the notification reports the phase end and the next resume applies it. */
  function updateTimeoutAndWakeLock(): void {
    const timer = getTimer();
    clearTimeout(phaseEndTimeout);
    if (timer.status === 'running' && device.state.getState().lifecycleState !== 'background') {
      phaseEndTimeout = setTimeout(() => applyTransitions(), getRemainingMs(timer, clock.getTime()));
      releaseWakeLock ??= screenWakeLock.acquireLock();
    } else {
      releaseWakeLock?.();
      releaseWakeLock = null;
    }
  }

  /** The session is stored before the timer moves on, so a kill or a failed write only repeats the save. */
  async function storeTimer(timer: Timer): Promise<boolean> {
    if (timer === getTimer()) return true;
    const endedSession = getEndedSession(getTimer(), timer);
    if (endedSession && !(await saveSession(account, endedSession))) return false;
    await localSettings.setValue(FOCUS_TIMER, timer);
    return true;
  }

  /** Stores the phase ends that are due before `transitions`. The next minute retries a failed write. */
  function applyTransitions(...transitions: Transition[]): Promise<void> {
    return lock.runExclusive(async () => {
      const now = clock.getTime();
      for (const transition of [advanceTimer, clearExpiredResult, ...transitions]) {
        if (!(await storeTimer(transition(getTimer(), now)))) return;
      }
      updateTimeoutAndWakeLock();
    });
  }

  async function updateTimer(...transitions: Transition[]): Promise<void> {
    await applyTransitions(...transitions);
    await reconcileNotifications();
  }

  /** The timer is already running while the permission prompt shows. */
  async function startTimer(taskId: string | null, transition: Transition): Promise<void> {
    await applyTransitions(transition);
    await localSettings.setValue(LINKED_TASK_ID, taskId);
    await notifier.requestPermission().finally(reconcileNotifications);
  }

  const unsubscribeFromDevice = device.state.subscribe((current, previous) => {
    if (getTimer().status === 'idle') return;
    if (hasResumed(current, previous)) void updateTimer();
    else void applyTransitions();
  });
  account.addCleanup(() => {
    isClosed = true;
    unsubscribeFromDevice();
    updateTimeoutAndWakeLock();
  });
  if (getTimer().status !== 'idle') void updateTimer();

  return {
    state,
    startFocus: (taskId) =>
      startTimer(taskId, (timer, now) =>
        startFocus(timer, now, idGenerator.generateUuid(), readDurations(account, now)),
      ),
    startTrial: (taskId) => startTimer(taskId, startTrial),
    pauseTimer: () => updateTimer(pauseTimer),
    resumeTimer: () => updateTimer(resumeTimer),
    skipPhase: () => updateTimer(moveToNextPhase),
    stopTimer: () => updateTimer(stopTimer),
  };
}
