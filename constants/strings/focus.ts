/** Text of the Focus tab and its notifications. */
import { formatCount } from './common';

export const FOCUS_STRINGS = {
  title: 'Focus',
  formatSubtitle: (cycleNumber: number, minutesToday: number) =>
    minutesToday === 0 ? `Cycle ${cycleNumber}` : `Cycle ${cycleNumber} · ${minutesToday} min today`,
  phases: { focus: 'Focus', break: 'Break', trial: 'Two minutes' },
  ready: 'Ready when you are',
  formatRunning: (phase: string, time: string) =>
    `${phase} · ends\u00A0at\u00A0${time.replace(' ', '\u00A0')}`,
  formatPaused: (phase: string) => `${phase} · paused`,
  // A screen reader speaks each change of a focused label, so this one changes once a minute.
  formatTimeLeft: (seconds: number) => `${formatCount(Math.ceil(seconds / 60), 'minute')} left`,
  formatReward: (points: number) => `Focus done. +${points} points`,
  start: 'Start',
  startFocus: 'Start focus',
  pause: 'Pause',
  resume: 'Resume',
  skip: 'Skip',
  stop: 'Stop',
  result: {
    finishedTitle: 'Nicely done',
    formatFinishedMessage: (points: number) => `+${points} points. Go again when you like.`,
    stoppedTitle: 'You made a start',
    stoppedMessage: 'Stopping is fine. Come back when you like.',
    formatMinutes: (minutes: number) =>
      minutes === 0 ? 'That counts too' : `${formatCount(minutes, 'minute')} of focus`,
  },
  trial: {
    title: 'Just two minutes',
    message: 'You can stop after that.',
    result: {
      title: 'Keep going?',
      caption: 'You got started',
      message: 'That was the hard part. Either answer is fine.',
    },
    accept: 'Keep going',
    decline: 'That’s enough',
  },
  task: {
    choose: 'Choose a task',
    pickerTitle: 'Focus on',
    none: 'No task',
    complete: 'Task is done',
    hint: 'Changes the task',
  },
  quickTask: {
    label: 'Park a thought for later',
    shortLabel: 'Park a thought',
    added: 'Parked in your tasks',
  },
  blockedNotifications: {
    title: 'Alerts are off',
    message: 'The timer keeps running, but it can’t tell you when time is up.',
    action: 'Turn them on',
  },
  settings: {
    title: 'Timer lengths',
    change: 'Change',
    open: 'Change timer lengths',
    formatSummary: (focusMinutes: number, breakMinutes: number) =>
      `${focusMinutes} min focus · ${breakMinutes} min break`,
    formatMinutes: (minutes: number) => `${minutes} min`,
    formatPresets: (phase: string) => `${phase} minutes`,
    formatDecrease: (phase: string) => `Shorter ${phase.toLowerCase()}`,
    formatIncrease: (phase: string) => `Longer ${phase.toLowerCase()}`,
    appliesNext: 'A change starts with your next focus.',
    lockedTitle: 'Find your own rhythm',
    lockedMessage: 'With Premium, focus can last 1 to 90 minutes and a break 1 to 30.',
    locked: 'Locked',
    upgrade: 'Upgrade to Premium',
  },
  notifications: {
    focus: { title: 'Focus done', body: 'Nicely done. Your break has started.' },
    break: { title: 'Your break is over', body: 'Start again whenever you’re ready.' },
    trial: { title: 'That was two minutes', body: 'Keep going? Stopping is fine too.' },
  },
} as const;
