/** The mood chart, the year view and every check-in. */
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useRecords } from '@/components/hooks/use-member';
import { MoodChartCard } from '@/components/mood/MoodChartCard';
import { MoodEntryRow } from '@/components/mood/MoodEntryRow';
import { MoodYearCard } from '@/components/mood/MoodYearCard';
import { TopBar } from '@/components/navigation/TopBar';
import { LockedEntriesNotice } from '@/components/recovery/LockedEntriesNotice';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { ListCardSegment } from '@/components/ui/ListCard';
import { Screen, useListContentStyle } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextLink } from '@/components/ui/TextLink';
import { MOOD_STRINGS } from '@/constants/strings/mood';
import { CARD_GAP } from '@/constants/tokens';
import { listMoodEntriesNewestFirst } from '@/lib/mood/mood-entries';
import { isLockedRecord } from '@/lib/records/registry';

const STRINGS = MOOD_STRINGS.history;
const RANGE_OPTIONS = [
  { value: 7, label: STRINGS.formatRange(7) },
  { value: 30, label: STRINGS.formatRange(30) },
  { value: 'year', label: STRINGS.year },
] as const;

function openMoodLog(): void {
  router.navigate('/mood/log');
}

export default function MoodHistoryScreen(): ReactNode {
  const listContentStyle = useListContentStyle();
  const collection = useRecords(({ moodEntry }) => moodEntry);
  const entries = useMemo(() => listMoodEntriesNewestFirst(collection), [collection]);
  const [range, setRange] = useState<(typeof RANGE_OPTIONS)[number]['value']>(7);
  const header = <TopBar title={STRINGS.title} />;

  if (entries.length === 0) {
    return (
      <Screen header={header} footer={<Button label={MOOD_STRINGS.form.title} onPress={openMoodLog} />}>
        <IllustratedMessage title={STRINGS.emptyTitle} message={STRINGS.emptyMessage} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={entries}
        windowSize={7}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.summary}>
            <SegmentedControl
              label={STRINGS.range}
              options={RANGE_OPTIONS}
              value={range}
              onChange={setRange}
            />
            {range === 'year' ? <MoodYearCard /> : <MoodChartCard dayCount={range} />}
            {entries.some(isLockedRecord) && <LockedEntriesNotice />}
            <SectionHeader
              title={STRINGS.entries}
              trailing={<TextLink label={STRINGS.add} onPress={openMoodLog} />}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <MoodEntryRow entry={item} />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
