/** Text of the report. */
import { formatCount, formatNumber } from './common';
import { MODE_LABELS } from './today';

const COMPLETION_FINDINGS = {
  all: 'Days with every habit ticked tend to feel best',
  some: 'Days with some habits ticked tend to feel best',
  none: 'Days with no habits ticked tend to feel best',
} as const;

export const REPORT_STRINGS = {
  title: 'Report',
  formatPointsSource: (actionCount: number) =>
    actionCount === 0
      ? 'points so far. Every small win adds a few.'
      : `points from ${formatCount(actionCount, 'small win')}`,
  formatDays: (dayCount: number) => formatCount(dayCount, 'day'),
  appointment: 'Summary for an appointment',
  noValue: '–',
  streak: 'Habit streak',
  formatMoodAverage: (dayCount: number) => `${dayCount}-day mood`,
  streaks: {
    title: 'Streaks',
    streakReset: 'Fresh start today',
    paused: 'Paused',
    noChecks: 'Ready when you are',
    formatTotals: (bestStreak: number, checkCount: number) =>
      `${formatCount(checkCount, 'tick')} · best ${formatNumber(bestStreak)}`,
    emptyTitle: 'Start with one small habit',
    emptyMessage: 'Its streak will show up here.',
  },
  calendar: {
    title: 'Your pebbles',
    formatTotal: (actionCount: number) =>
      actionCount === 0 ? 'Each small win adds a pebble' : formatCount(actionCount, 'small win'),
    formatDay: (date: string, actionCount: number) =>
      actionCount === 0 ? date : `${date}: ${formatCount(actionCount, 'small win')}`,
  },
  patterns: {
    title: 'Your patterns',
    formatRange: (dayCount: number) => `Last ${dayCount} days`,
    formatFinding: (finding: string, dayCount: number) => `${finding} · ${dayCount}\u00A0days`,
    formatSpokenAverage: (average: string) => `average mood ${average} out of 5`,
    notEnough: 'Not enough yet',
    noDifference: 'No one kind of day stands out as best',
    caveat: 'Patterns show what went together, not why.',
    moodByMode: {
      title: 'Mood by mode',
      labels: MODE_LABELS,
      formatHighest: (mode: keyof typeof MODE_LABELS) => `${MODE_LABELS[mode]} days tend to feel best`,
      formatRequirement: (dayCount: number) =>
        `Not enough yet. This takes ${dayCount} days with a check-in in each of two modes.`,
    },
    moodByHabits: {
      title: 'Mood and habits',
      labels: { all: 'All ticked', some: 'Some ticked', none: 'None ticked' },
      formatHighest: (level: keyof typeof COMPLETION_FINDINGS) => COMPLETION_FINDINGS[level],
      formatRequirement: (dayCount: number) =>
        `Not enough yet. This compares days with more and fewer habits ticked, and takes ${dayCount} of each.`,
    },
    focusHours: {
      title: 'Best focus hours',
      formatPeak: (startTime: string, endTime: string) =>
        `Your finished sessions most often start between ${startTime} and ${endTime}`,
      formatRequirement: (dayCount: number) =>
        `Not enough yet. This takes ${dayCount} days with a finished session at around the same time.`,
      formatSample: (sessionCount: number, dayCount: number) =>
        `${formatCount(sessionCount, 'finished session')} on ${formatCount(dayCount, 'day')}`,
      formatBar: (time: string, sessionCount: number) => `${time}: ${formatCount(sessionCount, 'session')}`,
    },
    locked: {
      tag: 'Premium',
      moodByMode: 'Which kinds of day tend to feel best',
      moodByHabits: 'How the two go together',
      focusHours: 'When focus comes most easily',
      upgrade: 'See Premium',
      reassurance: 'Every day you record counts towards them.',
    },
  },
} as const;
