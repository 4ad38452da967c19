import { createMemberPhone } from '@/test/test-phone';

import { IS_APP_LOCK_ENABLED } from './app-lock-store';

async function createPhoneWithLock() {
  const phone = await createMemberPhone();
  await phone.member.appLock.setLockEnabled(true);
  return phone;
}

function getLockState(phone) {
  return phone.member.appLock.state.getState();
}

function isLockEnabled(phone) {
  return phone.member.localSettings.getValue(IS_APP_LOCK_ENABLED);
}

/** Makes the system prompt put the app in `lifecycleState`, and answer before the app is active again. */
function stubPrompt(phone, lifecycleState, isAccepted) {
  phone.services.deviceLock.authenticateUser = async () => {
    phone.setLifecycleState(lifecycleState);
    return isAccepted;
  };
}

describe('changing the setting', () => {
  it('stays off when the prompt is cancelled', async () => {
    const phone = await createMemberPhone();
    phone.services.deviceLock.authenticationResult = false;

    await phone.member.appLock.setLockEnabled(true);

    expect(isLockEnabled(phone)).toBe(false);
  });

  it('stays on when the prompt is cancelled', async () => {
    const phone = await createPhoneWithLock();
    phone.services.deviceLock.authenticationResult = false;

    await phone.member.appLock.setLockEnabled(false);

    expect(isLockEnabled(phone)).toBe(true);
  });

  it('locks when the user leaves the app during the prompt to turn it off', async () => {
    const phone = await createPhoneWithLock();
    stubPrompt(phone, 'background', false);

    await phone.member.appLock.setLockEnabled(false);

    expect(getLockState(phone).status).toBe('locked');
  });
});

describe('locking', () => {
  it('does not happen while the setting is off', async () => {
    const phone = await createMemberPhone();

    phone.setLifecycleState('background');

    expect(getLockState(phone).status).toBe('unlocked');
  });

  it('happens at launch', async () => {
    const phone = await createPhoneWithLock();

    await phone.launchApp();

    expect(getLockState(phone).status).toBe('locked');
  });

  it('happens in the background', async () => {
    const phone = await createPhoneWithLock();

    phone.resumeApp();

    expect(getLockState(phone).status).toBe('locked');
  });

  it('defers a toast until the app is unlocked', async () => {
    const phone = await createPhoneWithLock();
    const { toasts } = phone.stores;
    phone.setLifecycleState('background');

    toasts.showToast({ message: 'Medicine is done' });
    expect(toasts.state.getState().toast).toBeNull();
    await phone.member.appLock.unlockApp();

    expect(toasts.state.getState().toast).toEqual({ message: 'Medicine is done' });
  });
});

describe('the app switcher', () => {
  it('is protected from launch', async () => {
    const phone = await createPhoneWithLock();

    await phone.launchApp();

    expect(phone.services.deviceLock.isAppSwitcherProtected).toBe(true);
  });

  it('is no longer protected after sign-out', async () => {
    const phone = await createPhoneWithLock();

    await phone.stores.session.signOut();

    expect(phone.services.deviceLock.isAppSwitcherProtected).toBe(false);
  });

  it('obscures the content only while the app is inactive', async () => {
    const phone = await createPhoneWithLock();

    phone.setLifecycleState('inactive');
    expect(getLockState(phone).status).toBe('obscured');
    phone.setLifecycleState('active');

    expect(getLockState(phone).status).toBe('unlocked');
  });
});

describe('unlocking', () => {
  it.each(['inactive', 'background'])(
    'is not undone by a prompt that makes the app %s',
    async (lifecycleState) => {
      const phone = await createPhoneWithLock();
      await phone.launchApp();
      stubPrompt(phone, lifecycleState, true);

      await phone.member.appLock.unlockApp();
      phone.setLifecycleState('active');

      expect(getLockState(phone).status).toBe('unlocked');
    },
  );

  it('does not prompt again by itself after a cancelled passcode screen', async () => {
    const phone = await createPhoneWithLock();
    await phone.launchApp();
    stubPrompt(phone, 'background', false);

    await phone.member.appLock.unlockApp();
    phone.setLifecycleState('active');

    expect(getLockState(phone)).toEqual({ status: 'locked', isPromptDue: false });
  });

  it('opens one prompt for a double tap', async () => {
    const phone = await createPhoneWithLock();
    await phone.launchApp();
    const prompt = jest.spyOn(phone.services.deviceLock, 'authenticateUser');

    await Promise.all([phone.member.appLock.unlockApp(), phone.member.appLock.unlockApp()]);

    expect(prompt).toHaveBeenCalledTimes(1);
  });

  it('turns the lock off when the phone no longer has a passcode', async () => {
    const phone = await createPhoneWithLock();
    phone.services.deviceLock.isEnrolled = false;
    await phone.launchApp();

    await phone.member.appLock.unlockApp();

    expect([getLockState(phone).status, isLockEnabled(phone)]).toEqual(['unlocked', false]);
  });
});
