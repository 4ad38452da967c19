/** Text of the badges and their celebration. */

export const BADGE_TEXT = {
  first_mood: {
    title: 'First check-in',
    goal: 'Check in with your mood once. Any face counts.',
    achievement: 'You stopped to notice how you feel.',
  },
  streak_7: {
    title: '7-day streak',
    goal: 'Tick any one habit on 7 of its days in a row. Rest days and pauses keep your streak.',
    achievement: 'You kept a habit going for 7 days.',
  },
  focus_10: {
    title: '10 sessions',
    goal: 'Let the focus timer run to its end 10 times, on any days you like.',
    achievement: 'You saw 10 focus sessions through.',
  },
  streak_30: {
    title: '30-day streak',
    goal: 'Tick any one habit on 30 of its days in a row. Rest days and pauses keep your streak.',
    achievement: 'You kept a habit going for 30 days.',
  },
  tasks_50: {
    title: '50 tasks',
    goal: 'Finish 50 tasks. Tiny ones count just the same.',
    achievement: 'You finished 50 tasks, one at a time.',
  },
} as const;

export const BADGE_STRINGS = {
  title: 'Badges',
  earned: 'Earned',
  progress: 'Progress',
  formatProgress: (count: number, total: number) => `${count} of ${total}`,
  formatProgressSoFar: (count: number, total: number) => `${count} of ${total} so far. There’s no deadline.`,
  formatEarnedOn: (date: string) => `Earned ${date}`,
  formatCelebration: (title: string) => `New badge: ${title}`,
} as const;
