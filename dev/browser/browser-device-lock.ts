/** Stands in for the system prompt. It succeeds only after a tap, so that the lock screen can be seen. */
import { FakeDeviceLock } from '@/dev/fakes/fake-device-lock';

export class BrowserDeviceLock extends FakeDeviceLock {
  override async authenticateUser(): Promise<boolean> {
    return (await super.authenticateUser()) && navigator.userActivation.isActive;
  }
}
