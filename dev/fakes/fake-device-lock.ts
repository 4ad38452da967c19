/** A `DeviceLock` whose prompt has a preset result. */
import type { DeviceLock } from '@/lib/services/device-lock';

export class FakeDeviceLock implements DeviceLock {
  isEnrolled = true;
  authenticationResult = true;
  isAppSwitcherProtected = false;

  async isAvailable(): Promise<boolean> {
    return this.isEnrolled;
  }

  async authenticateUser(): Promise<boolean> {
    return this.isEnrolled && this.authenticationResult;
  }

  async setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
  }
}
