/** Closes the app lock in the preview. */
import type { Page } from '@playwright/test';

/** Turns the lock on, sends the app to the background and back, and cancels the prompt. */
export function lockApp(page: Page) {
  return page.evaluate(async () => {
    await demo.getMember().appLock.setLockEnabled(true);
    demo.services.deviceLock.authenticationResult = false;
    demo.stores.device.state.setState({ lifecycleState: 'background' });
    demo.stores.device.state.setState({ lifecycleState: 'active' });
  });
}
