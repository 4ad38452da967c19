/** Every habit, today's first, followed by the ways to add one. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { NotificationPermissionNotice } from '@/components/reminders/NotificationPermissionNotice';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { useListContentStyle } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { CARD_GAP } from '@/constants/tokens';
import type { IsoDate } from '@/lib/app-date';
import { groupBy } from '@/lib/arrays';
import { getHabitDayStatus } from '@/lib/habits/schedule';
import { listUnusedStarters } from '@/lib/habits/starters';
import type { Collection } from '@/lib/records/collection';
import type { Habit, HabitCheck } from '@/lib/records/types';
import { hasHabitReminders } from '@/lib/reminders/reminder-plan';

import { HabitCard } from './HabitCard';
import { StarterList } from './StarterList';
import { useRecentDays } from './use-recent-days';

const SECTION_KEYS = ['today', 'otherDays', 'paused'] as const;

interface HabitSection {
  key: (typeof SECTION_KEYS)[number];
  data: Habit[];
}

function listSections(
  habits: readonly Habit[],
  checks: Collection<HabitCheck>,
  today: IsoDate,
): HabitSection[] {
  const habitsBySection = groupBy(habits, (habit) => {
    if (habit.archived) return 'paused';
    return getHabitDayStatus(habit, checks, today) === 'inactive' ? 'otherDays' : 'today';
  });
  return SECTION_KEYS.map((key) => ({ key, data: habitsBySection.get(key) ?? [] })).filter(
    ({ data }) => data.length > 0,
  );
}

function ListFooter({ habits }: { habits: readonly Habit[] }): ReactNode {
  const starters = listUnusedStarters(habits);
  const addButton = (
    <Button
      label={HABIT_STRINGS.add}
      icon="add"
      variant="tonal"
      onPress={() => router.navigate('/habit/edit')}
    />
  );
  if (habits.length === 0) {
    return (
      <View style={styles.footer}>
        <IllustratedMessage
          {...HABIT_STRINGS.empty}
          illustration={<PebbleStack layerCount={1} width={150} />}
        />
        <StarterList starters={starters} />
        {addButton}
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      {addButton}
      {starters.length > 0 && (
        <>
          <SectionHeader title={HABIT_STRINGS.starters.title} />
          <StarterList starters={starters} />
        </>
      )}
    </View>
  );
}

export function HabitList({ habits }: { habits: readonly Habit[] }): ReactNode {
  const today = useAppDate();
  const checks = useRecords(({ habitCheck }) => habitCheck);
  const hasReminders = useRecords(({ habit }) => hasHabitReminders(habit));
  const listContentStyle = useListContentStyle();
  const recentDays = useRecentDays();
  return (
    <SectionList<Habit, HabitSection>
      sections={listSections(habits, checks, today)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={hasReminders ? <NotificationPermissionNotice style={styles.row} /> : null}
      ListFooterComponent={<ListFooter habits={habits} />}
      renderSectionHeader={({ section: { key } }) =>
        key === 'today' ? null : (
          <View style={styles.row}>
            <SectionHeader title={HABIT_STRINGS.sections[key]} />
          </View>
        )
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <HabitCard habit={item} recentDays={recentDays} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { marginBottom: CARD_GAP }, footer: { gap: CARD_GAP } });
