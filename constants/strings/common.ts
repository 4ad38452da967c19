/** Text that several features show. */

export const COMMON_STRINGS = {
  appName: 'Pebblestep',
  back: 'Back',
  clearSearch: 'Clear search',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  help: 'Help',
  helpHint: 'Opens hotlines you can call or text',
  notNow: 'Not now',
  formatDismissLabel: (title: string) => `Not now: ${title}`,
  today: 'Today',
  yesterday: 'Yesterday',
  save: 'Save',
  search: 'Search',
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

/** Groups thousands in the phone's locale. Intl is slow on Hermes, so a smaller `value` skips it. */
export function formatNumber(value: number): string {
  return value < 1000 ? String(value) : value.toLocaleString();
}

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
