/**
 * Restarts the JavaScript runtime after a change of time zone. Hermes caches the UTC offset per runtime and
 * React Native never resets it, so dates and reminders would stay in the old zone.
 * See https://github.com/facebook/hermes/issues/1751.
 */
import { reloadAppAsync } from 'expo';

import type { Services } from '@/lib/services';

/** Lets the action of a notification that resumed the app finish its write. */
const RELOAD_DELAY_MS = 1500;

export function enableTimeZoneReload({
  appLifecycle,
  locale,
}: Pick<Services, 'appLifecycle' | 'locale'>): void {
  const launchTimeZone = locale.getSettings().timeZone;
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;
  appLifecycle.subscribe((state) => {
    clearTimeout(reloadTimer);
    const { timeZone } = locale.getSettings();
    if (state !== 'active' || timeZone === launchTimeZone) return;
    const reason = `timeZone changed from ${launchTimeZone} to ${timeZone}`;
    reloadTimer = setTimeout(() => void reloadAppAsync(reason), RELOAD_DELAY_MS);
  });
}
