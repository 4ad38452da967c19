import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from './device-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

function listCalledScreenCaptureFunctions() {
  return Object.keys(ScreenCapture).filter((name) => ScreenCapture[name].mock?.calls.length > 0);
}

beforeEach(() => jest.clearAllMocks());

describe('isAvailable', () => {
  it.each([
    ['NONE', false],
    ['SECRET', true],
    ['BIOMETRIC_STRONG', true],
  ])('maps the enrolled level %s to %s', async (levelName, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

    expect(await deviceLock.isAvailable()).toBe(expected);
  });
});

describe('authenticateUser', () => {
  it('prompts with the passcode fallback left on', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await deviceLock.authenticateUser('Unlock')).toBe(true);
    expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
  });

  it('resolves to false for a cancelled prompt', async () => {
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await deviceLock.authenticateUser('Unlock')).toBe(false);
  });

  it('resolves to false when the prompt cannot be shown', async () => {
    authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

    expect(await deviceLock.authenticateUser('Unlock')).toBe(false);
  });
});

describe('setAppSwitcherProtection', () => {
  it.each([
    [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
    [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
  ])('calls only the function of this platform for isEnabled=%s', async (isEnabled, expectedNames) => {
    await deviceLock.setAppSwitcherProtection(isEnabled);

    expect(listCalledScreenCaptureFunctions()).toEqual([expectedNames[Platform.OS]]);
  });
});
