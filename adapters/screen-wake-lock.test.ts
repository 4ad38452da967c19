import { setImmediate as flushPromises } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { screenWakeLock } from './screen-wake-lock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it('releases only its own tag', async () => {
  const releaseFirstLock = screenWakeLock.acquireLock();
  screenWakeLock.acquireLock();

  releaseFirstLock();
  await flushPromises();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

it('does not deactivate before the activation has finished', async () => {
  activateKeepAwakeAsync.mockReturnValueOnce(new Promise(() => undefined));

  screenWakeLock.acquireLock()();
  await flushPromises();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('releases without an error when Android has no activity', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The current activity is no longer available'));

  screenWakeLock.acquireLock()();
  await flushPromises();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
