/** Sets up a `TestPhone` with its journal loaded, and sends chat messages from it. */
import { buildPreferenceDrafts } from '@/lib/preferences';

import { createMemberPhone } from './test-phone';

export async function createJournalPhone({ records = [], hasJournalConsent = true, ...options } = {}) {
  const phone = await createMemberPhone({
    records: [...records, ...buildPreferenceDrafts({ hasJournalConsent })],
    ...options,
  });
  await phone.member.journal.loadRecords();
  return phone;
}

export async function sendMessage(phone, text = 'Hello') {
  phone.member.journal.editDraft(text);
  return phone.member.journal.sendDraft();
}
