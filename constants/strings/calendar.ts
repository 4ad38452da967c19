/** Text of the calendar strip and the calendar settings. */
import { formatCount } from './common';

export const CALENDAR_STATEMENTS = [
  { icon: 'eye-outline', title: 'Read-only', text: 'Pebblestep never adds, moves or deletes an event.' },
  { icon: 'today-outline', title: 'Only today', text: 'The rest of the week can wait.' },
  {
    icon: 'phone-portrait-outline',
    title: 'Stays on this phone',
    text: 'Events are kept for the day and never sent to our server.',
  },
] as const;

export const CALENDAR_STRINGS = {
  title: 'Calendar',
  connect: 'Connect calendar',
  reconnect: 'Reconnect calendar',
  disconnect: 'Disconnect',
  statusLabels: {
    unavailable: 'Coming soon',
    connected: 'Connected',
    denied: 'Not connected',
    expired: 'Reconnect',
  },
  introTitle: 'See the flow of your day',
  introMessage: 'Events from Google Calendar on Today, so you can see what’s now and what’s next.',
  comingSoonMessage: 'Calendar arrives in a later update. There’s nothing you need to do.',
  connectedMessage: 'Your events are on Today, under your first step.',
  deniedMessage: 'Pebblestep wasn’t given access, and that’s okay. You can connect whenever you like.',
  connectErrorTitle: 'We couldn’t reach your calendar',
  connectErrorMessage: 'Nothing has changed. Check your connection and try again.',
  offlineHint: 'Connecting needs the internet, and this phone is offline.',
  expiredTitle: 'Your calendar needs reconnecting',
  expiredMessage: 'Access runs out now and then. Your events haven’t changed.',
  strip: {
    title: 'Your day',
    comingSoon: 'Your calendar on Today · Coming soon',
    formatEventCount: (count: number) => formatCount(count, 'event'),
    loading: 'Getting today’s events…',
    empty: 'Nothing on your calendar today.',
    unreachable: 'We’ll show today’s events once we can reach your calendar.',
    untitledEvent: 'Busy',
    wholeDay: 'Today',
    timingLabels: { allDay: 'All day', ended: 'Earlier', current: 'Now', next: 'Next', later: 'Later' },
    formatCountdown: (minutes: number) => `In ${minutes} min`,
    formatTimeRange: (startTime: string, endTime: string) => `${startTime} – ${endTime}`,
  },
} as const;
