/** Text of the journal chat, private notes and journal history. */
import { formatCount } from './common';

export const JOURNAL_STRINGS = {
  title: 'Journal',
  subtitle: 'Room for your thoughts',
  formatRemainingCount: (count: number) =>
    count === 0 ? 'More messages at midnight' : `${formatCount(count, 'message')} left today`,
  mode: 'How to journal',
  modes: { chat: 'Chat', note: 'Just write' },
  writeInstead: 'Just write instead',
  saved: 'Saved to your journal',
  consent: {
    title: 'Before you chat',
    aboutTitle: 'About this chat',
    agree: 'I agree, let’s chat',
    withdraw: 'Turn off AI chat',
    points: [
      {
        icon: 'sparkles-outline',
        tone: 'primary',
        title: 'Replies come from an AI',
        text: 'It can get things wrong, and it is not medical advice. It can’t see your moods or past chats.',
      },
      {
        icon: 'cloud-outline',
        tone: 'warning',
        title: 'Our server reads it to reply',
        text: 'It reads your messages to write replies and a summary. It does not keep them.',
      },
      {
        icon: 'lock-closed-outline',
        tone: 'success',
        title: 'The saved copy is yours',
        text: 'It can be read only on your phones.',
      },
      {
        icon: 'help-buoy-outline',
        tone: 'support',
        title: 'It can’t send help',
        text: 'If you need a person, tap Help at any time.',
      },
    ],
  },
  chat: {
    banner: 'AI · Not medical advice',
    end: 'End and save',
    emptyTitle: 'How was today?',
    emptyMessage: 'A few words are plenty. Start anywhere.',
    prompts: [
      { icon: 'sunny-outline', tone: 'warning', text: 'One thing that went okay was' },
      { icon: 'rainy-outline', tone: 'primary', text: 'The hardest part of today was' },
      { icon: 'footsteps-outline', tone: 'success', text: 'I’m finding it hard to start' },
    ],
    input: 'Message',
    placeholder: 'What’s on your mind?',
    limitPlaceholder: 'Back at midnight',
    send: 'Send',
    waiting: 'Writing a reply…',
    speakers: { user: 'You', ai: 'AI' },
    lockedMessage: 'This message is locked',
    formatTooLong: (count: number) =>
      `That’s ${formatCount(count, 'character')} more than one message holds. Trim it, or send it in two parts.`,
  },
  errors: {
    offline: {
      title: 'You’re offline',
      message: 'Chat needs a connection. Anything you type stays here.',
    },
    unreachable: {
      title: 'We couldn’t reach Pebblestep',
      message: 'You may be offline. Your message is still here, ready to send again.',
    },
    unavailable: {
      title: 'No reply came this time',
      message: 'Your message is still here. Send it again in a moment.',
    },
    signInExpired: {
      title: 'Sign in to keep chatting',
      message: 'Your message is still here.',
    },
  },
  signIn: 'Sign in again',
  limit: {
    formatTitle: (count: number) => `That’s today’s ${count} free messages`,
    message: 'Chat is back at midnight. You can keep writing in private, or talk to a person now.',
    talk: 'Talk to someone',
    upgrade: 'Get unlimited chat with Premium',
  },
  note: {
    subtitle: 'Private, with no AI',
    input: 'Private note',
    placeholder: 'Write whatever is there. It doesn’t have to make sense.',
    privacy: 'Only you can read this',
    save: 'Save note',
    formatTooLong: (count: number) =>
      `That’s ${formatCount(count, 'character')} more than one note holds. Trim it, or save it as two notes.`,
  },
  history: {
    title: 'Past entries',
    search: 'Search your journal',
    clearSearch: 'Clear search',
    kinds: { chat: 'Chat', note: 'Note' },
    locked: 'Locked',
    emptyTitle: 'No entries yet',
    emptyMessage: 'Your chats and notes will be kept here, for you alone.',
    write: 'Write a note',
    noResultTitle: 'Nothing matches that',
    noResultMessage: 'Try a different word, or fewer words.',
  },
  entry: {
    title: 'Journal entry',
    summary: 'Summary',
    summaryByline: 'Written by AI · Not medical advice',
    summarizing: 'Your chat is saved. Writing a summary…',
    noSummary: 'This chat is saved without a summary.',
    summaryError: 'We couldn’t get a summary just now. Your chat is saved, and you can add one later.',
    addSummary: 'Add a summary',
    lockedTitle: 'This entry is locked',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?',
    deleteMessage: 'It will be removed from all your phones. This can’t be undone.',
    deleted: 'Entry deleted',
    missingTitle: 'This entry isn’t here',
    missingMessage: 'It may have been deleted. Your other entries are safe.',
  },
} as const;
