/** Reads today's calendar events. They are cached on this phone for the day and never sent to the server. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IsoDate } from '@/lib/app-date';
import { buildPreferenceDrafts, readPreferences } from '@/lib/preferences';
import type { Collections } from '@/lib/records/collection';
import type { CalendarEvent } from '@/lib/services/calendar-source';
import { createRetryingScheduler } from '@/lib/sync/retrying-scheduler';

import type { Account } from './account';
import { hasReconnected, hasResumed } from './device-store';
import type { LocalSetting } from './local-settings-store';

export const CALENDAR_CACHE: LocalSetting<{ date: IsoDate; events: CalendarEvent[] } | null> = {
  name: 'calendarCache',
  defaultValue: null,
};

/** `unavailable`: the feature flag is off. */
export type CalendarStatus = 'unavailable' | 'unlinked' | 'connected' | 'denied' | 'expired';

interface CalendarState {
  status: CalendarStatus;
  /** Whether the latest attempt to read the events failed. */
  hasReadError: boolean;
}

export interface CalendarStore {
  state: StoreApi<CalendarState>;
  /** Asks for access, also after it has expired. Rejects if the calendar service is unreachable. */
  connectCalendar(): Promise<void>;
  disconnectCalendar(): Promise<void>;
  refreshEvents(): void;
}

function isCalendarLinked({ preference }: Collections): boolean {
  return readPreferences(preference).calendarLinked;
}

export function createCalendarStore(account: Account): CalendarStore {
  const { device, localSettings, repository, saveRecords } = account;
  const { calendarSource } = account.services;
  const state = createStore<CalendarState>(() => ({ status: getLinkStatus(), hasReadError: false }));
  const scheduler = createRetryingScheduler(updateCache);

  function getLinkStatus(): CalendarStatus {
    if (!calendarSource) return 'unavailable';
    return isCalendarLinked(repository.collections.getState()) ? 'connected' : 'unlinked';
  }

  async function updateCache(): Promise<void> {
    const { appDate, isOnline } = device.state.getState();
    const isLinked = getLinkStatus() === 'connected';
    const cache = localSettings.getValue(CALENDAR_CACHE);
    if (cache && (!isLinked || cache.date !== appDate)) await localSettings.setValue(CALENDAR_CACHE, null);
    if (!calendarSource || !isLinked || !isOnline) return;

    const result = await calendarSource.listEvents(appDate).catch((error: unknown) => {
      state.setState({ hasReadError: true });
      throw error;
    });
    // The user may have disconnected during the request.
    if (getLinkStatus() !== 'connected') return;
    state.setState({ status: result.status, hasReadError: false });
    await localSettings.setValue(
      CALENDAR_CACHE,
      result.status === 'connected' ? { date: appDate, events: result.events } : null,
    );
  }

  function applyLinkStatus(): void {
    state.setState({ status: getLinkStatus() });
    scheduler.requestRun();
  }

  const unsubscribeFromDevice = device.state.subscribe((current, previous) => {
    if (
      hasResumed(current, previous) ||
      hasReconnected(current, previous) ||
      current.appDate !== previous.appDate
    ) {
      scheduler.requestRun();
    }
  });
  const unsubscribeFromRecords = repository.collections.subscribe((current, previous) => {
    if (isCalendarLinked(current) !== isCalendarLinked(previous)) applyLinkStatus();
  });
  account.addCleanup(unsubscribeFromDevice);
  account.addCleanup(unsubscribeFromRecords);
  account.addCleanup(scheduler.stop);
  scheduler.requestRun();

  return {
    state,
    refreshEvents: () => scheduler.requestRun(),

    async connectCalendar() {
      if (!calendarSource) throw new Error('Cannot connect a calendar while calendarSource=null');
      if (await calendarSource.requestAccess()) {
        await saveRecords(() => buildPreferenceDrafts({ calendarLinked: true }));
        applyLinkStatus();
      } else {
        state.setState({ status: 'denied' });
      }
    },

    async disconnectCalendar() {
      await saveRecords(() => buildPreferenceDrafts({ calendarLinked: false }));
    },
  };
}
