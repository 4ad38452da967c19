/** Text of the Today tab. */
import { formatCount } from './common';

export const MODE_LABELS = {
  home: 'Home',
  office: 'Office',
  school: 'School',
  study: 'Study',
  chores_childcare: 'Housework/Childcare',
  rest: 'Rest',
} as const;

export const TODAY_STRINGS = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  formatAfterMidnight: (weekday: string) => `Still ${weekday} until 4\u00A0am`,
  settings: 'Settings',
  formatActionCount: (count: number) => (count === 0 ? 'A fresh day' : formatCount(count, 'small win')),
  formatPoints: (points: number) => (points === 0 ? 'Your report' : formatCount(points, 'point')),
  reportHint: 'Opens your report',
  offline: 'Offline. Everything is saved on this phone.',
  modes: 'Today’s mode',
  empty: 'Nothing planned yet—one small step is enough.',
  addHabit: 'Add a habit',
  addTask: 'Add a task',
  allDoneTitle: 'That’s everything for now',
  allDoneMessage: 'Anything more is a bonus.',
  firstStep: {
    title: 'Your first step',
    doneTitle: 'First step taken',
    formatMinutes: (minutes: number) => `${minutes} min`,
    formatStartCountdown: (minutes: number) => `Start a ${minutes}-minute countdown`,
    stopCountdown: 'Stop the countdown',
    countdownEnded: 'Time’s up',
    formatSwap: (count: number) => (count === 0 ? 'No swaps left' : `Swap · ${count} left`),
    formatReward: (points: number) => `That counts. +${points} points`,
  },
} as const;
