/** Text of the safety plan. */

export const SAFETY_PLAN_STRINGS = {
  title: 'My safety plan',
  deskHint: 'Your own words for a hard moment',
  intro: 'Written by you, for a hard moment. Only you can read it.',
  lockedTitle: 'Part of your plan is locked',
  removed: 'Removed from your plan',
  remove: 'Remove from my plan',
  call: 'Call',
  findHelp: 'Find help now',
  suggestions: 'Or start from an idea',
  phoneLabel: 'Phone number (optional)',
  unsavedDraft: 'Finish what you were writing',
  formatEditLabel: (name: string) => `Edit ${name}`,
  formatDoneLabel: (sectionTitle: string) => `Done editing ${sectionTitle}`,
  formatCallLabel: (name: string) => `Call ${name}`,
  errors: {
    textEmpty: 'Write a word or two first.',
    formatTextTooLong: (maxLength: number) =>
      `A line holds ${maxLength} characters. Try splitting it in two.`,
    phoneNumberInvalid: 'That doesn’t look like a phone number. Use digits, with + at the start if needed.',
  },
  sections: {
    warningSigns: {
      title: 'My warning signs',
      hint: 'How can you tell that things are getting heavy?',
      addLabel: 'Add a warning sign',
      textLabel: 'What do you notice?',
      suggestions: ['I stop answering messages', 'I can’t sleep', 'I feel trapped'],
    },
    copingStrategies: {
      title: 'What helps',
      hint: 'Small things, places or people that make a moment easier or safer.',
      addLabel: 'Add something that helps',
      textLabel: 'What helps, even a little?',
      suggestions: [
        'A warm shower',
        'Going where other people are',
        'Asking someone to hold on to unsafe things',
      ],
    },
    contacts: {
      title: 'People I can call',
      hint: 'A friend, someone in your family, a doctor or a counsellor.',
      addLabel: 'Add a person',
      textLabel: 'Name',
      suggestions: [],
    },
  },
} as const;
