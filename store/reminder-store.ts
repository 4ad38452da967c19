/** Reconciles the phone's scheduled reminders with the records, and tracks the permission. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listMissingNotifications, listStaleNotifications } from '@/lib/reminders/reminder-changes';
import { PLAN_RECORD_TYPES, planReminders } from '@/lib/reminders/reminder-plan';
import type { NotificationPermission } from '@/lib/services/notifier';

import type { Account } from './account';
import { hasResumed } from './device-store';

/** Keeps planning off the tap and launch paths, and turns a burst of changes into one run. */
const RECONCILE_DELAY_MS = 500;

interface ReminderState {
  /** Null until the first read. */
  permission: NotificationPermission | null;
  hasScheduleError: boolean;
}

export interface ReminderStore {
  state: StoreApi<ReminderState>;
  refreshPermission(): Promise<void>;
  /** Never rejects. A failure sets `hasScheduleError`. */
  reconcileReminders(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

export function createReminderStore({ addCleanup, device, repository, services }: Account): ReminderStore {
  const { clock, notifier } = services;
  const state = createStore<ReminderState>(() => ({ permission: null, hasScheduleError: false }));
  const lock = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  let isInExactAlarmSettings = false;
  // Android still lists a reminder whose alarm a force stop removed, or whose alarm was set as inexact.
  let shouldRescheduleAll = true;

  async function applyPlan(): Promise<void> {
    const isFullReschedule = shouldRescheduleAll;
    const permission = await notifier.getPermission();
    state.setState({ permission });

    const scheduled = await notifier.listScheduledNotifications();
    const collections = repository.collections.getState();
    const plan = planReminders(collections, clock.getTime(), notifier.maxReminderCount);
    for (const { id } of listStaleNotifications(scheduled, plan, collections)) {
      if (!isClosed) await notifier.cancelNotification(id);
    }
    if (permission !== 'granted') return;
    for (const reminder of listMissingNotifications(
      plan.upcomingReminders,
      isFullReschedule ? [] : scheduled,
    )) {
      if (!isClosed) await notifier.scheduleNotification(reminder);
    }
    if (isFullReschedule) shouldRescheduleAll = false;
  }

  async function reconcileReminders(): Promise<void> {
    clearTimeout(timer);
    try {
      await lock.runExclusive(applyPlan);
      state.setState({ hasScheduleError: false });
    } catch {
      state.setState({ hasScheduleError: true });
    }
  }

  function requestReconciliation(): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(reconcileReminders, RECONCILE_DELAY_MS);
  }

  function setPermission(permission: NotificationPermission): void {
    if (permission === state.getState().permission) return;
    state.setState({ permission });
    requestReconciliation();
  }

  requestReconciliation();
  addCleanup(notifier.subscribeToPermission(setPermission));
  addCleanup(
    repository.collections.subscribe((current, previous) => {
      if (PLAN_RECORD_TYPES.some((type) => current[type] !== previous[type])) requestReconciliation();
    }),
  );
  addCleanup(
    device.state.subscribe((current, previous) => {
      if (isInExactAlarmSettings && hasResumed(current, previous)) {
        isInExactAlarmSettings = false;
        shouldRescheduleAll = true;
      }
      // Timers stop in the background, so leaving the app cannot wait for the delay.
      if (current.lifecycleState !== previous.lifecycleState) void reconcileReminders();
      else if (current.appDate !== previous.appDate || current.locale !== previous.locale)
        requestReconciliation();
    }),
  );
  addCleanup(() => {
    isClosed = true;
    clearTimeout(timer);
  });

  return {
    state,
    reconcileReminders,
    refreshPermission: async () => setPermission(await notifier.getPermission()),
    async openExactAlarmSettings() {
      isInExactAlarmSettings = true;
      await notifier.openExactAlarmSettings?.();
    },
  };
}
