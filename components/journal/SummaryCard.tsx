/** A saved chat's summary, or the button that requests one. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMember, usePreferences } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { SPACING } from '@/constants/tokens';
import type { JournalSession } from '@/lib/records/types';

const STRINGS = JOURNAL_STRINGS.entry;

function MissingSummary({ chat }: { chat: JournalSession }): ReactNode {
  const { journal } = useMember();
  const [{ hasJournalConsent }] = usePreferences();
  const status = useStore(journal.state, ({ summaryStatuses }) => summaryStatuses[chat.id]);
  if (status === 'pending') return <AppText color="onSurfaceVariant">{STRINGS.summarizing}</AppText>;
  return (
    <>
      <AppText color="onSurfaceVariant">
        {status === 'failed' ? STRINGS.summaryError : STRINGS.noSummary}
      </AppText>
      {hasJournalConsent && (
        <Button
          label={STRINGS.addSummary}
          variant="tonal"
          isCompact
          onPress={() => journal.summarizeChat(chat)}
        />
      )}
    </>
  );
}

export function SummaryCard({ chat }: { chat: JournalSession }): ReactNode {
  const summary = chat.content?.summary;
  return (
    <Card>
      <View style={styles.header}>
        <HiddenAtLargeText>
          <IconTile icon="sparkles-outline" />
        </HiddenAtLargeText>
        <View style={styles.title}>
          <AppText role="heading" variant="section">
            {STRINGS.summary}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {STRINGS.summaryByline}
          </AppText>
        </View>
      </View>
      {summary ? (
        <AppText selectable variant="reading">
          {summary}
        </AppText>
      ) : (
        <MissingSummary chat={chat} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
