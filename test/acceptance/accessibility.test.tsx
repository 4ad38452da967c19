import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildPreferenceDrafts } from '@/lib/preferences';
import { buildDayPlan, buildHabit, buildMoodEntry, buildTask } from '@/test/builders';
import { renderApp, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

const { useReducedMotion } = jest.requireMock('react-native-reanimated/mock');

const STANDARD_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SMALL_WINDOW = { width: 320, height: 568, scale: 2, fontScale: 1 };
const CONTROL_ROLE_PATTERN = /^(button|checkbox|radio|switch|tab)$/;

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

/** Returns what a screen reader is told to speak as a result of `action`. */
async function recordAnnouncements(action) {
  await waitForDuration();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await action();
  await waitForDuration();
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

function listStackAnimations() {
  const stackScreens = screen.UNSAFE_root.findAllByType('RNSScreen');
  return [...new Set(stackScreens.flatMap(({ props }) => props.stackAnimation ?? []))];
}

beforeEach(() => {
  Dimensions.set({ window: STANDARD_WINDOW });
  setKeyboardVisible(false);
  useReducedMotion.mockReturnValue(false);
});

describe('with a screen reader (A2)', () => {
  it.each(['/', '/habits', '/tasks', '/focus', '/journal', '/mood/log', '/habit/edit', '/settings'])(
    'names every control on %s',
    async (route) => {
      await renderApp({ route, records: [buildHabit(), buildTask()] });

      for (const control of screen.getAllByRole(CONTROL_ROLE_PATTERN)) expect(control).toHaveAccessibleName();
    },
  );

  it('speaks the new step after a swap', async () => {
    const { user } = await renderApp();

    const announcements = await recordAnnouncements(() => user.press(getButton(/^Swap/)));

    expect(announcements).toHaveLength(1);
    expect(screen.getByText(announcements[0])).toBeOnTheScreen();
  });

  it('speaks a length error once, not at each keystroke', async () => {
    const { user } = await renderApp({ route: '/habit/edit' });

    const announcements = await recordAnnouncements(() =>
      user.type(screen.getByLabelText('Name'), 'x'.repeat(45)),
    );

    expect(announcements).toEqual(['Use up to 40 characters. This one has 45.']);
  });

  it('does not speak a notice that appears on another tab', async () => {
    const { user } = await renderApp({
      records: [buildHabit({ name: 'Stretch' }), buildMoodEntry(), buildDayPlan({ firstStepDone: true })],
    });
    await user.press(screen.getByRole('tab', { name: 'Habits' }));

    const announcements = await recordAnnouncements(() =>
      user.press(screen.getByRole('checkbox', { name: /^Stretch/ })),
    );

    expect(screen.getByText('That’s everything for now', { includeHiddenElements: true })).toBeTruthy();
    expect(announcements).not.toContain('That’s everything for now');
  });

  it('keeps the name of a running timer for a whole minute', async () => {
    const { user } = await renderApp({ route: '/focus' });
    await user.press(getButton('Start'));

    await waitForDuration(30_000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('25 minutes left');
  });
});

describe('with Reduce Motion', () => {
  it('cross-fades every screen, including a form', async () => {
    useReducedMotion.mockReturnValue(true);
    const { user } = await renderApp();

    await user.press(getButton('Add a habit'));

    expect(listStackAnimations()).toEqual(['fade']);
  });
});

describe('with a forced dark appearance', () => {
  it('gives system dialogs the same scheme', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    await renderApp({ records: buildPreferenceDrafts({ appearance: 'dark' }) });

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('the chat on a small phone with the keyboard open', () => {
  beforeEach(async () => {
    Dimensions.set({ window: SMALL_WINDOW });
    setKeyboardVisible(true);
    await renderApp({ route: '/journal', records: buildPreferenceDrafts({ hasJournalConsent: true }) });
  });

  it('gives the height of the header to the conversation', () => {
    expect(screen.queryByRole('heading', { name: 'Journal' })).toBeNull();
  });

  it.each(['Help', 'AI · Not medical advice'])('keeps "%s" in view', (name) => {
    expect(getButton(name)).toBeOnTheScreen();
  });
});
