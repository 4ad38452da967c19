import SqliteStorage from 'expo-sqlite/kv-store';

import { recordStorage } from './record-storage';

jest.mock('expo-sqlite/kv-store', () => ({ getItem: jest.fn(), multiSet: jest.fn() }));

it('runs reads together and a write alone', async () => {
  jest.useFakeTimers({ now: 0 });
  const getStartTime = () => new Promise((resolve) => setTimeout(resolve, 10, Date.now()));
  SqliteStorage.getItem.mockImplementation(getStartTime);
  SqliteStorage.multiSet.mockImplementation(getStartTime);

  const calls = [
    recordStorage.getItem('a'),
    recordStorage.getItem('b'),
    recordStorage.multiSet([['a', 'value']]),
    recordStorage.getItem('a'),
  ];
  await jest.advanceTimersByTimeAsync(30);

  expect(await Promise.all(calls)).toEqual([0, 0, 10, 20]);
});
