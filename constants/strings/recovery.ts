/** Text of the recovery key, restore and error screens. */

export const RECOVERY_STRINGS = {
  title: 'Recovery key',
  switchAccount: 'Use another account',
  save: {
    title: 'One thing to keep for future you',
    message:
      'Your moods, journal and safety plan are locked with this key. You’ll need it on a new phone. We don’t have a copy.',
    hint: 'A password manager is a good home for it. Habits and tasks come back with just your email.',
    multipleKeysMessage:
      'Your entries are locked with more than one key, because a phone started without the first. Save them all. We don’t have a copy.',
    formatKeyLabel: (keyNumber: number, keyCount: number) => `Key ${keyNumber} of ${keyCount}`,
    share: 'Save it somewhere',
    copy: 'Copy',
    copied: 'Copied. Paste it somewhere safe.',
    shareError: 'That didn’t work. You can also write the key down.',
    confirmTitle: 'Did you save it?',
    confirmMessage: 'If it’s somewhere safe, we’ll stop reminding you.',
    confirm: 'Yes, it’s saved',
    notYet: 'Not yet',
    confirmPasted: 'I’ve saved it',
    saved: 'Saved. Future you says thanks.',
  },
  prompt: {
    message: 'Save your recovery key, so your moods, journal and safety plan can move to a new phone.',
    open: 'Show my key',
  },
  enter: {
    title: 'Enter your recovery key',
    message:
      'Your moods, journal and safety plan are locked with it. Capitals, spaces and dashes don’t matter.',
    placeholder: 'Paste or type your key',
    hint: 'On your other phone, it’s in Settings, under Recovery key.',
    submit: 'Unlock',
    unlocked: 'Your entries are unlocked',
    errors: {
      wrongLength:
        'A recovery key has 54 letters and numbers. Check that it’s all there, with nothing extra.',
      mistyped: 'One of the characters looks different. Compare it with your saved key.',
      otherAccount: 'That key belongs to a different account.',
      alreadyAdded:
        'This phone already has that key. Use the one shown on the phone that wrote the locked entries.',
    },
    interruptedTitle: 'That didn’t go through',
    interruptedMessage: 'Nothing is lost. Check your connection and free space, then try again.',
    skip: 'Continue without it',
    skipTitle: 'Continue without your key?',
    skipMessage:
      'Habits and tasks come back now. Earlier moods, journal entries and your safety plan stay safe but locked, and you can unlock them later in Settings.',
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
    errorTitle: 'The download has paused',
    errorMessage: 'Everything so far is saved. Check that your phone has some free space. We’ll keep trying.',
  },
  storageError: {
    title: 'We couldn’t open your entries',
    message:
      'Nothing has been changed or erased. Try again, or bring back the synced copy. Anything we can still read on this phone is kept.',
    restore: 'Restore from my account',
    retryErrorTitle: 'That didn’t work yet',
    retryErrorMessage: 'Check your connection and free space, or restart your phone.',
  },
  storageFull: {
    title: 'Your phone needs a little room',
    message: 'We couldn’t save to this phone. Nothing is lost. Free up some space, then try again.',
  },
  previousAccount: {
    title: 'Earlier entries are on this phone',
    message: 'They’re from an earlier account with your email address, and this may be the only copy.',
    action: 'Choose what to do',
    transferTitle: 'Add your earlier entries?',
    transferMessage:
      'Everything this phone could open moves into this account and syncs. Entries that were locked can’t move.',
    transfer: 'Add them',
    transferred: 'Your earlier entries are back',
    erase: 'Erase them',
    confirmErase: 'Yes, erase them',
    eraseTitle: 'Erase your earlier entries?',
    eraseMessage: 'This can’t be undone. Nothing in your current account changes.',
  },
  signInAgain: {
    title: 'Please sign in again',
    message: 'Everything is safe on this phone. It will sync once you’re signed in.',
    action: 'Sign in',
  },

  notFound: {
    title: 'That page isn’t here',
    message: 'The link may be out of date. Let’s go back to the start.',
    action: 'Go to the start',
  },
} as const;
