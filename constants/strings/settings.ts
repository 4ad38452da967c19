/** Text of Settings and its theme, disclaimer and account pages. */
import { formatCount } from './common';

export const DELETE_CONFIRMATION_TEXT = 'DELETE';

export const THEME_LABELS = {
  blue: 'Sky',
  green: 'Moss',
  violet: 'Violet',
  rose: 'Rose',
  amber: 'Amber',
} as const;

export const RECORD_TYPE_LABELS = {
  moodEntry: 'Mood check-in',
  journalSession: 'Journal entry',
  journalMessage: 'Journal message',
  safetyPlanItem: 'A line of your safety plan',
  habit: 'Habit',
  habitCheck: 'Habit tick',
  task: 'Task',
  dayPlan: 'First step',
  focusSession: 'Focus session',
  badge: 'A badge',
  preference: 'A setting',
} as const;

export const DELETION_STATEMENTS = [
  {
    icon: 'cloud-outline',
    title: 'From our server, right away',
    text: 'Your email, moods, journal, habits, tasks and everything else.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'From this phone',
    text: 'Your entries, recovery key and reminders. Another phone clears itself if you open Pebblestep on it, online, within four weeks.',
  },
] as const;

export const SETTINGS_STRINGS = {
  title: 'Settings',
  sections: {
    reminders: 'Reminders',
    personal: 'Make it yours',
    data: 'Your data',
    about: 'About',
    account: 'Account',
  },
  plan: 'Plan',
  planNames: { free: 'Free', premium: 'Premium', pending: 'On its way' },
  keySaved: 'Saved',
  keyNotSaved: 'Not saved yet',
  unlock: 'Unlock earlier entries',
  unlockHint: 'Enter the recovery key from your other phone',
  export: 'Export or import my data',
  learn: 'Learn about ADHD',
  sync: {
    formatSummary: {
      saved: () => 'Everything is saved',
      sending: (count: number) => `Sending ${formatCount(count, 'change')}…`,
      waiting: (count: number) =>
        `${formatCount(count, 'change')} safe on this phone, waiting for a connection`,
      rejected: (count: number) => `${formatCount(count, 'change')} only on this phone`,
      error: () => 'Saved on this phone',
      signInExpired: () => 'Saved on this phone',
    },
    errorTitle: 'We couldn’t sync just now',
    errorMessage: 'Your entries are safe on this phone, and we’ll keep trying.',
    retrying: 'Trying…',
    formatRejectedTitle: (count: number) => `Our server couldn’t take ${formatCount(count, 'change')}`,
    formatRejectedMessage: (names: string[], omittedCount: number) =>
      [
        ...names.map((name) => `• ${name}`),
        ...(omittedCount > 0 ? [`• and ${omittedCount} more`] : []),
        '',
        'Nothing is lost from this phone. Check the phone’s date, then edit and save again. If that doesn’t help, update the app and keep an export.',
      ].join('\n'),
  },
  exportCopy: 'Export a copy',
  theme: {
    title: 'Theme',
    appearance: 'Light or dark',
    appearanceLabels: { system: 'System', light: 'Light', dark: 'Dark' },
    colors: 'Colours',
    formatLockedLabel: (name: string) => `${name}, needs Premium`,
    upgrade: 'See Premium',
    upgradeTitle: 'Four more colours with Premium',
    upgradeMessage: 'Light and dark are always free.',
    formatStoredTheme: (name: string) => `We’ve kept your choice. ${name} comes back if you rejoin.`,
  },
  disclaimer: {
    title: 'Disclaimer',
    introTitle: 'What Pebblestep is, and isn’t',
    introMessage: 'It’s made for self-care, for ages 13 and up.',
    findHotline: 'Find someone to talk to',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'Your entries leave this phone, and the synced ones come back when you sign in. Drafts, a running timer, reminders and the app lock are cleared from it too. Your recovery key stays.',
    formatUnsentTitle: (count: number) =>
      `${formatCount(count, 'change hasn’t', 'changes haven’t')} synced yet`,
    unsentMessage:
      'Signing out now erases anything that hasn’t synced. To keep it, wait until it syncs or export a copy.',
    formatDiscard: (count: number) => `Sign out and erase ${formatCount(count, 'change')}`,
    confirm: 'Yes, sign out',
    cancel: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    message:
      'This erases everything, and it can’t be undone. You’re welcome back any time, with a fresh start.',
    exportFirst: 'Export a copy first',
    subscriptionTitle: 'Cancel your subscription too',
    subscriptionMessage:
      'Deleting your account doesn’t stop store payments. Cancel them in your store account.',
    confirmationLabel: `Type ${DELETE_CONFIRMATION_TEXT} in capitals to confirm`,
    confirm: 'Delete my account',
    unreachableMessage:
      'The deletion isn’t confirmed, so nothing on this phone was erased. Check your connection and try again.',
    signInTitle: 'Please sign in first',
    signInMessage: 'We need to know it’s you. Nothing has been erased.',
    deleted: 'Your account has been deleted. Take care.',
  },
} as const;
