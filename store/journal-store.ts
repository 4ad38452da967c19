/** Loads the journal's records, and requests replies and summaries. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { ApiError, hasErrorCode, isConnectionError } from '@/lib/api/api-error';
import {
  buildReplyRequest,
  buildSummaryRequest,
  type ChatMessage,
  findOpenChat,
  JOURNAL_RECORD_TYPES,
  listOrphanedMessages,
  listSessionMessages,
} from '@/lib/journal/journal-sessions';
import { MAX_MESSAGE_LENGTH, parseJournalText } from '@/lib/journal/journal-text';
import { readPreferences } from '@/lib/preferences';
import type { JournalSession } from '@/lib/records/types';

import type { Account } from './account';
import { CHAT_DRAFT, restorePendingMessage, saveChatMessages, updateJournalSession } from './journal-actions';
import { storeUsage } from './journal-usage';

export type ReplyError = 'unreachable' | 'unavailable' | 'signInExpired';
type SummaryStatus = 'pending' | 'failed' | 'saved';

interface JournalState {
  isLoaded: boolean;
  replyError: ReplyError | null;
  /** By session id, for the summaries requested since launch. */
  summaryStatuses: Record<string, SummaryStatus>;
}

export interface JournalStore {
  state: StoreApi<JournalState>;
  loadRecords(): Promise<void>;
  /** Also clears the error of the previous attempt. */
  editDraft(text: string): void;
  /** Sends the chat draft. Resolves to the reply, or to null if the text is still in the draft. */
  sendDraft(): Promise<string | null>;
  /** Resolves once the chat is saved as ended. Its summary follows. */
  endChat(chat: JournalSession): Promise<boolean>;
  summarizeChat(chat: JournalSession): Promise<void>;
}

function classifyReplyError(error: unknown): ReplyError {
  if (isConnectionError(error)) return 'unreachable';
  return hasErrorCode(error, 'sign_in_expired') ? 'signInExpired' : 'unavailable';
}

export function createJournalStore(account: Account): JournalStore {
  const { api, localSettings, repository, toasts } = account;
  const { clock, idGenerator } = account.services;
  const state = createStore<JournalState>(() => ({ isLoaded: false, replyError: null, summaryStatuses: {} }));

  function hasConsent(): boolean {
    return readPreferences(repository.collections.getState().preference).hasJournalConsent;
  }

  async function loadRecords(): Promise<void> {
    if (state.getState().isLoaded) return;
    try {
      await repository.loadRecordTypes(JOURNAL_RECORD_TYPES);
    } catch (error) {
      account.reportStorageError(error);
      return;
    }
    state.setState({ isLoaded: true });
    await account.saveRecords((collections) =>
      listOrphanedMessages(collections).map((message) => ({ ...message, deleted: true })),
    );
  }

  function editDraft(text: string): void {
    state.setState({ replyError: null });
    void localSettings.setValue(CHAT_DRAFT, { ...localSettings.getValue(CHAT_DRAFT), text });
  }

  async function requestReply(message: ChatMessage): Promise<string | null> {
    const now = clock.getTime();
    const collections = repository.collections.getState();
    const chat = findOpenChat(collections, now);
    const history = chat ? listSessionMessages(collections.journalMessage, chat.id) : [];
    try {
      const reply = await api.createJournalReply(buildReplyRequest([...history, message]));
      await storeUsage(account, now, reply.remainingMessageCount);
      return reply.text;
    } catch (error) {
      if (hasErrorCode(error, 'journal_limit_reached')) await storeUsage(account, now, 0);
      else state.setState({ replyError: classifyReplyError(error) });
      return null;
    }
  }

  async function sendDraft(): Promise<string | null> {
    const draft = localSettings.getValue(CHAT_DRAFT);
    const text = parseJournalText(draft.text, MAX_MESSAGE_LENGTH);
    if (text === null || draft.pendingMessage || !hasConsent()) return null;

    const message: ChatMessage = { id: idGenerator.generateUuid(), role: 'user', content: { text } };
    state.setState({ replyError: null });
    await localSettings.setValue(CHAT_DRAFT, { text: '', pendingMessage: message });
    const replyText = await requestReply(message);
    const isSaved =
      replyText !== null &&
      (await saveChatMessages(account, [
        message,
        { id: idGenerator.generateUuid(), role: 'ai', content: { text: replyText } },
      ]));
    if (!isSaved) {
      await restorePendingMessage(account);
      return null;
    }
    await localSettings.setValue(CHAT_DRAFT, { ...localSettings.getValue(CHAT_DRAFT), pendingMessage: null });
    return replyText;
  }

  function setSummaryStatus({ id }: JournalSession, status: SummaryStatus): void {
    state.setState(({ summaryStatuses }) => ({ summaryStatuses: { ...summaryStatuses, [id]: status } }));
  }

  async function summarizeChat(chat: JournalSession): Promise<void> {
    if (chat.kind !== 'chat' || !hasConsent()) return;
    const messages = listSessionMessages(repository.collections.getState().journalMessage, chat.id);
    setSummaryStatus(chat, 'pending');
    try {
      const { text } = await api.createJournalSummary(buildSummaryRequest(messages));
      const isSaved = await updateJournalSession(account, chat.id, { content: { summary: text } });
      setSummaryStatus(chat, isSaved ? 'saved' : 'failed');
    } catch (error) {
      setSummaryStatus(chat, 'failed');
      if (!(error instanceof ApiError)) throw error;
    }
  }

  async function endChat(chat: JournalSession): Promise<boolean> {
    const isEnded = await updateJournalSession(account, chat.id, { endedAt: clock.getTime().toISOString() });
    if (isEnded) {
      toasts.showToast({ message: JOURNAL_STRINGS.saved, tone: 'success' });
      void summarizeChat(chat);
    }
    return isEnded;
  }

  void restorePendingMessage(account);
  return { state, loadRecords, editDraft, sendDraft, endChat, summarizeChat };
}
