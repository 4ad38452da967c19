/** The phone's time, connection, lifecycle and locale as observable state. */
import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatIsoDate, getAppDate, getMoodSlot, type IsoDate, type MoodSlot } from '@/lib/app-date';
import { MINUTE_MS } from '@/lib/durations';
import type { Services } from '@/lib/services';
import type { LifecycleState, LocaleSettings, Unsubscribe } from '@/lib/services/device';

interface TimeState {
  /** Refreshed once a minute and on resume. An action reads the `Clock` instead. */
  now: Date;
  appDate: IsoDate;
  /** Differs from `appDate` between midnight and 04:00. */
  calendarDate: IsoDate;
  moodSlot: MoodSlot;
}

export interface DeviceState extends TimeState {
  isOnline: boolean;
  lifecycleState: LifecycleState;
  locale: LocaleSettings;
}

export interface DeviceStore {
  state: StoreApi<DeviceState>;
  refreshTime(): void;
  startObserving(): Unsubscribe;
}

function getTimeState(now: Date): TimeState {
  return { now, appDate: getAppDate(now), calendarDate: formatIsoDate(now), moodSlot: getMoodSlot(now) };
}

export function hasResumed(current: DeviceState, previous: DeviceState): boolean {
  return current.lifecycleState === 'active' && previous.lifecycleState !== 'active';
}

export function hasReconnected(current: DeviceState, previous: DeviceState): boolean {
  return current.isOnline && !previous.isOnline;
}

export function createDeviceStore({ appLifecycle, clock, locale, networkMonitor }: Services): DeviceStore {
  const state = createStore<DeviceState>(() => ({
    ...getTimeState(clock.getTime()),
    isOnline: true,
    lifecycleState: 'active',
    locale: locale.getSettings(),
  }));

  function refreshTime(): void {
    const settings = locale.getSettings();
    state.setState((current) => ({
      ...getTimeState(clock.getTime()),
      locale: dequal(settings, current.locale) ? current.locale : settings,
    }));
  }

  function startObserving(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout>;
    function refreshEachMinute(): void {
      refreshTime();
      timer = setTimeout(refreshEachMinute, MINUTE_MS - (clock.getTime().getTime() % MINUTE_MS));
    }

    refreshEachMinute();
    const unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) => state.setState({ isOnline }));
    const unsubscribeFromLifecycle = appLifecycle.subscribe((lifecycleState) => {
      refreshTime();
      state.setState({ lifecycleState });
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
    };
  }

  return { state, refreshTime, startObserving };
}
