import { screen } from '@testing-library/react-native';

import { renderApp, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

it('re-renders only the clock while the timer runs', async () => {
  const { user } = await renderApp({ route: '/focus' });
  await user.press(getButton('Start'));
  await waitForDuration(2000);
  // An element receives a new props object each time it renders.
  const previousProps = new Set(listHostElements().map(({ props }) => props));

  await waitForDuration(3000);

  const renderedElements = listHostElements().filter(({ props }) => !previousProps.has(props));
  expect(renderedElements.map(({ props }) => props.role)).toEqual(['timer']);
});
