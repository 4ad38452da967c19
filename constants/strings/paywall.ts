/** Text of the Paywall. */

export const PREMIUM_BENEFITS = [
  { icon: 'chatbubble-ellipses-outline', tone: 'primary', title: 'Journal without a daily limit' },
  { icon: 'timer-outline', tone: 'success', title: 'Timers from 1 to 90 minutes' },
  { icon: 'stats-chart-outline', tone: 'warning', title: 'Deeper reports on your patterns' },
  { icon: 'color-palette-outline', tone: 'support', title: 'Four more colour themes' },
] as const;

export const PAYWALL_STRINGS = {
  title: 'Pebblestep Premium',
  tagline: 'The basics stay free, always.',
  restore: 'Restore',
  restoring: 'Restoring…',
  plans: 'Plans',
  loadingPlans: 'Getting prices…',
  periodNames: { month: 'Monthly', year: 'Yearly' },
  formatPeriod: (period: string) => `per ${period}`,
  formatPurchase: (periodName: string) => `Continue with ${periodName}`,
  purchasing: 'Waiting for the store…',
  formatRenewalTerms: (price: string, period: string) =>
    `Renews at ${price} a ${period} until you cancel in your store account. Your data stays if Premium ends.`,
  privacy: 'How we protect your privacy',
  active: {
    title: 'You have Premium',
    tagline: 'Thank you for supporting Pebblestep.',
    formatTitle: (date: string) => `Active until ${date}`,
    message:
      'If you subscribed in a store, it renews then unless you cancel in your store account. Your data stays if Premium ends.',
  },
  lapsed: {
    formatTitle: (date: string) => `Premium ended on ${date}`,
    message: 'Your data is all here, and we’ve kept your theme and timer choices.',
  },
  pending: {
    title: 'Your purchase is safe',
    message:
      'We couldn’t reach Pebblestep just now. Premium will switch on by itself when we can. There’s no need to buy again.',
  },
  unavailable: {
    title: 'Premium isn’t on sale yet',
    message: 'This version can’t take payments. Mood, habits, tasks, focus and your journal are free to use.',
  },
  planError: {
    title: 'We couldn’t get the prices',
    message: 'The store didn’t answer. Check your connection and try again.',
  },
  outcomes: {
    purchaseSucceeded: { title: 'Welcome to Premium', message: 'Everything is ready to use.' },
    restoreSucceeded: { title: 'Your purchase is restored', message: 'Everything is ready to use.' },
    cancelled: { title: 'Purchase cancelled', message: 'You weren’t charged.' },
    purchaseFailed: {
      title: 'That purchase didn’t go through',
      message: 'Check your connection and your store’s payment details, then try again.',
    },
    restoreFailed: { title: 'We couldn’t reach the store', message: 'Check your connection and try again.' },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This phone’s store account has no active Pebblestep subscription.',
    },
    receiptRejected: {
      title: 'We couldn’t confirm that purchase',
      message:
        'It may belong to another Pebblestep account. Try Restore later, or ask your store for a refund.',
    },
  },
} as const;
