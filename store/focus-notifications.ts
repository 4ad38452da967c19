/** Keeps the scheduled phase-end notifications equal to what the timer needs. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timer } from '@/lib/focus/timer';
import { planTimerNotifications, TIMER_NOTIFICATION_IDS } from '@/lib/focus/timer-notifications';
import type { Notifier } from '@/lib/services/notifier';

export interface TimerNotifications {
  /** `areNotificationsBlocked` is true while a running timer cannot notify. */
  state: StoreApi<{ areNotificationsBlocked: boolean }>;
  reconcileNotifications(): Promise<void>;
}

export function createTimerNotifications(notifier: Notifier, getTimer: () => Timer): TimerNotifications {
  const state = createStore(() => ({ areNotificationsBlocked: false }));
  const lock = new Mutex();

  /** Resolves to false if the timer needs a notification that is not permitted. */
  async function applyPlan(): Promise<boolean> {
    const permission = await notifier.getPermission();
    const notifications = planTimerNotifications(getTimer());
    await Promise.all(
      Object.values(TIMER_NOTIFICATION_IDS).map((id) => {
        const notification = notifications.find((candidate) => candidate.id === id);
        return notification && permission === 'granted'
          ? notifier.scheduleNotification(notification)
          : notifier.cancelNotification(id);
      }),
    );
    return notifications.length === 0 || permission === 'granted';
  }

  return {
    state,
    reconcileNotifications: () =>
      lock.runExclusive(async () => {
        const isApplied = await applyPlan().catch(() => false);
        state.setState({ areNotificationsBlocked: !isApplied });
      }),
  };
}
