/** Text of the recovery key, restore and error screens. */

export const RECOVERY_STRINGS = {
  title: 'Recovery key',
  save: {
    title: 'One thing to keep for future you',
    message:
      'Your moods and journal are locked with this key. You’ll need it on a new phone. We don’t have a copy.',
    hint: 'A password manager is a good home for it. Habits and tasks come back with just your email.',
    formatKeyLabel: (position: number, keyCount: number) => `Key ${position} of ${keyCount}`,
    share: 'Save it somewhere',
    copy: 'Copy',
    copied: 'Copied. Paste it somewhere safe.',
    confirmTitle: 'Did you save it?',
    confirmMessage: 'If it’s somewhere safe, we’ll stop reminding you.',
    confirm: 'Yes, it’s saved',
    notYet: 'Not yet',
  },
  prompt: {
    message: 'Save your recovery key, so your moods and journal can move to a new phone.',
    open: 'Show my key',
  },
  enter: {
    title: 'Enter your recovery key',
    message: 'Your moods and journal are locked with it. Capitals, spaces and dashes don’t matter.',
    placeholder: 'Paste or type your key',
    hint: 'On your other phone, it’s in Settings, under Recovery key.',
    submit: 'Unlock',
    unlocked: 'Your entries are unlocked',
    errors: {
      wrongLength:
        'A recovery key has 54 letters and numbers. Check that it’s all there, with nothing extra.',
      mistyped: 'One of the characters looks different. Compare it with your saved key.',
      otherAccount: 'That key belongs to a different account.',
    },
    interruptedTitle: 'That didn’t go through',
    interruptedMessage: 'Nothing is lost. Check your connection and free space, then try again.',
    skip: 'Continue without it',
    skipTitle: 'Continue without your key?',
    skipMessage:
      'Habits and tasks come back now. Earlier moods and journal entries stay safe but locked, and you can unlock them later in Settings.',
  },
  locked: {
    title: 'Some entries are locked',
    message: 'They’re safe. Your recovery key opens them.',
    action: 'Enter recovery key',
  },
  restoring: {
    title: 'Bringing your things back',
    message: 'Your history is on its way to this phone.',
    progress: 'Download progress',
    interrupted: 'Everything so far is saved. We’ll carry on when you’re connected.',
  },
  storageError: {
    title: 'We couldn’t open your entries',
    message:
      'Nothing has been changed or erased. Try again, or bring back the synced copy. Anything we can still read on this phone is kept.',
    restore: 'Restore from my account',
    restoreErrorTitle: 'We couldn’t restore just now',
    restoreErrorMessage: 'Nothing was erased. Free up some space or restart your phone, then try again.',
  },
  signInAgain: {
    title: 'Please sign in again',
    message: 'Everything is safe on this phone. It will sync once you’re signed in.',
    action: 'Sign in',
  },
  crash: {
    title: 'Something went wrong on our side',
    message: 'It wasn’t anything you did, and your saved entries are safe.',
  },
  notFound: {
    title: 'That page isn’t here',
    message: 'The link may be out of date. Let’s go back to the start.',
    action: 'Go to the start',
  },
} as const;
