/** Text that several features show. */

export const COMMON_STRINGS = {
  appName: 'Pebblestep',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  help: 'Help',
  helpHint: 'Opens hotlines you can call or text',
  notNow: 'Not now',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  disclaimerFooter:
    'Pebblestep is not a medical device and does not diagnose or treat. Please talk to a professional.',
  saveError: 'We couldn’t save that. Free up some space on your phone, then try again.',
  unreachableTitle: 'We couldn’t reach Pebblestep',
  tabs: { habits: 'Habits', tasks: 'Tasks', today: 'Today', focus: 'Focus', journal: 'Journal' },
} as const;

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
