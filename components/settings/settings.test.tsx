import { screen } from 'expo-router/testing-library';

import { PALETTES } from '@/constants/palettes';
import { buildPreferenceDrafts, readPreferences } from '@/lib/preferences';
import { buildTask } from '@/test/builders';
import { createErrorResponse } from '@/test/fakes/fake-server';
import { renderApp, resumeAppAt, runAndSettle } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

function renderSettings(options = {}) {
  return renderApp({ route: '/settings', ...options });
}

function saveTask(phone, title = 'Reply to school') {
  return runAndSettle(() => phone.member.saveRecords(() => [buildTask({ title })]), 1000);
}

describe('navigation', () => {
  it.each([
    ['Plan, Free', '/paywall'],
    ['Theme, Sky', '/settings/theme'],
    ['Recovery key, Not saved yet', '/recovery-key'],
    ['Export or import my data', '/export'],
    ['Learn about ADHD', '/learn'],
    ['Privacy', '/settings/privacy'],
    ['Disclaimer', '/settings/disclaimer'],
  ])('opens "%s"', async (name, expectedPathname) => {
    const { user } = await renderSettings();

    await user.press(getButton(name));

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('recovery key', () => {
  it('offers to unlock on a phone that lacks the account’s key', async () => {
    const { user, phone, server } = await renderSettings();
    server.profile.keyId = '0123456789abcdef';
    await resumeAppAt(phone, '2027-01-14T10:00');

    await user.press(getButton(/^Unlock earlier entries/));

    expect(screen).toHavePathname('/unlock');
  });
});

describe('sync status', () => {
  it('says that everything is saved', async () => {
    await renderSettings({ records: [buildTask()] });

    expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
  });

  it('counts the changes that wait for a connection', async () => {
    const { phone } = await renderSettings();
    await runAndSettle(() => phone.setOnline(false));

    await saveTask(phone);

    expect(screen.getByText('1 change safe on this phone, waiting for a connection')).toBeOnTheScreen();
  });

  it('retries after a sync error', async () => {
    const { user, phone, server } = await renderSettings();
    server.routeOverrides['POST /sync'] = () => createErrorResponse(503, 'database_unavailable');
    await saveTask(phone);
    server.routeOverrides = {};

    await user.press(getButton('Try again'));

    expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
  });

  it('names a record that the server rejected', async () => {
    const { phone, server } = await renderSettings();
    const detail = [{ loc: ['body', 'records', 0, 'dueDate'], msg: 'invalid' }];
    server.routeOverrides['POST /sync'] = () => createErrorResponse(422, 'invalid_request', { detail });

    await saveTask(phone, 'Book the dentist');

    expect(screen.getByText(/Task · Book the dentist/)).toBeOnTheScreen();
  });

  it('leads to sign-in when the sign-in has expired', async () => {
    const { user, phone, server } = await renderSettings();
    server.revokeTokens();
    await saveTask(phone);

    await user.press(getButton('Sign in'));

    expect(screen).toHavePathname('/sign-in-again');
  });
});

describe('sign-out', () => {
  it('erases the phone’s records and keeps the server’s', async () => {
    const { user, phone, server } = await renderSettings({ records: [buildTask()] });
    await user.press(getButton('Sign out'));

    await user.press(getButton('Yes, sign out'));

    expect(phone.getStoredValues().size).toBe(0);
    expect(server.listRecords('task')).toHaveLength(1);
  });

  it('warns about unsent changes before it erases them', async () => {
    const { user, phone } = await renderSettings();
    await runAndSettle(() => phone.setOnline(false));
    await saveTask(phone);

    await user.press(getButton('Sign out'));

    expect(screen.getByText('1 change hasn’t synced yet')).toBeOnTheScreen();
    expect(getButton('Sign out and erase 1 change')).toBeOnTheScreen();
  });

  it('keeps unsent changes when the member stays signed in', async () => {
    const { user, phone } = await renderSettings();
    await runAndSettle(() => phone.setOnline(false));
    await saveTask(phone);
    await user.press(getButton('Sign out'));

    await user.press(getButton('Stay signed in'));

    expect(phone.member.repository.pendingChangeCount.getState()).toBe(1);
  });
});

describe('themes', () => {
  async function renderAfterOfflineLapse() {
    const records = buildPreferenceDrafts({ theme: 'rose' });
    const app = await renderApp({ route: '/settings/theme', plan: 'premium', records });
    await runAndSettle(() => app.phone.setOnline(false));
    await resumeAppAt(app.phone, '2027-03-01T09:00');
    return app;
  }

  it('gives dark mode to a free member', async () => {
    const { user } = await renderApp({ route: '/settings/theme' });

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({
      color: PALETTES.blue.dark.onSurface,
    });
  });

  it('applies the colour theme of a Premium member', async () => {
    const { user } = await renderApp({ route: '/settings/theme', plan: 'premium' });

    await user.press(screen.getByRole('radio', { name: 'Rose' }));

    expect(screen.getByText('Rose')).toHaveStyle({ color: PALETTES.rose.light.primary });
  });

  it('leads a free member from a locked theme to the Paywall', async () => {
    const { user } = await renderApp({ route: '/settings/theme' });

    await user.press(screen.getByRole('radio', { name: 'Rose, needs Premium' }));

    expect(screen).toHavePathname('/paywall');
  });

  it('returns to the default theme when Premium lapses offline', async () => {
    await renderAfterOfflineLapse();

    expect(screen.getByText('Sky')).toHaveStyle({ color: PALETTES.blue.light.primary });
  });

  it('keeps the chosen theme after a lapse, also when the default is tapped', async () => {
    const { user, phone } = await renderAfterOfflineLapse();

    await user.press(screen.getByRole('radio', { name: 'Sky' }));

    expect(readPreferences(phone.member.repository.collections.getState().preference).theme).toBe('rose');
  });

  it('brings the chosen theme back with a renewal', async () => {
    const { phone } = await renderAfterOfflineLapse();
    phone.services.billing.grantEntitlement('monthly');

    await runAndSettle(() => phone.setOnline(true), 1000);

    expect(screen.getByRole('radio', { name: 'Rose' })).toBeChecked();
  });
});
