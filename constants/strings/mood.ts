/** Text of the mood prompt, the check-in form and the history. */
import { formatCount } from './common';

export const MOOD_SCORE_LABELS = { 1: 'Rough', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' } as const;
export const MOOD_SLOT_LABELS = { morning: 'Morning', evening: 'Evening' } as const;
export const MOOD_TAG_LABELS = { sleep: 'Sleep', energy: 'Energy', focus: 'Focus' } as const;
export const MOOD_LEVEL_LABELS = { low: 'Low', good: 'Good' } as const;

export const FEELING_WORDS = {
  1: ['overwhelmed', 'drained', 'angry', 'scared', 'lonely', 'ashamed', 'numb', 'hurt'],
  2: ['tired', 'worried', 'sad', 'stuck', 'irritable', 'scattered', 'left out', 'frustrated'],
  3: ['steady', 'restless', 'bored', 'distracted', 'unsure', 'quiet', 'busy', 'mixed'],
  4: ['calm', 'content', 'hopeful', 'focused', 'rested', 'curious', 'relieved', 'connected'],
  5: ['proud', 'excited', 'joyful', 'grateful', 'energised', 'creative', 'confident', 'loved'],
} as const;

export const MOOD_STRINGS = {
  locked: 'Locked',
  prompt: {
    questions: {
      morning: 'How’s your morning?',
      afternoon: 'How’s your day?',
      evening: 'How’s your evening?',
    },
    formatTitle: (slotLabel: string) => `${slotLabel} check-in`,
    history: 'History',
    addNote: 'tap to add a note',
    edit: 'tap to edit',
    lowMood: 'That sounds hard. Go gently today.',
    rest: 'Rest',
    restLabel: 'Switch to Rest mode',
    write: 'Write',
    talk: 'Talk to someone',
  },
  form: {
    title: 'Check in',
    chooseDay: 'Which day?',
    slot: 'Time of day',
    score: 'Mood',
    noScore: 'How are you feeling?',
    formatScore: (label: string) => `Feeling ${label.toLowerCase()}`,
    scoreRequired: 'Pick the face that’s closest.',
    addFeelings: 'Add feeling words',
    feelings: 'Does a word fit?',
    tags: 'What’s playing a part?',
    note: 'Note',
    notePlaceholder: 'Anything you’d like to remember? (optional)',
    notePrivacy: 'Only you can read this',
    formatNoteTooLong: (excessCount: number) =>
      `That’s ${formatCount(excessCount, 'character')} over. Trim it a little to save.`,
    delete: 'Delete check-in',
    deleted: 'Check-in deleted',
    lockedTitle: 'This check-in is locked',
    replaceTitle: 'Replace the locked check-in?',
    replaceMessage:
      'There’s already one here that this phone can’t open. Saving replaces it on all your phones.',
    replace: 'Replace it',
  },
  history: {
    title: 'Mood history',
    range: 'Range',
    formatRange: (dayCount: number) => `${dayCount} days`,
    year: 'Year',
    formatAverage: (dayCount: number) => `${dayCount}-day average`,
    formatYearAverage: (year: number) => `${year} average`,
    previousYear: 'Previous year',
    nextYear: 'Next year',
    chart: 'Mood chart',
    emptyChart: 'No check-ins to show',
    formatMonthSummary: (month: string, average: string, count: number) =>
      `${month}: average ${average} from ${formatCount(count, 'check-in')}`,
    entries: 'Check-ins',
    add: 'Add one',
    emptyTitle: 'No check-ins yet',
    emptyMessage: 'One tap is all it takes. Your mornings and evenings will show up here.',
  },
} as const;
