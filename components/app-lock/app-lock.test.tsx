import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { enableSwitch, renderApp, renderPhone, resumeAppAt, runAndSettle } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';
import { createMemberPhone } from '@/test/test-phone';

const RESUME_TIME = '2027-01-14T09:05';
const LOCKED_HEADING = 'Pebblestep is locked';

/** Launches with the lock on. Every prompt after the one at launch is cancelled. */
async function renderWithLock({ route = '/', isLaunchPromptAccepted = true } = {}) {
  const phone = await createMemberPhone();
  await phone.member.appLock.setLockEnabled(true);
  phone.services.deviceLock.authenticationResult = isLaunchPromptAccepted;
  const app = await renderPhone(phone, route);
  phone.services.deviceLock.authenticationResult = false;
  return app;
}

function unlockApp({ user, phone }) {
  phone.services.deviceLock.authenticationResult = true;
  return user.press(getButton('Unlock'));
}

describe('the App lock row', () => {
  it('turns the lock on', async () => {
    const { phone } = await renderApp({ route: '/settings' });

    await enableSwitch('App lock');
    await runAndSettle(() => phone.setLifecycleState('background'));

    expect(screen.getByRole('heading')).toHaveTextContent(LOCKED_HEADING);
  });

  it('explains that the phone needs a passcode', async () => {
    const { phone } = await renderApp({ route: '/settings' });
    phone.services.deviceLock.isEnrolled = false;

    await enableSwitch('App lock');

    expect(screen.getByRole('heading', { name: 'Set a passcode first' })).toBeOnTheScreen();
  });
});

describe('the lock screen', () => {
  it('is all that a screen reader finds after a link to the safety plan', async () => {
    await renderWithLock({ route: '/safety-plan', isLaunchPromptAccepted: false });

    expect(screen.getByRole('heading')).toHaveTextContent(LOCKED_HEADING);
  });

  it('dials a hotline without unlocking', async () => {
    const { user, phone } = await renderWithLock({ isLaunchPromptAccepted: false });

    await user.press(getButton('Help'));
    await user.press(getButton('Call 988'));

    expect(phone.services.urlOpener.openUrl).toHaveBeenCalledWith('tel:988');
  });

  it('keeps an open sheet and its state through a trip to another app', async () => {
    const app = await renderWithLock({ route: '/safety-plan' });
    await app.user.press(getButton('Add a person'));
    await app.user.press(getButton('Save'));

    await resumeAppAt(app.phone, RESUME_TIME);
    await unlockApp(app);

    expect(screen.getByText('Write a word or two first.')).toBeOnTheScreen();
  });

  it('opens no prompt over the Desk after a call', async () => {
    const { user, phone } = await renderWithLock();
    await user.press(getButton('Help'));
    const prompt = jest.spyOn(phone.services.deviceLock, 'authenticateUser');

    await resumeAppAt(phone, RESUME_TIME);

    expect(prompt).not.toHaveBeenCalled();
    expect(getButton('Call 988')).toBeOnTheScreen();
  });

  it('covers the safety plan when it is opened from the Desk', async () => {
    const { user, phone } = await renderWithLock({ route: '/help' });
    await resumeAppAt(phone, RESUME_TIME);

    await user.press(getButton(/^My safety plan/));

    expect(screen.getByRole('heading')).toHaveTextContent(LOCKED_HEADING);
  });

  if (Platform.OS === 'android') {
    it('leaves the app on the back button, and keeps the hidden screen', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
      const app = await renderWithLock();
      await app.user.press(getButton('History'));
      await resumeAppAt(app.phone, RESUME_TIME);

      await runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await unlockApp(app);

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen.getByRole('heading', { name: 'Mood history' })).toBeOnTheScreen();
    });
  }
});
