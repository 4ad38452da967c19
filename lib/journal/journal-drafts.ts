/** Builds the records that a chat exchange or a private note saves. */
import { getAppDate } from '@/lib/app-date';
import type { JournalMessage, JournalSession, RecordDraft } from '@/lib/records/types';

import type { ChatMessage } from './journal-sessions';

export function buildSessionDraft(
  id: string,
  kind: JournalSession['kind'],
  now: Date,
): RecordDraft<JournalSession> {
  return {
    type: 'journalSession',
    id,
    deleted: false,
    date: getAppDate(now),
    kind,
    createdAt: now.toISOString(),
    endedAt: kind === 'note' ? now.toISOString() : null,
    userMessageCount: 0,
    content: { summary: '' },
  };
}

/** Each `at` is later than the one before, so the order holds even if the clock moved back. */
export function buildAppendDrafts(
  session: RecordDraft<JournalSession>,
  storedMessages: readonly JournalMessage[],
  newMessages: readonly ChatMessage[],
  now: Date,
): RecordDraft[] {
  const lastMessage = storedMessages.at(-1);
  const startTimeMs = Math.max(now.getTime(), lastMessage ? Date.parse(lastMessage.at) + 1 : 0);
  const userMessageCount = [...storedMessages, ...newMessages].filter(({ role }) => role === 'user').length;
  return [
    { ...session, userMessageCount },
    ...newMessages.map((message, index): RecordDraft => ({
      ...message,
      type: 'journalMessage',
      deleted: false,
      sessionId: session.id,
      at: new Date(startTimeMs + index).toISOString(),
    })),
  ];
}
