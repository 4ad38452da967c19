/** Syncs on launch, on resume, on reconnection, shortly after a change and on a live update. */
import { hasErrorCode } from '@/lib/api/api-error';
import type { Profile } from '@/lib/api/types';
import type { Unsubscribe } from '@/lib/services/device';
import { StorageReadError } from '@/lib/storage/storage-errors';
import { subscribeToLiveUpdates } from '@/lib/sync/live-updates';
import { createRetryingScheduler } from '@/lib/sync/retrying-scheduler';

import type { Account } from './account';
import { type DeviceState, hasReconnected, hasResumed } from './device-store';

/** Batches consecutive changes into one push. */
const CHANGE_DEBOUNCE_MS = 500;

/** Also reports the phone's time zone, by which the server resets the journal limit. */
async function fetchProfile({ api, device, profile }: Account): Promise<Profile> {
  const { timeZone } = device.state.getState().locale;
  if (timeZone === profile.state.getState().timezone) return api.getProfile();
  try {
    return await api.updateProfile({ timezone: timeZone });
  } catch (error) {
    // A zone that the server does not know must not hide a plan change.
    if (hasErrorCode(error, 'invalid_request')) return api.getProfile();
    throw error;
  }
}

/** Runs until the returned function is called. */
export function startBackgroundSync(account: Account): Unsubscribe {
  const { api, device, profile, repository, services, sync } = account;
  const profileScheduler = createRetryingScheduler(() => profile.updateProfile(() => fetchProfile(account)));
  const syncScheduler = createRetryingScheduler(() =>
    sync.syncRecords().catch((error: unknown) => {
      if (!(error instanceof StorageReadError)) throw error;
      account.reportStorageError(error);
    }),
  );
  let stopLiveUpdates: Unsubscribe | null = null;

  function updateLiveConnection({ isOnline, lifecycleState }: DeviceState): void {
    if (isOnline && lifecycleState !== 'background') {
      stopLiveUpdates ??= subscribeToLiveUpdates({
        transport: services.transport,
        getAccessToken: api.getAccessToken,
        onSyncNeeded: syncScheduler.requestRun,
      });
    } else {
      stopLiveUpdates?.();
      stopLiveUpdates = null;
    }
  }

  function refreshAccount(): void {
    syncScheduler.requestRun();
    profileScheduler.requestRun();
  }

  function requestPush(delayMs: number): void {
    if (repository.pendingChangeCount.getState() > 0) syncScheduler.requestRun(delayMs);
  }

  const unsubscribeFromDevice = device.state.subscribe((current, previous) => {
    updateLiveConnection(current);
    if (hasResumed(current, previous) || hasReconnected(current, previous)) refreshAccount();
    // Timers stop in the background, so a debounced push would wait for the next resume.
    if (current.lifecycleState === 'background' && previous.lifecycleState !== 'background') requestPush(0);
  });
  const unsubscribeFromRecords = repository.collections.subscribe(() => requestPush(CHANGE_DEBOUNCE_MS));

  updateLiveConnection(device.state.getState());
  refreshAccount();
  return () => {
    unsubscribeFromDevice();
    unsubscribeFromRecords();
    stopLiveUpdates?.();
    syncScheduler.stop();
    profileScheduler.stop();
  };
}
