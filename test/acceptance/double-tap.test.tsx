import { fireEvent, screen } from '@testing-library/react-native';

import { buildHabit } from '@/test/builders';
import { renderApp, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

async function tapAt(pageY, role, name, delayMs = 120) {
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: { pageX: 100, pageY } });
  await waitForDuration(delayMs);
}

it('leaves a habit checked after a double tap', async () => {
  await renderApp({ records: [buildHabit({ name: 'Stretch' })] });

  await tapAt(100, 'checkbox', 'Stretch');
  await tapAt(104, 'checkbox', 'Stretch');

  expect(screen.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
});

it('unchecks a habit with a later second tap', async () => {
  await renderApp({ records: [buildHabit({ name: 'Stretch' })] });

  await tapAt(200, 'checkbox', 'Stretch', 500);
  await tapAt(200, 'checkbox', 'Stretch');

  expect(screen.getByRole('checkbox', { name: 'Stretch' })).not.toBeChecked();
});

it('ignores a control that the first tap has put under the finger', async () => {
  await renderApp();

  await tapAt(300, 'radio', 'Rough');
  await tapAt(300, 'button', /Rest/);

  expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
});

it('counts each tap on a stepper', async () => {
  const { user } = await renderApp({ route: '/focus', plan: 'premium' });
  await user.press(getButton('Change timer lengths'));

  await tapAt(400, 'button', 'Longer focus');
  await tapAt(400, 'button', 'Longer focus');

  expect(screen.getByText('27 min')).toBeOnTheScreen();
});
