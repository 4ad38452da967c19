/** The member's plan. */
import type { Profile } from './api/types';

/** Compares the expiry with the phone's clock, so Premium also lapses offline. */
export function isPremiumActive({ plan, premiumExpiresAt }: Profile, now: Date): boolean {
  return plan === 'premium' && premiumExpiresAt !== null && new Date(premiumExpiresAt) > now;
}
