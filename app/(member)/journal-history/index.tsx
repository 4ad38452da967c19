/** Every saved chat and note, with search. */
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useRecords } from '@/components/hooks/use-member';
import { JournalEntryRow } from '@/components/journal/JournalEntryRow';
import { JournalLoading } from '@/components/journal/JournalLoading';
import { useIsJournalLoaded } from '@/components/journal/use-journal';
import { HelpButton } from '@/components/navigation/HelpButton';
import { TopBar } from '@/components/navigation/TopBar';
import { LockedEntriesNotice } from '@/components/recovery/LockedEntriesNotice';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { ListCardSegment } from '@/components/ui/ListCard';
import { Screen, useListContentStyle } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { CARD_GAP, SPACING } from '@/constants/tokens';
import { listJournalEntries, searchJournalEntries } from '@/lib/journal/journal-search';
import { isLockedRecord } from '@/lib/records/registry';

const STRINGS = JOURNAL_STRINGS.history;

export default function JournalHistoryScreen(): ReactNode {
  const listContentStyle = useListContentStyle();
  const isLoaded = useIsJournalLoaded();
  const journalSession = useRecords((collections) => collections.journalSession);
  const journalMessage = useRecords((collections) => collections.journalMessage);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(
    () => listJournalEntries({ journalSession, journalMessage }),
    [journalSession, journalMessage],
  );
  const results = useMemo(() => searchJournalEntries(entries, deferredQuery), [entries, deferredQuery]);
  const header = <TopBar title={STRINGS.title} trailing={<HelpButton />} />;

  if (!isLoaded) return <JournalLoading header={header} />;
  if (entries.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button label={STRINGS.write} onPress={() => router.dismissTo('/journal?mode=note')} />}
      >
        <IllustratedMessage title={STRINGS.emptyTitle} message={STRINGS.emptyMessage} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <SearchField label={STRINGS.search} query={query} onChange={setQuery} containerStyle={styles.search} />
      <FlatList
        data={results}
        windowSize={7}
        keyExtractor={({ session }) => session.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          entries.some(({ session }) => isLockedRecord(session)) ? <LockedEntriesNotice /> : null
        }
        ListHeaderComponentStyle={styles.notice}
        ListEmptyComponent={
          <IllustratedMessage title={STRINGS.noResultTitle} message={STRINGS.noResultMessage} />
        }
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === results.length - 1}>
            <JournalEntryRow entry={item} query={deferredQuery} />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  notice: { paddingBottom: CARD_GAP },
});
