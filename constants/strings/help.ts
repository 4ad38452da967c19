/** Text of the Consultation Desk, the crisis card and the crash screen. */

type Hours = '24/7' | null;

function formatHours(hours: Hours): string {
  return hours === '24/7' ? 'Open 24 hours' : 'Hours not confirmed';
}

export const HELP_STRINGS = {
  shortDisclaimer: 'Not a medical device. It does not diagnose or treat.',
  desk: {
    title: 'Consultation Desk',
    heading: 'You don’t have to handle this alone',
    offlineHint: 'This list works offline.',
    hotlines: 'Hotlines',
    firstWords: {
      title: 'Not sure what to say?',
      subtitle: '“I’m having a hard time and I don’t know where to start” is enough.',
    },
    noAnswer: {
      title: 'If nobody answers',
      subtitle: 'Try again or try someone else. Stay near other people while you wait.',
    },
  },
  emergency: {
    title: 'In immediate danger?',
    unlisted: 'Call your local emergency number, or go to the nearest hospital.',
  },
  region: {
    pickerTitle: 'Where are you?',
    unlistedName: 'Somewhere else',
    formatPickerLabel: (regionName: string) => `${regionName}, change country`,
  },
  unlistedRegion: {
    intro: {
      title: 'We don’t have numbers for your country',
      subtitle: 'Another country’s line may not connect, so try one of these.',
    },
    person: { title: 'Tell someone you trust', subtitle: 'Ask them to stay with you.' },
    doctor: { title: 'Call a doctor', subtitle: 'Or walk into a clinic or hospital.' },
    search: {
      title: 'Look up a local line',
      subtitle: 'Search online for “crisis line” and your country’s name.',
    },
  },
  hotline: {
    formatHoursAndAudience: (hours: Hours, audience: string) => `${formatHours(hours)} · ${audience}`,
    formatNameAndHours: (name: string, hours: Hours) => `${name} · ${formatHours(hours).toLowerCase()}`,
    formatEmergencyHint: (phoneNumber: string) => `No answer and in danger? Call ${phoneNumber}.`,
    formatCall: (phoneNumber: string) => `Call ${phoneNumber}`,
    formatText: (phoneNumber: string, keyword: string | null) =>
      keyword ? `Text ${keyword} to ${phoneNumber}` : `Text ${phoneNumber}`,
  },
  noDialer: {
    callTitle: 'The call didn’t start',
    callMessage: 'You can dial this number on any phone.',
    textTitle: 'Your messages didn’t open',
    formatTextMessage: (keyword: string | null) =>
      keyword
        ? `You can text ${keyword} to this number from any phone.`
        : 'You can text this number from any phone.',
    copy: 'Copy number',
    copied: 'Copied',
  },
  crisisCard: {
    title: 'You can talk to someone now',
    unlisted:
      'Tell someone near you how you feel. If you’re in danger, call your local emergency number or go to a hospital.',
    openDesk: 'Open the Consultation Desk',
    openSafetyPlan: 'My safety plan',
  },
  childHelpline: {
    title: 'Want to talk to someone?',
    unlisted: 'Tell a grown-up you trust, like a parent, teacher or doctor. They can find help near you.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'It’s nothing you did, and everything you saved is safe.',
  },
} as const;
