/** The Journal tab in chat mode. */
import { type ReactNode, useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { CrisisCard } from '@/components/help/CrisisCard';
import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { Screen } from '@/components/ui/Screen';
import { JOURNAL_STRINGS as STRINGS } from '@/constants/strings/journal';
import { SPACING } from '@/constants/tokens';
import { findCrisisMessage, findOpenChat } from '@/lib/journal/journal-sessions';
import { CHAT_DRAFT, moveChatDraftToNote } from '@/store/journal-actions';

import { ChatBanner } from './ChatBanner';
import { ChatComposer } from './ChatComposer';
import { ChatMessageList } from './ChatMessageList';
import { JournalHeader } from './JournalHeader';
import { LimitNotice } from './LimitNotice';
import { PendingReplyBubble } from './MessageBubble';
import { OpeningPrompts } from './OpeningPrompts';
import { ReplyErrorNotice } from './ReplyErrorNotice';
import { setJournalMode } from './journal-navigation';
import { useHasCrisisLanguage } from './use-has-crisis-language';
import { useRemainingMessageCount, useSessionMessages } from './use-journal';

export function ChatView(): ReactNode {
  const member = useMember();
  const inputRef = useRef<TextInput>(null);
  const now = useDeviceState((state) => state.now);
  const isOnline = useDeviceState((state) => state.isOnline);
  const chat = useRecords((collections) => findOpenChat(collections, now));
  const storedMessages = useSessionMessages(chat?.id);
  const remainingCount = useRemainingMessageCount();
  const [{ text, pendingMessage }, setDraft] = useLocalSetting(CHAT_DRAFT);
  // An error is about the message that it returned to the input.
  const replyError = useStore(member.journal.state, (state) => (text ? state.replyError : null));
  const isCrisisDraft = useHasCrisisLanguage(text);

  const isWaitingForReply =
    pendingMessage !== null && !storedMessages.some(({ id }) => id === pendingMessage.id);
  const messages = isWaitingForReply ? [...storedMessages, pendingMessage] : storedMessages;
  const crisisMessage = isCrisisDraft ? undefined : findCrisisMessage(messages);
  const isAtLimit = remainingCount === 0;
  const error = isOnline ? replyError : 'offline';

  function setText(newText: string): void {
    setDraft({ text: newText, pendingMessage });
  }

  function startFromPrompt(prompt: string): void {
    setText(prompt);
    inputRef.current?.focus();
  }

  function continueAsNote(): void {
    void moveChatDraftToNote(member);
    setJournalMode('note');
  }

  async function sendMessage(): Promise<void> {
    const reply = await member.journal.sendDraft();
    if (reply) AccessibilityInfo.announceForAccessibility(reply);
  }

  const notices = (
    <>
      {isWaitingForReply && <PendingReplyBubble />}
      {isAtLimit && (
        <LimitNotice hasUpgradeLink={!isCrisisDraft && !crisisMessage} onWriteNote={continueAsNote} />
      )}
      {!isAtLimit && error && <ReplyErrorNotice error={error} onWriteNote={continueAsNote} />}
    </>
  );
  const draftCrisisCard = isCrisisDraft && <CrisisCard />;

  return (
    <Screen
      isScrollable={false}
      header={
        <JournalHeader
          mode="chat"
          subtitle={remainingCount === null ? undefined : STRINGS.formatRemainingCount(remainingCount)}
        />
      }
      footer={
        <>
          <ChatComposer
            text={text}
            isAtLimit={isAtLimit}
            isWaitingForReply={isWaitingForReply}
            inputRef={inputRef}
            onChangeText={setText}
            onSend={sendMessage}
          />
          <DisclaimerFooter isShort />
        </>
      }
    >
      <ChatBanner chat={chat} isWaitingForReply={isWaitingForReply} />
      {/* The draft's crisis card goes at whichever end of the list stays in view. */}
      {messages.length > 0 ? (
        <ChatMessageList messages={messages} crisisMessageId={crisisMessage?.id}>
          {notices}
          {draftCrisisCard}
        </ChatMessageList>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyChat}>
          {draftCrisisCard}
          {notices}
          {!isAtLimit && !isCrisisDraft && <OpeningPrompts draftText={text} onSelect={startFromPrompt} />}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyChat: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
