/** An account that is ready for use, with its feature stores running. */
import type { Account } from './account';
import { type AppLockStore, createAppLockStore } from './app-lock-store';
import { type BadgeStore, createBadgeStore } from './badge-store';
import { type BillingStore, createBillingStore } from './billing-store';
import { type CalendarStore, createCalendarStore } from './calendar-store';
import { createFocusStore, type FocusStore } from './focus-store';
import { createJournalStore, type JournalStore } from './journal-store';
import { createReminderStore, type ReminderStore } from './reminder-store';

export interface Member extends Account {
  appLock: AppLockStore;
  badges: BadgeStore;
  billing: BillingStore;
  calendar: CalendarStore;
  focus: FocusStore;
  journal: JournalStore;
  reminders: ReminderStore;
}

export function createMember(account: Account): Member {
  return {
    ...account,
    appLock: createAppLockStore(account),
    badges: createBadgeStore(account),
    billing: createBillingStore(account),
    calendar: createCalendarStore(account),
    focus: createFocusStore(account),
    journal: createJournalStore(account),
    reminders: createReminderStore(account),
  };
}
