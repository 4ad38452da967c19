/** The journal's drafts, and the writes that need no connection. */
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { buildAppendDrafts, buildSessionDraft } from '@/lib/journal/journal-drafts';
import { type ChatMessage, findOpenChat, listSessionMessages } from '@/lib/journal/journal-sessions';
import { MAX_PRIVATE_NOTE_LENGTH, parseJournalText } from '@/lib/journal/journal-text';
import { findRecord } from '@/lib/records/collection';
import type { JournalSession } from '@/lib/records/types';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

interface ChatDraft {
  text: string;
  /** Stays in the draft until its reply is saved, so an error or a killed app cannot lose it. */
  pendingMessage: ChatMessage | null;
}

export const CHAT_DRAFT: LocalSetting<ChatDraft> = {
  name: 'journalChatDraft',
  defaultValue: { text: '', pendingMessage: null },
};
export const NOTE_DRAFT: LocalSetting<string> = { name: 'journalNoteDraft', defaultValue: '' };

function joinParagraphs(...paragraphs: (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Puts an unanswered message back into the input, before anything typed since. */
export async function restorePendingMessage({ localSettings }: Account): Promise<void> {
  const { text, pendingMessage } = localSettings.getValue(CHAT_DRAFT);
  if (!pendingMessage) return;
  await localSettings.setValue(CHAT_DRAFT, {
    text: joinParagraphs(pendingMessage.content?.text, text),
    pendingMessage: null,
  });
}

export function appendToNoteDraft({ localSettings }: Account, text: string): Promise<void> {
  return localSettings.setValue(NOTE_DRAFT, joinParagraphs(localSettings.getValue(NOTE_DRAFT), text));
}

/** Appends to the open chat, or starts one. */
export function saveChatMessages(
  { saveRecords, services }: Account,
  messages: ChatMessage[],
): Promise<boolean> {
  return saveRecords((collections) => {
    const now = services.clock.getTime();
    const chat =
      findOpenChat(collections, now) ?? buildSessionDraft(services.idGenerator.generateUuid(), 'chat', now);
    return buildAppendDrafts(chat, listSessionMessages(collections.journalMessage, chat.id), messages, now);
  });
}

/** Resolves to the new session's id, or to null if nothing was saved. */
export async function saveNote({
  localSettings,
  saveRecords,
  services,
  toasts,
}: Account): Promise<string | null> {
  const draft = localSettings.getValue(NOTE_DRAFT);
  const text = parseJournalText(draft, MAX_PRIVATE_NOTE_LENGTH);
  if (text === null) return null;

  const now = services.clock.getTime();
  const session = buildSessionDraft(services.idGenerator.generateUuid(), 'note', now);
  const message: ChatMessage = { id: services.idGenerator.generateUuid(), role: 'user', content: { text } };
  if (!(await saveRecords(() => buildAppendDrafts(session, [], [message], now)))) return null;

  // Text typed during the write is not in the saved note.
  if (localSettings.getValue(NOTE_DRAFT) === draft) await localSettings.setValue(NOTE_DRAFT, '');
  toasts.showToast({ message: JOURNAL_STRINGS.saved, tone: 'success' });
  return session.id;
}

/** Does nothing to a session that was deleted in the meantime. */
export function updateJournalSession(
  { saveRecords }: Account,
  sessionId: string,
  changes: Partial<Pick<JournalSession, 'endedAt' | 'content'>>,
): Promise<boolean> {
  return saveRecords(({ journalSession }) => {
    const session = findRecord(journalSession, sessionId);
    return session ? [{ ...session, ...changes }] : [];
  });
}

export async function deleteJournalSession(
  { saveRecords, toasts }: Account,
  session: JournalSession,
): Promise<boolean> {
  const isDeleted = await saveRecords(({ journalMessage }) =>
    [session, ...listSessionMessages(journalMessage, session.id)].map((record) => ({
      ...record,
      deleted: true,
    })),
  );
  if (isDeleted) toasts.showToast({ message: JOURNAL_STRINGS.entry.deleted });
  return isDeleted;
}
