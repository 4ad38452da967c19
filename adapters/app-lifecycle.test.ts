import { AppState } from 'react-native';

import { appLifecycle } from './app-lifecycle';

it('passes on the three lifecycle states and drops iOS’s others', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = addEventListener.mock.lastCall;

  for (const state of ['unknown', 'inactive', 'background', 'extension', 'active']) emitState(state);

  expect(listener.mock.calls).toEqual([['inactive'], ['background'], ['active']]);
});

it('removes its subscription', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = appLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
