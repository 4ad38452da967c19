/** The open chat. The list is inverted, so the newest message stays above the input and the keyboard. */
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CrisisCard } from '@/components/help/CrisisCard';
import { SPACING } from '@/constants/tokens';
import type { ChatMessage } from '@/lib/journal/journal-sessions';

import { MessageBubble } from './MessageBubble';

interface ChatMessageListProps extends PropsWithChildren {
  messages: readonly ChatMessage[];
  /** The message that the crisis card follows. */
  crisisMessage: ChatMessage | undefined;
}

/**
 * The last block holds `children`, after the crisis card and its reply if that exchange is the latest.
 * The top of that block stays in view, so a long reply cannot push the card off a small screen.
 */
export function ChatMessageList({ messages, crisisMessage, children }: ChatMessageListProps): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [lastBlockHeight, setLastBlockHeight] = useState(0);
  const scrollOffset = Math.max(0, lastBlockHeight - listHeight);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: scrollOffset, animated: false });
  }, [messages.length, scrollOffset]);

  const isCardInLastBlock = crisisMessage !== undefined && messages.slice(-2).includes(crisisMessage);
  const lastBlockIndex = isCardInLastBlock ? messages.indexOf(crisisMessage) + 1 : messages.length;
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages.slice(0, lastBlockIndex).reverse()}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => setLastBlockHeight(nativeEvent.layout.height)}
          style={styles.lastBlock}
        >
          {isCardInLastBlock && <CrisisCard />}
          {messages.slice(lastBlockIndex).map((message) => (
            <MessageBubble key={message.id} message={message} />
          ))}
          {children}
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <MessageBubble message={item} />
          {item === crisisMessage && !isCardInLastBlock && <CrisisCard />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  lastBlock: { gap: SPACING.md, paddingBottom: SPACING.sm },
  row: { gap: SPACING.md, paddingBottom: SPACING.md },
});
