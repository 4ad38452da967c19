/** The Journal tab in chat mode. */
import { type ReactNode, useRef } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
  type TextInput,
  useWindowDimensions,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { CrisisCard } from '@/components/help/CrisisCard';
import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Screen } from '@/components/ui/Screen';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { JOURNAL_STRINGS as STRINGS } from '@/constants/strings/journal';
import { SPACING } from '@/constants/tokens';
import { findCrisisMessage, findOpenChat } from '@/lib/journal/journal-sessions';
import { appendToNoteDraft, CHAT_DRAFT } from '@/store/journal-actions';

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
import { useHasRecentCrisisMessage, useRemainingMessageCount, useSessionMessages } from './use-journal';

/** A shorter window has too little room for the conversation once the keyboard is open or text is large. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

export function ChatView(): ReactNode {
  const member = useMember();
  const inputRef = useRef<TextInput>(null);
  const now = useDeviceState((state) => state.now);
  const isOnline = useDeviceState((state) => state.isOnline);
  const chat = useRecords((collections) => findOpenChat(collections, now));
  const storedMessages = useSessionMessages(chat?.id);
  const remainingCount = useRemainingMessageCount();
  const [{ text, pendingMessage }] = useLocalSetting(CHAT_DRAFT);
  const replyError = useStore(member.journal.state, (state) => state.replyError);
  const isCrisisDraft = useHasCrisisLanguage(text);
  const hasRecentCrisisMessage = useHasRecentCrisisMessage();
  const hasLargeText = useHasLargeText();
  const isShortWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  const isWaitingForReply =
    pendingMessage !== null && !storedMessages.some(({ id }) => id === pendingMessage.id);
  const messages = isWaitingForReply ? [...storedMessages, pendingMessage] : storedMessages;
  const crisisMessage = isCrisisDraft ? undefined : findCrisisMessage(messages);
  const isAtLimit = remainingCount === 0;
  const showsCrisisNotice = isCrisisDraft || (isAtLimit && hasRecentCrisisMessage && !crisisMessage);
  const error = isOnline ? replyError : 'offline';
  const isHeaderHidden = isShortWindow && isKeyboardVisible;
  const isFooterCompact = isShortWindow && (isKeyboardVisible || hasLargeText);
  const formatSubtitle = hasLargeText ? STRINGS.formatShortRemainingCount : STRINGS.formatRemainingCount;

  function startFromPrompt(prompt: string): void {
    member.journal.editDraft(prompt);
    inputRef.current?.focus();
  }

  function continueAsNote(): void {
    void appendToNoteDraft(member, text);
    member.journal.editDraft('');
    setJournalMode('note');
  }

  async function sendMessage(): Promise<void> {
    if (isCrisisDraft) Keyboard.dismiss();
    const reply = await member.journal.sendDraft();
    if (reply) AccessibilityInfo.announceForAccessibility(reply);
  }

  const notices = (
    <>
      {isWaitingForReply && <PendingReplyBubble />}
      {showsCrisisNotice && <CrisisCard />}
      {isAtLimit && (
        <LimitNotice
          hasUpgradeLink={!isCrisisDraft && !crisisMessage && !hasRecentCrisisMessage}
          onWriteNote={continueAsNote}
        />
      )}
      {!isAtLimit && error && <ReplyErrorNotice error={error} onWriteNote={continueAsNote} />}
      {isFooterCompact && !isKeyboardVisible && <DisclaimerFooter isShort />}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        !isHeaderHidden && (
          <JournalHeader
            mode="chat"
            subtitle={remainingCount === null ? undefined : formatSubtitle(remainingCount)}
          />
        )
      }
      footer={
        <>
          <ChatComposer
            text={text}
            isAtLimit={isAtLimit}
            isWaitingForReply={isWaitingForReply}
            isCompact={isFooterCompact}
            inputRef={inputRef}
            onChangeText={member.journal.editDraft}
            onSend={sendMessage}
          />
          {!isFooterCompact && <DisclaimerFooter isShort />}
        </>
      }
    >
      <ChatBanner chat={chat} hasHelpButton={isHeaderHidden} isWaitingForReply={isWaitingForReply} />
      {messages.length > 0 ? (
        <ChatMessageList messages={messages} crisisMessage={crisisMessage}>
          {notices}
        </ChatMessageList>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyChat}>
          {notices}
          {isAtLimit && !showsCrisisNotice && (
            <IllustratedMessage title={STRINGS.limit.emptyTitle} message={STRINGS.limit.emptyMessage} />
          )}
          {!isAtLimit && !isCrisisDraft && <OpeningPrompts draftText={text} onSelect={startFromPrompt} />}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyChat: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
