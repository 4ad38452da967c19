/** A saved chat or note, to read. */
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CrisisCard } from '@/components/help/CrisisCard';
import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { LockedEntriesNotice } from '@/components/recovery/LockedEntriesNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { useListContentStyle } from '@/components/ui/Screen';
import { SPACING } from '@/constants/tokens';
import { findCrisisMessage } from '@/lib/journal/journal-sessions';
import { isLockedRecord } from '@/lib/records/registry';
import type { JournalSession } from '@/lib/records/types';

import { MessageBubble } from './MessageBubble';
import { SummaryCard } from './SummaryCard';
import { useSessionMessages } from './use-journal';

export function EntryContent({ session }: { session: JournalSession }): ReactNode {
  const { formatDateWithYear, formatTime } = useDateFormatter();
  const listContentStyle = useListContentStyle();
  const messages = useSessionMessages(session.id);
  const isChat = session.kind === 'chat';
  return (
    <FlatList
      data={messages}
      contentContainerStyle={[listContentStyle, styles.stack]}
      ListHeaderComponent={
        <View style={styles.stack}>
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {formatDateWithYear(session.date)} · {formatTime(new Date(session.createdAt))}
          </AppText>
          {findCrisisMessage(messages) && <CrisisCard />}
          {[session, ...messages].some(isLockedRecord) && <LockedEntriesNotice />}
          {isChat && !isLockedRecord(session) && <SummaryCard chat={session} />}
        </View>
      }
      renderItem={({ item }) => {
        if (isChat) return <MessageBubble message={item} />;
        return (
          item.content && (
            <Card>
              <AppText selectable variant="reading">
                {item.content.text}
              </AppText>
            </Card>
          )
        );
      }}
      ListFooterComponent={<DisclaimerFooter isShort />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  footer: { marginTop: 'auto', paddingTop: SPACING.md },
});
