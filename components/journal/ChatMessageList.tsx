/** The open chat. The list is inverted, so the newest message stays above the input and the keyboard. */
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CrisisCard } from '@/components/help/CrisisCard';
import { SPACING } from '@/constants/tokens';
import type { ChatMessage } from '@/lib/journal/journal-sessions';

import { MessageBubble } from './MessageBubble';

interface ChatMessageListProps extends PropsWithChildren {
  messages: readonly ChatMessage[];
  /** The message that the crisis card follows. */
  crisisMessageId: string | undefined;
}

/** `children` follow the newest message. */
export function ChatMessageList({ messages, crisisMessageId, children }: ChatMessageListProps): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [messages.length]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...messages].reverse()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.group}>{children}</View>}
      renderItem={({ item }) => (
        <View style={[styles.group, styles.message]}>
          <MessageBubble message={item} />
          {item.id === crisisMessageId && <CrisisCard />}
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
    paddingVertical: SPACING.xs,
  },
  group: { gap: SPACING.md },
  message: { paddingBottom: SPACING.md },
});
