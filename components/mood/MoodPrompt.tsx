/** Today's card for the current mood slot: the five faces, or the saved check-in. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayPeriod } from '@/components/hooks/use-day-period';
import { useMember, useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText, useIsNarrowScreen } from '@/components/ui/breakpoints';
import { MOOD_SCORE_LABELS, MOOD_SLOT_LABELS, MOOD_STRINGS } from '@/constants/strings/mood';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/tokens';
import { findMoodEntry, isLowMood } from '@/lib/mood/mood-entries';
import type { MoodEntry } from '@/lib/records/types';
import { selectMode } from '@/store/day-plan-actions';
import { saveMoodEntry } from '@/store/mood-actions';

import { MoodEntryFace } from './MoodEntryFace';
import { MoodScorePicker } from './MoodScorePicker';
import { useCurrentSlot } from './use-current-slot';

const STRINGS = MOOD_STRINGS.prompt;

function HistoryLink({ isCompact }: { isCompact: boolean }): ReactNode {
  const props = { label: STRINGS.history, onPress: () => router.navigate('/mood/history') };
  if (!isCompact) return <TextLink {...props} />;
  return <RoundButton {...props} icon="stats-chart" variant="tonal" size={34} style={styles.compactLink} />;
}

function describeEntry({ content }: MoodEntry): string {
  if (!content) return MOOD_STRINGS.locked;
  if (isLowMood(content.score)) return STRINGS.lowMood;
  return `${MOOD_SCORE_LABELS[content.score]} · ${content.note ? STRINGS.edit : STRINGS.addNote}`;
}

function SavedEntryCard({ entry }: { entry: MoodEntry }): ReactNode {
  const member = useMember();
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const isLow = entry.content !== null && isLowMood(entry.content.score);
  const title = STRINGS.formatTitle(MOOD_SLOT_LABELS[entry.slot]);
  return (
    <Card style={styles.savedCard}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${title}, ${describeEntry(entry)}`}
          onPress={() => router.navigate('/mood/log')}
          style={[styles.row, styles.fill]}
        >
          {!hasLargeText && <MoodEntryFace entry={entry} />}
          <View style={styles.fill}>
            <AppText variant="bodyStrong">
              {title} <Icon name="checkmark-circle" size={16} color="success" />
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {describeEntry(entry)}
            </AppText>
          </View>
        </Touchable>
        <HistoryLink isCompact={hasLargeText || isNarrowScreen || isLow} />
      </View>
      {isLow && (
        <ChipGroup>
          <Chip
            label={STRINGS.rest}
            aria-label={STRINGS.restLabel}
            onPress={() => selectMode(member, 'rest')}
          />
          <Chip label={STRINGS.write} onPress={() => router.navigate('/journal?mode=note')} />
          <Chip label={STRINGS.talk} tone="support" onPress={() => router.navigate('/help')} />
        </ChipGroup>
      )}
    </Card>
  );
}

export function MoodPrompt(): ReactNode {
  const member = useMember();
  const currentSlot = useCurrentSlot();
  const dayPeriod = useDayPeriod();
  const hasLargeText = useHasLargeText();
  const entry = useRecords(({ moodEntry }) => findMoodEntry(moodEntry, currentSlot));

  if (entry) return <SavedEntryCard entry={entry} />;
  return (
    <Card style={styles.promptCard}>
      <View style={styles.row}>
        <AppText role="heading" variant="section" style={styles.fill}>
          {STRINGS.questions[dayPeriod]}
        </AppText>
        <HistoryLink isCompact={hasLargeText} />
      </View>
      <MoodScorePicker onSelect={(score) => saveMoodEntry(member, currentSlot, { score })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  promptCard: { paddingTop: 6, gap: SPACING.xs },
  savedCard: { paddingVertical: SPACING.md },
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  compactLink: { marginHorizontal: -SPACING.sm },
});
