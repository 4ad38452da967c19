/** Reads journal sessions and their messages. A private note is a session with one message. */
import type { ApiSchemas } from '@/lib/api/types';
import { compareStrings, groupBy } from '@/lib/arrays';
import { HOUR_MS } from '@/lib/durations';
import { memoizeByReference } from '@/lib/memoize';
import {
  type Collection,
  type Collections,
  createPartitionedQuery,
  type Partition,
} from '@/lib/records/collection';
import { isLockedRecord } from '@/lib/records/registry';
import type { JournalMessage, JournalSession } from '@/lib/records/types';

import { containsCrisisLanguage } from './crisis-detection';

export const JOURNAL_RECORD_TYPES = ['journalSession', 'journalMessage'] as const;

const MAX_MESSAGES_PER_REQUEST = 20;
/** Counted from the last message, so no chat closes mid-conversation when the date changes. */
const CHAT_IDLE_TIMEOUT_MS = 12 * HOUR_MS;

export type JournalCollections = Pick<Collections, 'journalSession' | 'journalMessage'>;
/** A stored message, or one that is waiting for its reply. */
export type ChatMessage = Pick<JournalMessage, 'id' | 'role' | 'content'>;

export function compareNewestFirst(left: JournalSession, right: JournalSession): number {
  return compareStrings(right.createdAt, left.createdAt);
}

const groupMessagesBySession = memoizeByReference((partition: Partition<JournalMessage>) =>
  groupBy(
    [...partition.values()].filter(({ deleted }) => !deleted),
    ({ sessionId }) => sessionId,
  ),
);

const listLatestChatOfEachMonth = createPartitionedQuery((sessions: JournalSession[]) =>
  sessions
    .filter(({ kind, deleted }) => kind === 'chat' && !deleted)
    .sort(compareNewestFirst)
    .slice(0, 1),
);

/** Oldest first. A session's messages can span months. */
export function listSessionMessages(
  collection: Collection<JournalMessage>,
  sessionId: string,
): JournalMessage[] {
  return [...collection.values()]
    .flatMap((partition) => groupMessagesBySession(partition).get(sessionId) ?? [])
    .sort((left, right) => compareStrings(left.at, right.at));
}

/** Returns the chat that the next message continues. */
export function findOpenChat(
  { journalSession, journalMessage }: JournalCollections,
  now: Date,
): JournalSession | undefined {
  const [chat] = [...listLatestChatOfEachMonth(journalSession)].sort(compareNewestFirst);
  if (!chat || chat.endedAt !== null || isLockedRecord(chat)) return undefined;
  const lastActiveAt = listSessionMessages(journalMessage, chat.id).at(-1)?.at ?? chat.createdAt;
  return now.getTime() - Date.parse(lastActiveAt) < CHAT_IDLE_TIMEOUT_MS ? chat : undefined;
}

/** Lists messages that another phone wrote before their session was deleted, and synced afterwards. */
export function listOrphanedMessages({
  journalSession,
  journalMessage,
}: JournalCollections): JournalMessage[] {
  return [...journalSession.values()]
    .flatMap((partition) => [...partition.values()].filter(({ deleted }) => deleted))
    .flatMap((session) =>
      listSessionMessages(journalMessage, session.id).filter(
        ({ updatedAt }) => updatedAt < session.updatedAt,
      ),
    );
}

const isCrisisMessage = memoizeByReference(
  ({ role, content }: ChatMessage) =>
    role === 'user' && content !== null && containsCrisisLanguage(content.text),
);

/** Returns the latest message that the crisis card follows. */
export function findCrisisMessage(messages: readonly ChatMessage[]): ChatMessage | undefined {
  return messages.filter((message) => isCrisisMessage(message)).at(-1);
}

export function buildReplyRequest(messages: readonly ChatMessage[]): ApiSchemas['ChatMessage'][] {
  return messages
    .flatMap(({ role, content }) => (content ? [{ role, text: content.text }] : []))
    .slice(-MAX_MESSAGES_PER_REQUEST);
}

/** A long chat drops the AI's replies first, so that the summary covers more of what the user said. */
export function buildSummaryRequest(messages: readonly ChatMessage[]): ApiSchemas['ChatMessage'][] {
  const isTooLong = messages.length > MAX_MESSAGES_PER_REQUEST;
  return buildReplyRequest(isTooLong ? messages.filter(({ role }) => role === 'user') : messages);
}
