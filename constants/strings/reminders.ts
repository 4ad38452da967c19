/** Text of reminders and their settings. */

export const REMINDER_STRINGS = {
  morningReminder: 'Morning reminder',
  eveningReminder: 'Evening reminder',
  formatTimeHint: (time: string) => `${time} · tap to change`,
} as const;
