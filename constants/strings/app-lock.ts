/** Text of the app lock. */

export const APP_LOCK_STRINGS = {
  title: 'App lock',
  hint: 'Face, fingerprint or passcode',
  unavailable: {
    title: 'Set a passcode first',
    message:
      'App lock uses your phone’s own lock. Add a passcode in your phone’s settings, then come back and turn it on.',
    dismiss: 'Got it',
  },
  lockedTitle: 'Pebblestep is locked',
  lockedMessage: 'What’s inside is just for you.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Pebblestep',
  enablePrompt: 'Turn on App lock',
  disablePrompt: 'Turn off App lock',
  passcodeRemoved: 'App lock is off, because this phone no longer has a passcode.',
} as const;
