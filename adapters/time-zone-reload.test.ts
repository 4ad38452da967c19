import { reloadAppAsync } from 'expo';

import { enableTimeZoneReload } from './time-zone-reload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.useFakeTimers();

const getSettings = jest.fn();
const subscribe = jest.fn();

function emitLifecycleState(state, timeZone) {
  getSettings.mockReturnValue({ timeZone });
  const [listener] = subscribe.mock.lastCall;
  listener(state);
}

beforeEach(() => {
  jest.clearAllTimers();
  reloadAppAsync.mockClear();
  getSettings.mockReturnValue({ timeZone: 'Europe/London' });
  enableTimeZoneReload({ appLifecycle: { subscribe }, locale: { getSettings } });
});

it('reloads after a resume in another time zone', () => {
  emitLifecycleState('active', 'Asia/Tokyo');
  jest.runAllTimers();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload after a resume in the same time zone', () => {
  emitLifecycleState('active', 'Europe/London');
  jest.runAllTimers();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('leaves a notification action a second to finish its write', () => {
  emitLifecycleState('active', 'Asia/Tokyo');
  jest.advanceTimersByTime(1000);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload while a system prompt covers the app', () => {
  emitLifecycleState('active', 'Asia/Tokyo');
  emitLifecycleState('inactive', 'Asia/Tokyo');
  jest.runAllTimers();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
