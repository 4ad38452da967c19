/** Text of the appointment summary: its form, and the PDF that a professional reads. */
import { formatCount } from './common';

export const APPOINTMENT_STRINGS = {
  title: 'Appointment summary',
  introTitle: 'No need to remember it all',
  intro: 'Your mood, sleep, energy and focus on one or two pages, made on this phone.',
  range: 'How far back?',
  formatRange: (dayCount: number) => formatCount(dayCount / 7, 'week'),
  habits: 'Habits to include',
  habitsHint: 'With the time of each tick. A day with no tick shows as “not recorded”.',
  questions: 'Your questions',
  questionsPlaceholder: 'What would you like to ask? (optional)',
  questionsHint: 'One on each line. Saved as you type.',
  formatTooLong: (excessCount: number) =>
    `That’s ${formatCount(excessCount, 'character')} over. Trim it a little to fit the page.`,
  formatTooMany: (maxCount: number) =>
    `There’s room for ${maxCount} questions. Put a few on the same line to fit them in.`,
  privateText: 'Left out unless you choose',
  notes: 'Check-in notes',
  notesHint: 'Your newest notes, as many as fit',
  journal: 'Journal',
  journalHint: 'Private notes and chat summaries, never the chats',
  share: 'Share PDF',
  errorTitle: 'We couldn’t make the PDF',
  errorMessage: 'Your questions are saved. Free up some space, then try again.',
} as const;

export const SUMMARY_STRINGS = {
  formatFileName: (date: string) => `pebblestep-summary-${date}.pdf`,
  title: 'Summary for my appointment',
  formatPeriod: (startDate: string, endDate: string, dayCount: number) =>
    `${startDate} – ${endDate} · ${dayCount} days`,
  notRecorded: 'Not recorded',
  footer:
    'Self-recorded in Pebblestep. “Not recorded” means only that nothing was entered. Pebblestep is not a medical device and does not diagnose or treat.',
  questions: 'My questions',
  mood: {
    title: 'Mood',
    formatAverage: (average: string, entryCount: number, recordedDayCount: number, dayCount: number) =>
      `Average ${average} out of 5, from ${formatCount(entryCount, 'check-in')} on ${recordedDayCount} of ${dayCount} days. A gap means not recorded.`,
    formatLegend: (slotLabel: string, average: string) => `${slotLabel}, average ${average}`,
    empty: 'Not recorded in this period.',
    formatLocked: (count: number) =>
      `Left out: ${formatCount(count, 'check-in')} that this phone can’t open.`,
  },
  tags: {
    title: 'Sleep, energy and focus',
    unit: 'Check-ins',
    unrated: 'Noted, no level',
  },
  habits: {
    title: 'Habits',
    legend:
      'Time: when it was ticked in the app · ✓: ticked on another day · Empty box: not recorded · Dash: not scheduled',
    symbols: { done: '✓', open: '', rest: 'rest', inactive: '–' },
    unscheduled: 'Not scheduled in this period',
    formatDone: (dayCount: number) => `Ticked on ${formatCount(dayCount, 'day')}`,
    formatUnrecorded: (dayCount: number) => `Not recorded on ${formatCount(dayCount, 'day')}`,
    formatRest: (dayCount: number) => formatCount(dayCount, 'rest day'),
    formatMedianTime: (time: string) => `Usually around ${time}`,
    formatOmitted: (count: number) => `${formatCount(count, 'more habit')} didn’t fit on two pages.`,
  },
  notes: {
    title: 'Check-in notes',
    empty: 'No notes to show for this period.',
    formatOmitted: (count: number) => `${formatCount(count, 'earlier note')} didn’t fit on two pages.`,
  },
  journal: {
    title: 'Journal',
    empty: 'No journal entries to show for this period.',
    kinds: { note: 'My own words', chat: 'AI chat summary' },
    formatOmitted: (count: number) =>
      `${formatCount(count, 'earlier entry', 'earlier entries')} didn’t fit on two pages.`,
  },
  formatShortened: (text: string) => `${text}… (shortened)`,
} as const;
