/** Text of the export and import screen. */
import { formatCount } from './common';

export const EXPORT_STRINGS = {
  title: 'Export and import',
  everything: 'Everything, in one file',
  everythingMessage: 'A JSON file that you can keep, or import on any phone. It works offline.',
  exportEverything: 'Export everything',
  spreadsheets: 'For a spreadsheet',
  csv: 'CSV',
  tables: {
    moods: 'Moods',
    'habit-checks': 'Habit ticks',
    tasks: 'Tasks',
    'focus-sessions': 'Focus sessions',
  },
  privacy: 'Exported files aren’t locked, so keep them somewhere private.',
  lockedTitle: 'Locked entries are left out',
  error: 'We couldn’t make that file. Your data is safe. Free up some space, then try again.',
} as const;

export const IMPORT_STRINGS = {
  title: 'Import',
  choose: 'Import from a file',
  chooseHint: 'You’ll see what’s in it first',
  previewTitle: 'Ready to import',
  formatSource: (fileName: string, date: string) => `${fileName}, exported on ${date}`,
  recordTypes: {
    moodEntry: 'Mood check-ins',
    habit: 'Habits',
    habitCheck: 'Habit ticks',
    task: 'Tasks',
    focusSession: 'Focus sessions',
    dayPlan: 'First steps',
    journalSession: 'Journal entries',
    journalMessage: 'Journal messages',
    safetyPlanItem: 'Safety plan lines',
    badge: 'Badges',
    preference: 'Settings',
  },
  formatReplacements: (count: number) =>
    count === 0
      ? 'Everything that’s already here stays as it is.'
      : `The file’s version will replace ${formatCount(count, 'older or locked entry', 'older or locked entries')}. Everything else stays as it is.`,
  confirm: 'Import',
  importing: 'Importing',
  imported: 'Imported. Everything is in place.',
  nothingNew: 'Everything in that file is already here.',
  errorTitle: 'Nothing was imported',
  interruptedTitle: 'The import didn’t finish',
  interruptedMessage: 'Free up some space, then try again. It will carry on where it stopped.',
  errors: {
    unreadable: 'We couldn’t open that file. If it’s in cloud storage, download it first.',
    tooLarge: 'That file is over 150 MB, which is more than we can import.',
    empty: 'That file is empty.',
    notUtf8: 'That file isn’t plain UTF-8 text. Choose the .json file as Pebblestep exported it.',
    notAnExport: 'That isn’t a Pebblestep export. Choose the .json file from “Export everything”.',
    invalidJson: 'That file is damaged or cut short, so it isn’t valid JSON. Try another copy of it.',
    newerVersion: 'That file is from a newer Pebblestep. Update the app, then try again.',
    invalidValue: 'That file has a value that we can’t use.',
  },
  formatLocation: (path: string) => `Look at “${path}”.`,
} as const;
