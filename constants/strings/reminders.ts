/** Text of reminders and their settings. */

export const REMINDER_STRINGS = {
  morningReminder: 'Morning reminder',
  eveningReminder: 'Evening reminder',
  formatTimeHint: (time: string) => `${time} · Change`,
  permissionDenied: {
    title: 'Notifications are off',
    message: 'Turn them on for Pebblestep in your phone’s settings to get reminders.',
    action: 'Open settings',
  },
  permissionUndetermined: {
    title: 'Reminders can’t ring on this phone yet',
    message: 'Allow notifications to get your reminders here.',
    action: 'Allow notifications',
  },
  scheduleError: {
    title: 'We couldn’t set your reminders',
    message: 'Your times are saved, but this phone may not ring for them yet.',
  },
  snoozeObsolete: 'There’s nothing left to do for that reminder.',
  snoozeError: 'We couldn’t set that reminder. Check notifications in your phone’s settings.',
  formatSnoozed: (minutes: number) => `We’ll remind you in ${minutes} minutes`,
  exactAlarm: {
    title: 'On-time reminders',
    message: 'Allow “Alarms & reminders” so that Android doesn’t delay them.',
  },
  // A lock screen shows these, so they hold no mood and, unless the user chose that, no habit name.
  notifications: {
    morning: { title: 'Morning check-in', body: 'Got a few seconds for yourself?' },
    evening: { title: 'Evening check-in', body: 'One tap, whenever you’re ready.' },
    unnamedHabit: { title: 'One small step', body: 'It’s time for one of your habits.' },
    namedHabitBody: 'Now is a good moment.',
  },
  formatSnoozeAction: (minutes: number) => `In ${minutes} minutes`,
  channels: {
    reminders: { name: 'Reminders', description: 'Check-ins and habits, at the times you choose' },
    timer: { name: 'Focus timer', description: 'The end of a focus session or a break' },
  },
} as const;
