/** Text of the privacy page. Each statement must stay true to the server's models and routes. */

export const PRIVACY_STRINGS = {
  title: 'Privacy',
  introTitle: 'What we can and can’t see',
  introMessage: 'Pebblestep has no ads and no trackers. Here is everything our server gets, in plain words.',
} as const;

export const PRIVACY_SECTIONS = [
  {
    title: 'Our server can’t read',
    tone: 'success',
    statements: [
      {
        icon: 'happy-outline',
        title: 'Your moods',
        text: 'The face you pick, tags, feeling words and notes are locked with your key before they leave this phone.',
      },
      {
        icon: 'book-outline',
        title: 'Your saved journal and safety plan',
        text: 'Saved chats, summaries, private notes and your safety plan are locked the same way.',
      },
    ],
  },
  {
    title: 'Our server can read',
    tone: 'warning',
    statements: [
      {
        icon: 'chatbubble-ellipses-outline',
        title: 'A journal chat, while it replies',
        text: 'To write a reply or a summary, our server and its AI read up to 20 messages of that chat. They don’t keep the text. Private notes never go to the AI.',
      },
      {
        icon: 'checkbox-outline',
        title: 'Habit and task names',
        text: 'Names, icons and steps are stored encrypted, but with the server’s own key. That’s why they come back with just your email.',
      },
      {
        icon: 'time-outline',
        title: 'What you did, and when',
        text: 'Dates and times of ticks, tasks, focus sessions and badges, your habit days, due dates, day modes and first steps. For locked entries, only their kind, time and rough length.',
      },
      {
        icon: 'person-outline',
        title: 'Your account and settings',
        text: 'Your email, time zone and plan, that you passed the age check and accepted the disclaimer, and settings like reminder times.',
      },
      {
        icon: 'globe-outline',
        title: 'Your connection and receipts',
        text: 'Like any server, it sees your internet address. If you buy Premium, it checks the store’s receipt. It never sees your card.',
      },
    ],
  },
  {
    title: 'Never sent to us',
    tone: 'primary',
    statements: [
      {
        icon: 'key-outline',
        title: 'Your recovery key',
        text: 'We only have a short label for it, which unlocks nothing. That also means we can’t replace it.',
      },
      {
        icon: 'phone-portrait-outline',
        title: 'Drafts, calendar and birth date',
        text: 'Drafts and calendar events stay on this phone. Your birth date isn’t stored anywhere.',
      },
    ],
  },
  {
    title: 'If you leave',
    tone: 'neutral',
    statements: [
      {
        icon: 'trash-outline',
        title: 'Deleting is immediate',
        text: 'Your email and records leave our database right away. A random account number stays for up to 30 days, so your other phones know to clear their copy. Scrambled counters that stop misuse stay for about a day.',
      },
    ],
  },
] as const;
