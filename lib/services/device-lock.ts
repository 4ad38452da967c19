/** The interface to the phone's biometrics and passcode. */
export interface DeviceLock {
  /** Resolves to whether the phone has biometrics or a passcode set up. */
  isAvailable(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
