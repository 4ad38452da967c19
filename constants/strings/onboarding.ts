/** Text of the welcome, consent and sign-in screens. */
import { formatCount } from './common';

export const DISCLAIMER_STATEMENTS = [
  {
    icon: 'leaf-outline',
    tone: 'success',
    title: 'A self-care companion',
    text: 'Pebblestep is not a medical device. It does not diagnose or treat any condition.',
  },
  {
    icon: 'people-outline',
    tone: 'primary',
    title: 'Professionals can do more',
    text: 'For questions about ADHD, your mood or medicine, please talk to a doctor or another professional.',
  },
  {
    icon: 'help-buoy-outline',
    tone: 'support',
    title: 'Not for emergencies',
    text: 'Nobody watches what you write. If you need someone now, Help lists people you can call.',
  },
] as const;

export const ONBOARDING_STRINGS = {
  formatStep: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  welcome: {
    tagline: 'Gentle self-care for ADHD minds.\nOne small step is enough.',
    start: 'Get started',
    signIn: 'I already have an account',
    browse: 'Just browsing',
    browseHint: 'Supporting someone? Read without an account.',
    helpPrompt: 'Need help right now?',
    findHotline: 'Find a hotline',
    storedDataTitle: 'Your entries are still on this phone',
    storedDataMessage: 'Sign in to open them. We may ask for your recovery key.',
    signInAgain: 'Sign in again',
  },
  disclaimer: {
    title: 'Before we begin',
    message: 'Three things that are good to know.',
    accept: 'I understand',
  },
  age: {
    title: 'When were you born?',
    message: 'We use this once and don’t keep the date.',
    month: 'Month',
    monthPlaceholder: 'MM',
    year: 'Year',
    yearPlaceholder: 'YYYY',
    invalidMonth: 'Enter a month from 1 to 12.',
    invalidYear: 'Enter the four digits of your birth year.',
  },
  underAge: {
    title: 'Accounts are for ages 13\u00A0and\u00A0up',
    message: 'You can still read everything in Learn. It’s even better with a grown-up you trust.',
    openLearn: 'Open Learn',
    retryHint: 'Typed the wrong date? You can try again tomorrow.',
  },
  email: {
    title: 'What’s your email?',
    message: 'We’ll send you a code. There’s no password to remember.',
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'That doesn’t look like a full email address yet.',
    send: 'Send my code',
  },
  code: {
    title: 'Check your email',
    sentTo: 'We sent a six-digit code to ',
    lifetime: '. It works for 10 minutes.',
    label: 'Six-digit code',
    incomplete: 'The code has six digits.',
    wrong: 'That code didn’t match, or it has expired. Check it, or ask for a new one.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  errors: {
    formatUnreachable: (inputName: 'email' | 'code' | 'answer') =>
      `Your ${inputName} is still here. Check your connection and try again.`,
    waitTitle: 'Let’s take a short pause',
    formatWait: (minutes: number) =>
      `To keep your account safe, ask for a new code in ${minutes > 90 ? formatCount(Math.ceil(minutes / 60), 'hour') : formatCount(minutes, 'minute')}.`,
  },
  reminders: {
    title: 'Want a gentle nudge?',
    message: 'We can remind you to check in. You can change this any time in Settings.',
    finish: 'Go to Today',
  },
} as const;
