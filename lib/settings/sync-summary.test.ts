import { buildTask } from '@/test/builders';

import { summarizeSync } from './sync-summary';

const IDLE_STATE = { status: 'idle', rejectedRecords: [], isOnline: true, pendingChangeCount: 0 };

it.each([
  ['saved', 'nothing is pending', {}],
  ['saved', 'the phone is offline with nothing pending', { isOnline: false }],
  ['sending', 'a change is pending', { pendingChangeCount: 1 }],
  ['waiting', 'a change is pending offline', { pendingChangeCount: 1, isOnline: false }],
  ['waiting', 'the server is unreachable', { pendingChangeCount: 1, status: 'offline' }],
  [
    'waiting',
    'the phone went offline after an error',
    { pendingChangeCount: 1, status: 'error', isOnline: false },
  ],
  [
    'rejected',
    'only a rejected record is pending',
    { pendingChangeCount: 1, rejectedRecords: [buildTask()] },
  ],
  ['error', 'the server answered with an error', { status: 'error' }],
  ['signInExpired', 'the sign-in has expired', { status: 'signInExpired' }],
])('reports %s when %s', (expectedSummary, _condition, state) => {
  expect(summarizeSync({ ...IDLE_STATE, ...state })).toBe(expectedSummary);
});
