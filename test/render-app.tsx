/** Renders the real routes on a `TestPhone`. */
import { act, fireEvent, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import { createAppStores } from '@/store/app-stores';

import { advanceTime, createMemberPhone, createPhone } from './test-phone';

/** Runs something that the user does outside the app, then lets the app react for `durationMs`. */
export async function runAndSettle(action: () => unknown = () => undefined, durationMs = 0) {
  await act(async () => {
    await action();
    await advanceTime(durationMs);
  });
}

/** Lets `durationMs` pass with the app open. */
export function waitForDuration(durationMs = 1000) {
  return runAndSettle(undefined, durationMs);
}

/** Each interaction also waits for the storage writes that it started. */
function createUser() {
  const user = userEvent.setup();
  const methodNames = ['press', 'type', 'paste'];
  return Object.fromEntries(
    methodNames.map((name) => [
      name,
      async (...methodArguments) => {
        await user[name](...methodArguments);
        await runAndSettle();
      },
    ]),
  );
}

/** Launches the app from what `phone` has stored. */
export async function renderPhone(phone, route = '/') {
  phone.killApp();
  phone.stores = createAppStores(phone.services);
  const { stores } = phone;
  renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders stores={stores}>{children}</AppProviders>,
  });
  await runAndSettle();
  return { phone, server: phone.server, user: createUser() };
}

/** Opens `route` as a signed-in member. Takes the options of `createMemberPhone`. */
export async function renderApp({ route = '/', ...options } = {}) {
  return renderPhone(await createMemberPhone(options), route);
}

export async function renderSignedOut(route, { regionCode = 'US', isUnderAge = false } = {}) {
  const phone = createPhone();
  phone.locale.regionCode = regionCode;
  if (isUnderAge) {
    await phone.launchApp();
    await phone.stores.onboarding.recordAgeCheck(false);
  }
  return renderPhone(phone, route);
}

/** Kills the app, and opens it again at the local time `now`. */
export async function restartApp(phone, { route = '/', now = Date.now() } = {}) {
  screen.unmount();
  await advanceTime(0);
  jest.setSystemTime(new Date(now));
  return renderPhone(phone, route);
}

/** Leaves the app in the background until the local time `now`. */
export function resumeAppAt(phone, now) {
  return runAndSettle(() => {
    phone.setLifecycleState('background');
    jest.setSystemTime(new Date(now));
    phone.setLifecycleState('active');
  });
}

/** Confirms the open date or time picker with the local time `value`. */
export function confirmPicker(phone, value) {
  const [{ onConfirm }] = phone.services.DateTimePicker.mock.lastCall;
  return runAndSettle(() => onConfirm(new Date(value)));
}

export function enableSwitch(label) {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'valueChange', true));
}
