/** Renders the journal chat of a member who has given consent, and sends messages through its input. */
import { screen } from '@testing-library/react-native';

import { buildPreferenceDrafts } from '@/lib/preferences';

import { TODAY } from './builders';
import { renderPhone } from './render-app';
import { getButton } from './screen-queries';
import { createMemberPhone } from './test-phone';

export async function renderChat({ sentMessageCount = 0, isOnline = true, records = [], ...options } = {}) {
  const phone = await createMemberPhone({
    records: [...records, ...buildPreferenceDrafts({ hasJournalConsent: true })],
    ...options,
  });
  phone.server.journalMessageCounts.set(TODAY, sentMessageCount);
  phone.setOnline(isOnline);
  return renderPhone(phone, '/journal');
}

export function getMessageInput() {
  return screen.getByLabelText('Message');
}

export async function sendMessage(user, text = 'Today was a lot') {
  await user.paste(getMessageInput(), text);
  await user.press(getButton('Send'));
}
